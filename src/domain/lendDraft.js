import {v4 as generateUuid} from 'uuid';
import {array, object} from 'yup';
import {isSamePeriod, listOverlappingPeriods} from './bookedPeriods';
import {buildConditionBody} from './inspectionRules';
import {
  buildCreateOverlay,
  buildOperationOverlay,
  buildPatchOverlay,
  buildSightingOverlay,
} from './overlays';
import i18n from '@translations/i18n';
import {getCurrentTimestamp} from '@utils/clock';
import {defineRequiredChoice} from '@utils/validation';
import {defineDueAt, resolveDueAt} from './loanDueDates';
import {listShownRestrictions} from './loanRestrictions';
import {
  describeUnavailability,
  isBlockedOnlyByDraft,
  isUnserviceable,
} from './loanRules';
import {listRestrictions} from './restrictions';

/** @typedef {import('@api/schema').components['schemas']['LoanInputRequest']} LoanInput */

export const TERMS_SCHEMA = object({
  assetIds: array().min(1, i18n.t('lend.assetsRequired')),
  borrowerUserId: defineRequiredChoice(),
  dueAt: defineDueAt(),
});

/** `id` is a loan request's id for its collection, and otherwise has no meaning. */
export const getLendDraftKey = (id = 'new') => `loan:${id}`;

export const getLendDraftId = draftKey => draftKey.split(':')[1];

/** A null `dueAt` means the end of the day on which the loan is signed. */
export const createLendDraft = assetId => ({
  assetIds: assetId ? [assetId] : [],
  borrowerUserId: '',
  dueAt: null,
  conditionsById: {},
});

/**
 * Joins `asset` with its `condition` and its restrictions, and those of the borrower `user`, at the instant `at`.
 * @param [options.intendedLoan] see `listRestrictions`
 * @param [options.overriddenPeriods] the booked periods that a Supervisor has chosen to lend into
 */
export const buildLendItem = (
  asset,
  {
    condition,
    issues,
    at,
    user,
    loanRequest,
    intendedLoan,
    overriddenPeriods = [],
  },
) => {
  const restrictions = listRestrictions(asset, {
    at,
    until: intendedLoan?.until,
    user,
    intendedLoan,
  });
  const reservedPeriods = listOverlappingPeriods(asset, {at, ...intendedLoan});
  const isPeriodOverridden = period =>
    overriddenPeriods.some(overridden => isSamePeriod(overridden, period));
  return {
    id: asset.id,
    asset,
    condition,
    user,
    loanRequest,
    reservedPeriods,
    isOverridden:
      reservedPeriods.length > 0 && reservedPeriods.every(isPeriodOverridden),
    restrictions,
    shownRestrictions: listShownRestrictions(restrictions, issues, user, asset),
  };
};

/** An item that only its own score blocks is not unavailable, because the user can still correct or report the score. */
export const isItemUnavailable = ({asset, condition, restrictions, user}) =>
  Boolean(describeUnavailability(asset, restrictions, user)) &&
  !(isUnserviceable(condition) && isBlockedOnlyByDraft(restrictions));

const buildFulfilmentOverlays = ({id, assetId, startAt, dueAt}) => [
  buildPatchOverlay('loanRequest', id, {status: 'fulfilled'}),
  buildOperationOverlay(assetId, {type: 'removeBookedPeriod', startAt, dueAt}),
];

/**
 * Returns one entry for each item, all with the same signature.
 * A due time that passed while the borrower signed becomes the end of the day.
 * @param {object[]} items results of `buildLendItem`
 * @param {{borrowerUserId: string, dueAt: string, issuedBy: string, timeZone?: string}} terms
 * @returns {import('@sync/outboxStore').NewOutboxEntry[]}
 */
export const buildLendEntries = (items, terms, signature) => {
  const {borrowerUserId, issuedBy, timeZone} = terms;
  const outAt = getCurrentTimestamp();
  const dueAt = resolveDueAt(terms.dueAt, {at: Date.parse(outAt), timeZone});
  return items.map(item => {
    const {asset, condition, loanRequest, shownRestrictions = []} = item;
    const {photoKeys} = condition;
    const id = generateUuid();
    /** @type {LoanInput} */
    const body = {
      assetId: asset.id,
      borrowerUserId,
      loanRequestId: loanRequest?.id ?? null,
      overrideReservation: item.isOverridden,
      outAt,
      dueAt,
      outCondition: {...buildConditionBody(condition), photoKeys},
      outSignatureKey: signature.key,
      signaturePointCount: signature.pointCount,
      shownRestrictions,
    };
    const overlays = [
      buildCreateOverlay('loan', {
        ...body,
        id,
        issuedBy,
        siteId: asset.siteId,
        status: 'active',
        signedDueAt: dueAt,
        restrictions: shownRestrictions.map(restriction => ({
          ...restriction,
          wasShown: true,
        })),
        hasConflict: false,
        extensions: [],
        duplicateReturns: [],
      }),
      buildPatchOverlay('asset', asset.id, {loanDueAt: dueAt}),
      buildSightingOverlay(asset.id, {seenAt: body.outAt, seenIn: 'loan'}),
    ];
    if (loanRequest) {
      overlays.push(...buildFulfilmentOverlays(loanRequest));
    }
    return {
      id,
      kind: 'loan',
      assetId: asset.id,
      url: '/loans',
      body,
      mediaKeys: [...photoKeys, signature.key],
      overlays,
      // An outside borrower who was added on this device may still be in the outbox.
      dependencyId: borrowerUserId,
    };
  });
};
