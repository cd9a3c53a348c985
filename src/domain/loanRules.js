import i18n from '@translations/i18n';
import {getDayOffset, isPast} from '@utils/dates';
import {hasSubmittedBlock} from '@utils/describeAssetState';
import {UNSERVICEABLE_SCORE} from './inspectionRules';

/** The server enforces the same minimum. */
export const MIN_SIGNATURE_POINT_COUNT = 10;

export const isConditionComplete = ({score, photoKeys}) =>
  score !== null && photoKeys.length > 0;

export const isUnserviceable = condition =>
  condition?.score === UNSERVICEABLE_SCORE;

// A lend draft keys its conditions by asset id. A return draft keys them by loan id, and stores `assetId`.
const getConditionAssetId = (id, condition) => condition.assetId ?? id;

/**
 * Returns each asset that a lend or return `draft` scores Unserviceable, including removed items.
 * @returns {{assetId: string, reason: string, photoKeys: string[]}[]}
 */
export const listUnserviceableFindings = draft =>
  Object.entries(draft.conditionsById)
    .filter(([, condition]) => isUnserviceable(condition))
    .map(([id, condition]) => ({
      assetId: getConditionAssetId(id, condition),
      reason: i18n.t('condition.unserviceableReason'),
      photoKeys: condition.photoKeys,
    }));

/** Returns a lend or return `draft` without the conditions of `assetIds`. */
export const removeFindings = (draft, assetIds) => ({
  ...draft,
  conditionsById: Object.fromEntries(
    Object.entries(draft.conditionsById).filter(
      ([id, condition]) =>
        !assetIds.includes(getConditionAssetId(id, condition)),
    ),
  ),
});

/** True while nothing but a draft says that the asset is unsafe. */
export const needsBlockingIssue = ({asset, condition}) =>
  isUnserviceable(condition) && !hasSubmittedBlock(asset);

export const hasConditionFallen = ({outCondition, returnCondition}) =>
  Boolean(returnCondition?.score) && returnCondition.score < outCondition.score;

/** Returns why `asset` cannot be handed over, or undefined if it can. */
export const describeUnavailability = ({status, name, isBlockUnsubmitted}) => {
  if (status === 'available') {
    return undefined;
  }
  const reason = isBlockUnsubmitted ? 'unsubmitted_fault' : status;
  return i18n.t(`loans.unavailable.${reason}`, {name});
};

/** Returns the most important state of `loan`: a key of `loans.badges`. */
export const getLoanState = (loan, asset, timeZone) => {
  if (loan.returnedAt) {
    return loan.returnCondition ? 'returned' : 'closed';
  }
  if (asset?.status === 'out_of_service') {
    return 'unsafe';
  }
  if (loan.hasConflict) {
    return 'conflict';
  }
  if (isPast(loan.dueAt)) {
    return 'overdue';
  }
  return getDayOffset(loan.dueAt, timeZone) === 0 ? 'dueToday' : 'out';
};

export const isRequestOpen = ({status}) =>
  status === 'requested' || status === 'approved';

/** Returns the status of `loanRequest`, or `expired` if it is open after its due date. */
export const getRequestState = loanRequest =>
  isRequestOpen(loanRequest) && isPast(loanRequest.dueAt)
    ? 'expired'
    : loanRequest.status;
