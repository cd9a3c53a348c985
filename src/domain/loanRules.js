import i18n from '@translations/i18n';
import {getDayOffset, isPast} from '@utils/dates';
import {describeUserRestriction} from '@utils/describeQualification';
import {UNSERVICEABLE_SCORE} from './inspectionRules';
import {findUserBlock} from './qualifications';
import {getRestrictionLevel, hasSubmittedBlock} from './restrictions';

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

export const hasScoreDecreased = ({outCondition, returnCondition}) =>
  Boolean(returnCondition?.score) && returnCondition.score < outCondition.score;

export const isPhotoUnrelated = condition =>
  condition?.refusalReason === 'photo_unrelated';

export const isBlockedOnlyByDraft = restrictions =>
  restrictions.some(({isDraft}) => isDraft) && !hasSubmittedBlock(restrictions);

/**
 * Returns why `restrictions` refuse a loan or request of `asset`, or undefined if they do not.
 * @param [user] the result of `useUserStates` that `restrictions` were listed for
 */
export const describeBlock = ({name}, restrictions, user) => {
  const block = restrictions.find(
    restriction => getRestrictionLevel(restriction) === 'blocking',
  );
  if (!block) {
    return undefined;
  }
  if (block === findUserBlock(restrictions)) {
    return i18n.t('loans.blocked.unauthorised', {
      name,
      reason: describeUserRestriction(block, user),
    });
  }
  const reason = block.isDraft ? 'draft' : block.code;
  return i18n.t([`loans.blocked.${reason}`, 'loans.blocked.unknown'], {name});
};

/** Returns why `asset` cannot be handed over now, or undefined if it can. */
export const describeUnavailability = (asset, restrictions, user) =>
  describeBlock(asset, restrictions, user) ??
  (asset.loanDueAt ? i18n.t('loans.onLoan', {name: asset.name}) : undefined);

/**
 * Returns the most important state of `loan`: a key of `loans.badges`.
 * @param {string} [context.readiness] the readiness of its asset
 */
export const getLoanState = (loan, {readiness, timeZone}) => {
  if (loan.returnedAt) {
    return loan.returnCondition
      ? 'returned'
      : (loan.writeOff?.outcome ?? 'closed');
  }
  if (readiness === 'blocked') {
    return 'blocked';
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
