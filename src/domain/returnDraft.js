import {v4 as generateUuid} from 'uuid';
import {buildConditionBody} from './inspectionRules';
import {
  buildBlockOverlay,
  buildPatchOverlay,
  buildSightingOverlay,
} from './overlays';
import i18n from '@translations/i18n';
import {getCurrentTimestamp} from '@utils/clock';
import {createLendDraft} from './lendDraft';
import {isUnserviceable} from './loanRules';

/** @typedef {import('@api/schema').components['schemas']['LoanReturnInputRequest']} LoanReturnInput */

export const getReturnDraftKey = loanId => `loanReturn:${loanId}`;

export const createReturnDraft = () => ({
  additionalLoanIds: [],
  conditionsById: {},
});

/** The draft stores `condition.assetId`, because a loan that is closed elsewhere leaves the working set. */
export const buildReturnItem = (loan, condition) => ({
  ...loan,
  condition: {...condition, assetId: loan.assetId},
});

/**
 * @param {object} item a result of `buildReturnItem`
 * @param {object[]} details.assetLoans every open loan of the asset; a conflicting one keeps it on loan
 * @returns {import('@sync/outboxStore').NewOutboxEntry}
 */
export const buildReturnEntry = (item, {signature, signerId, assetLoans}) => {
  const {id: loanId, assetId} = item;
  const {photoKeys} = item.condition;
  /** @type {LoanReturnInput} */
  const body = {
    returnedAt: getCurrentTimestamp(),
    returnCondition: {...buildConditionBody(item.condition), photoKeys},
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
    buildSightingOverlay(assetId, {seenAt: body.returnedAt, seenIn: 'loan'}),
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

/** Marks each loan of `entries` whose return is also among them, so the server reports no false overlap. */
export const markQueuedReturns = entries => {
  const returnedLoanIds = new Set(
    entries
      .filter(({kind, state}) => kind === 'loanReturn' && state === 'pending')
      .map(({dependencyId}) => dependencyId),
  );
  return entries.map(entry =>
    returnedLoanIds.has(entry.id)
      ? {...entry, body: {...entry.body, isReturnQueued: true}}
      : entry,
  );
};

/** Returns the draft that lends the serviceable assets of `returnedLoans` in their returned condition. */
export const buildNextLendDraft = returnedLoans => {
  const conditionsById = Object.fromEntries(
    returnedLoans
      .filter(({returnCondition}) => !isUnserviceable(returnCondition))
      .map(({assetId, returnCondition}) => [assetId, returnCondition]),
  );
  return {
    ...createLendDraft(),
    assetIds: Object.keys(conditionsById),
    conditionsById,
  };
};
