import {v4 as generateUuid} from 'uuid';
import {array, object} from 'yup';
import {buildCreateOverlay, buildPatchOverlay} from './overlays';
import i18n from '@translations/i18n';
import {getCurrentTimestamp} from '@utils/clock';
import {defineRequiredChoice} from '@utils/validation';
import {defineDueAt} from './loanDueDates';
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

/** Joins `asset` with its `condition` and its restrictions, and those of the borrower `user`, at the instant `at`. */
export const buildLendItem = (asset, {condition, issues, at, user}) => {
  const restrictions = listRestrictions(asset, {at, user});
  return {
    id: asset.id,
    asset,
    condition,
    user,
    restrictions,
    shownRestrictions: listShownRestrictions(restrictions, issues, user),
  };
};

/** An item that only its own score blocks is not unavailable, because the user can still correct or report the score. */
export const isItemUnavailable = ({asset, condition, restrictions, user}) =>
  Boolean(describeUnavailability(asset, restrictions, user)) &&
  !(isUnserviceable(condition) && isBlockedOnlyByDraft(restrictions));

/**
 * Returns one entry for each item, all with the same signature.
 * @param {{asset: object, condition: object, shownRestrictions?: object[]}[]} items
 * @param {{borrowerUserId: string, dueAt: string, issuedBy: string, loanRequestId: string | null}} terms
 * @returns {import('@sync/outboxStore').NewOutboxEntry[]}
 */
export const buildLendEntries = (
  items,
  {borrowerUserId, dueAt, issuedBy, loanRequestId},
  signature,
) => {
  const outAt = getCurrentTimestamp();
  return items.map(({asset, condition, shownRestrictions = []}) => {
    const {score, aiScore, notes, photoKeys} = condition;
    const id = generateUuid();
    /** @type {LoanInput} */
    const body = {
      assetId: asset.id,
      borrowerUserId,
      loanRequestId,
      outAt,
      dueAt,
      outCondition: {score, aiScore, notes, photoKeys},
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
    ];
    if (loanRequestId) {
      overlays.push(
        buildPatchOverlay('loanRequest', loanRequestId, {status: 'fulfilled'}),
      );
    }
    return {
      id,
      kind: 'loan',
      assetId: asset.id,
      url: '/loans',
      body,
      mediaKeys: [...photoKeys, signature.key],
      overlays,
    };
  });
};
