import {listDraftFindings} from '@domain/draftFindings';
import {listRecordsByIds} from './records';

const selectDrafts = async (database, source, parameters) => {
  const rows = await database.selectRows(
    `SELECT * FROM ${source} ORDER BY updated_at_ms DESC`,
    parameters,
    ['draft'],
  );
  return rows.map(row => ({
    authorId: row.user_id,
    key: row.key,
    draft: JSON.parse(row.data),
    savedAtMs: row.updated_at_ms,
  }));
};

/** Returns the `{key, draft, savedAtMs}` of the user's drafts of `kind`, the most recently saved first. */
export const listDrafts = (database, kind) =>
  selectDrafts(database, "drafts WHERE key || ':' GLOB ?", [`${kind}:*`]);

/** Returns the drafts of all users, without those that another user has reported since they were saved. */
export const listUnescalatedDrafts = database =>
  selectDrafts(database, 'device_drafts WHERE NOT is_escalated', []);

/**
 * Returns the `{draftKey, assetId, reason, savedAtMs}` of the unreported findings of all users,
 * for the assets that this user may read. Another user's has its `authorId`.
 */
export const listFindings = async database => {
  const findings = (await listUnescalatedDrafts(database)).flatMap(
    ({authorId, key, draft, savedAtMs}) =>
      listDraftFindings(key, draft).map(({assetId, reason}) => ({
        ...(authorId !== database.userId && {authorId}),
        draftKey: key,
        assetId,
        reason,
        savedAtMs,
      })),
  );
  const assets = await listRecordsByIds(
    database,
    'asset',
    findings.map(({assetId}) => assetId),
  );
  return findings.filter(({assetId}) => assets.some(({id}) => id === assetId));
};
