/** A fallback issue is a critical issue that makes every device block the asset of a failure that the server lacks. */
import {v5 as deriveUuid} from 'uuid';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import {buildMissingReportEntry} from '@domain/missingReport';
import {buildBlockOverlay, isBlockOverlay} from '@domain/overlays';
import i18n from '@translations/i18n';
import {markDraftEscalated} from './drafts';
import {getOutboxEntry, insertEntries} from './outboxStore';
import {listFindings} from './queries/drafts';
import {getRecord} from './queries/records';

const buildIssueEntry = ({assetId, overlays}, {uuidName, footnote}) => {
  const blockOverlay = overlays.find(isBlockOverlay);
  const {reason, blockedAt} = blockOverlay.patch.localBlock;
  const description = footnote ? `${reason}\n${footnote}` : reason;
  return {
    // A derived id makes the server store the issue once, however often it is built and sent.
    id: deriveUuid(uuidName, deriveUuid.URL),
    kind: 'issue',
    assetId,
    url: '/issues',
    body: {
      assetId,
      severity: 'critical',
      description: description.slice(0, MAX_TEXT_LENGTH),
      reportedAt: blockedAt,
    },
    overlays: [blockOverlay],
  };
};

const copyMissingReport = ({body}, {uuidName}) =>
  buildMissingReportEntry({
    ...body,
    id: deriveUuid(uuidName, deriveUuid.URL),
    note: i18n.t('missing.copiedNote'),
  });

/** A missing asset has no fault to resolve, so its report is repeated in place of an issue. */
const buildFallbackEntry = (failure, options) =>
  failure.kind === 'missingReport'
    ? copyMissingReport(failure, options)
    : buildIssueEntry(failure, options);

/** Returns the issue that the author of `failure` reports when the server refuses it. */
export const buildFallbackIssue = failure =>
  buildFallbackEntry(failure, {uuidName: failure.id});

const queueEscalatedIssue = async (failure, {database, outbox}, footnote) => {
  const issue = buildFallbackEntry(failure, {
    // The server refuses a `clientId` that another user has sent.
    uuidName: `${failure.id} ${database.userId}`,
    footnote,
  });
  if (!(await getOutboxEntry(database, issue.id))) {
    await insertEntries(database, [issue]);
    outbox.sendPendingItems();
  }
};

/**
 * Queues a fallback issue for `failure` in the outbox of `reporterEngine`, and resolves to whether it could.
 * The failure itself stays in its author's outbox.
 */
export const escalateFailure = async (failure, reporterEngine) => {
  // A reporter from another organisation does not have the asset, and must not receive the reason.
  if (!(await getRecord(reporterEngine.database, 'asset', failure.assetId))) {
    return false;
  }
  const isOwnFailure = failure.authorId === reporterEngine.database.userId;
  await queueEscalatedIssue(
    failure,
    reporterEngine,
    isOwnFailure ? null : i18n.t('issues.escalatedFootnote'),
  );
  return true;
};

/**
 * Queues a fallback issue in the outbox of `reporterEngine` for each finding of another user's draft.
 * The draft and its photos stay with their author.
 */
export const escalateDraft = async ({authorId, draftKey}, reporterEngine) => {
  const findings = (await listFindings(reporterEngine.database)).filter(
    finding => finding.authorId === authorId && finding.draftKey === draftKey,
  );
  for (const {assetId, reason, savedAtMs} of findings) {
    const blockedAt = new Date(savedAtMs).toISOString();
    const failure = {
      id: [draftKey, savedAtMs, assetId].join(' '),
      assetId,
      overlays: [buildBlockOverlay(assetId, {reason, blockedAt})],
    };
    await queueEscalatedIssue(
      failure,
      reporterEngine,
      i18n.t('findings.escalatedFootnote'),
    );
  }
  await markDraftEscalated(reporterEngine.database, authorId, draftKey);
};
