import {
  buildFindingEntry,
  listDraftFindings,
  removeDraftFindings,
} from '@domain/draftFindings';
import {isBlockOverlay} from '@domain/overlays';
import {getRecord} from './queries/records';

const buildFindingEntries = (database, findings) =>
  Promise.all(
    findings.map(async finding => {
      const asset = await getRecord(database, 'asset', finding.assetId);
      return buildFindingEntry(finding, {
        siteId: asset?.siteId,
        reportedBy: database.userId,
      });
    }),
  );

/**
 * Replaces `draft` with `entries` in one transaction. A finding that no entry carries, as on an item
 * that was scored and then removed from a handover, is reported as a critical issue.
 * Resolves as `outbox.submitEntries` does, and `responses` holds only `entries`.
 */
export const submitDraftEntries = async (
  {database, outbox},
  {draftKey, draft, entries, isRefusalFinal},
) => {
  const blockedAssetIds = entries
    .flatMap(entry => entry.overlays ?? [])
    .filter(isBlockOverlay)
    .map(overlay => overlay.id);
  const findingEntries = await buildFindingEntries(
    database,
    listDraftFindings(draftKey, draft).filter(
      ({assetId}) => !blockedAssetIds.includes(assetId),
    ),
  );
  return outbox.submitEntries(entries, {
    draftKey,
    isRefusalFinal,
    unawaitedEntries: findingEntries,
  });
};

/** Moves each finding of `draft` to the outbox as a critical issue. Resolves to what remains of `draft`, or null. */
export const reportDraftFindings = async (
  {database, outbox},
  {draftKey, draft},
) => {
  const entries = await buildFindingEntries(
    database,
    listDraftFindings(draftKey, draft),
  );
  const remainingDraft = removeDraftFindings(draftKey, draft);
  await outbox.submitEntries(entries, {draftKey, remainingDraft});
  return remainingDraft;
};
