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
