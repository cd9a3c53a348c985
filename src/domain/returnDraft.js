import {v4 as generateUuid} from 'uuid';
import {buildBlockOverlay, buildPatchOverlay} from './overlays';
import i18n from '@translations/i18n';
import {isUnserviceable} from './loanRules';

/** @typedef {import('@api/schema').components['schemas']['LoanReturnInputRequest']} LoanReturnInput */

export const createReturnDraft = () => ({
  additionalLoanIds: [],
  conditionsById: {},
});

/**
 * @param {object} item an open loan with its new `condition`
 * @param {object[]} details.assetLoans every open loan of the asset; a conflicting one keeps it on loan
 * @returns {import('@sync/outboxStore').NewOutboxEntry}
 */
export const buildReturnEntry = (item, {signature, signerId, assetLoans}) => {
  const {id: loanId, assetId} = item;
  const {score, aiScore, notes, photoKeys} = item.condition;
  /** @type {LoanReturnInput} */
  const body = {
    returnedAt: new Date().toISOString(),
    returnCondition: {score, aiScore, notes, photoKeys},
    returnSignatureKey: signature.key,
    signaturePointCount: signature.pointCount,
    isSignedByBorrower: signerId === item.borrowerUserId,
  };
  const remainingLoan = assetLoans.find(loan => loan.id !== loanId);
  const overlays = [
    buildPatchOverlay('loan', loanId, {
      ...body,
      status: 'returned',
      returnSignerId: signerId,
    }),
    buildPatchOverlay('asset', assetId, {
      loanDueAt: remainingLoan?.dueAt ?? null,
    }),
  ];
  if (isUnserviceable(item.condition)) {
    overlays.push(
      buildBlockOverlay(assetId, {
        reason: i18n.t('condition.unserviceableReason'),
        blockedAt: body.returnedAt,
      }),
    );
  }
  return {
    id: generateUuid(),
    kind: 'loanReturn',
    assetId,
    url: `/loans/${loanId}/return`,
    dependencyId: loanId,
    body,
    mediaKeys: [...photoKeys, signature.key],
    overlays,
  };
};
