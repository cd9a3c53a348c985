import {getDraftKind, listDraftFindings} from '@domain/draftFindings';

const listStoredDrafts = async database => {
  const rows = await database.selectRows(
    'SELECT * FROM drafts ORDER BY updated_at_ms DESC',
    [],
    ['draft'],
  );
  return rows.map(row => ({
    key: row.key,
    draft: JSON.parse(row.data),
    savedAtMs: row.updated_at_ms,
    isEscalated: Boolean(row.is_escalated),
  }));
};

/** Returns the `{key, draft, savedAtMs}` of each draft of `kind`, the most recently saved first. */
export const listDrafts = async (database, kind) =>
  (await listStoredDrafts(database)).filter(
    ({key}) => getDraftKind(key) === kind,
  );

/**
 * Returns the findings in this user's drafts, each with its `draftKey` and `savedAtMs`.
 * A draft that another user has reported has none until it is saved again.
 */
export const listOwnFindings = async database =>
  (await listStoredDrafts(database))
    .filter(({isEscalated}) => !isEscalated)
    .flatMap(({key, draft, savedAtMs}) =>
      listDraftFindings(key, draft).map(finding => ({
        ...finding,
        draftKey: key,
        savedAtMs,
      })),
    );

const listForeignFindings = database =>
  database.selectData(
    'SELECT finding AS data FROM foreign_blocks WHERE finding IS NOT NULL AND NOT is_acknowledged',
    [],
    ['foreignBlock'],
  );

/** Returns the unreported findings of every user of this device. Another user's has its `authorId`. */
export const listFindings = async database => [
  ...(await listOwnFindings(database)),
  ...(await listForeignFindings(database)),
];
