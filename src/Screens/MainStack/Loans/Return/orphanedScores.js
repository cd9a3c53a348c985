/** A score in a return draft is orphaned when it can no longer be signed for, because a loan was closed elsewhere. */
import {
  applyPrefill,
  createIssueDraft,
  getIssueDraftKey,
} from '@domain/issueDraft';
import {getDraft, saveDraft} from '@sync/drafts';
import {listOrphanedReturnItems} from '@sync/queries/loans';
import i18n from '@translations/i18n';
import {needsBlockingIssue} from '@domain/loanRules';

const hasSinceReturnedToService = ({asset, savedAtMs}) =>
  Date.parse(asset.returnedToServiceAt) > savedAtMs;

/** Returns the orphaned items whose Unserviceable score has not been reported. */
export const listUnreportedItems = async database =>
  (await listOrphanedReturnItems(database)).filter(
    item => needsBlockingIssue(item) && !hasSinceReturnedToService(item),
  );

/** Saves a critical issue draft before it removes the score, so an interruption loses nothing. */
export const moveScoreToIssueDraft = async (
  database,
  {draftKey, loanId, asset, condition},
) => {
  const issueKey = getIssueDraftKey(asset.id);
  const issueDraft =
    (await getDraft(database, issueKey)) ?? createIssueDraft(asset.id);
  await saveDraft(
    database,
    issueKey,
    applyPrefill(issueDraft, {
      severity: 'critical',
      description: i18n.t('condition.unserviceableReason'),
      photoKeys: condition.photoKeys,
    }),
  );

  const returnDraft = await getDraft(database, draftKey);
  delete returnDraft.conditionsById[loanId];
  await saveDraft(database, draftKey, returnDraft);
};
