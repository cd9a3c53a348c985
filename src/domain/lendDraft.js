import {v4 as generateUuid} from 'uuid';
import {array, object} from 'yup';
import {buildCreateOverlay, buildPatchOverlay} from './overlays';
import i18n from '@translations/i18n';
import {defineRequiredChoice} from '@utils/validation';
import {defineDueAt} from './loanDueDates';

/** @typedef {import('@api/schema').components['schemas']['LoanInputRequest']} LoanInput */

export const TERMS_SCHEMA = object({
  assetIds: array().min(1, i18n.t('lend.assetsRequired')),
  borrowerUserId: defineRequiredChoice(),
  dueAt: defineDueAt(),
});

/** A null `dueAt` means the end of the day on which the loan is signed. */
export const createLendDraft = assetId => ({
  assetIds: assetId ? [assetId] : [],
  borrowerUserId: '',
  dueAt: null,
  conditionsById: {},
});

/**
 * Returns one entry for each item, all with the same signature.
 * @param {{asset: object, condition: object}[]} items
 * @param {{borrowerUserId: string, dueAt: string, issuedBy: string, loanRequestId: string | null}} terms
 * @returns {import('@sync/outboxStore').NewOutboxEntry[]}
 */
export const buildLendEntries = (
  items,
  {borrowerUserId, dueAt, issuedBy, loanRequestId},
  signature,
) => {
  const outAt = new Date().toISOString();
  return items.map(({asset, condition: {score, aiScore, notes, photoKeys}}) => {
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
    };
    const overlays = [
      buildCreateOverlay('loan', {
        ...body,
        id,
        issuedBy,
        siteId: asset.siteId,
        status: 'active',
        signedDueAt: dueAt,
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
