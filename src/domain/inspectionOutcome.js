import {UNSERVICEABLE_SCORE} from './inspectionRules';

/**
 * Returns what an inspection found, which `result` alone does not say. An `incomplete` inspection
 * has every critical item N/A, and a Supervisor's review makes it `accepted` or `rejected`.
 * @returns {'failed' | 'unserviceable' | 'notInspected' | 'incomplete' | 'accepted' | 'rejected' | 'passedWithFailures' | 'passed'}
 */
export const getInspectionOutcome = ({
  result,
  aiCondition,
  flags = [],
  failedItemLabels = [],
  reviewedAt,
  isRejected,
}) => {
  if (result === 'fail') {
    return 'failed';
  }
  if (aiCondition.score === UNSERVICEABLE_SCORE) {
    return 'unserviceable';
  }
  if (flags.includes('nothing_inspected')) {
    return 'notInspected';
  }
  if (isRejected) {
    return 'rejected';
  }
  if (flags.includes('critical_items_skipped')) {
    return reviewedAt ? 'accepted' : 'incomplete';
  }
  return failedItemLabels.length > 0 ? 'passedWithFailures' : 'passed';
};

/** True if the outcome of `inspection` can renew a schedule. */
export const countsAsPass = inspection =>
  ['passed', 'passedWithFailures', 'accepted'].includes(
    getInspectionOutcome(inspection),
  );

const ALL_NOT_APPLICABLE_FLAGS = [
  'nothing_inspected',
  'critical_items_skipped',
];

/** Omits `critical_item_not_applicable` where another of `flags` says that every such item is N/A. */
export const removeImpliedFlags = (flags = []) =>
  flags.some(flag => ALL_NOT_APPLICABLE_FLAGS.includes(flag))
    ? flags.filter(flag => flag !== 'critical_item_not_applicable')
    : flags;
