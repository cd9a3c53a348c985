import {isBlockOverlay} from '@domain/overlays';
import {getCurrentTime} from '@utils/clock';
import {buildDraftSource} from './draftOverlays';
import {buildDraftStatement} from './drafts';
import {buildWorkingSetStatements} from './workingSet';

/**
 * @typedef {object} NewOutboxEntry
 * @property {string} id the record's `clientId`
 * @property {string} kind such as `inspection`; `outboxKinds.<kind>` translates it
 * @property {string} [assetId] the asset that the record is about
 * @property {string} [orderingKey] entries with the same key are sent in order; defaults to `assetId`, then `id`
 * @property {string} url
 * @property {object} body the sender adds `clientId` and `recordedOffline`
 * @property {string[]} [mediaKeys] uploaded after the record is acknowledged
 * @property {object[]} [overlays] see domain/overlays.js
 * @property {string} [dependencyId] an entry that must be acknowledged first, if it is in the outbox
 */

const parseEntry = row => ({
  sequence: row.sequence,
  id: row.id,
  kind: row.kind,
  assetId: row.asset_id,
  orderingKey: row.ordering_key,
  url: row.url,
  body: JSON.parse(row.body),
  mediaKeys: JSON.parse(row.media_keys),
  overlays: JSON.parse(row.overlays),
  dependencyId: row.dependency_id,
  isBlocking: Boolean(row.is_blocking),
  state: row.state,
  errorCode: row.error_code,
  isRefusalFinal: Boolean(row.is_refusal_final),
  createdAtMs: row.created_at_ms,
});

const selectEntries = async (database, condition, parameters) =>
  (
    await database.selectRows(
      `SELECT * FROM outbox WHERE ${condition} ORDER BY sequence`,
      parameters,
      ['outboxEntry'],
    )
  ).map(parseEntry);

export const getOutboxEntry = async (database, id) =>
  (await selectEntries(database, 'id = ?', [id]))[0] ?? null;

export const listUnsentEntries = database =>
  selectEntries(database, "state IN ('pending', 'refused')");

/** Returns the failures that are unsent, or sent but not yet pulled back, and that no other user has reported. */
export const listAppliedFailures = database =>
  selectEntries(database, 'is_applied AND is_blocking AND NOT is_escalated');

export const markEntryEscalated = (database, id) =>
  database.runStatement(
    'UPDATE outbox SET is_escalated = 1 WHERE id = ?',
    [id],
    ['outboxEntry'],
  );

const buildInsertion = ({
  id,
  kind,
  assetId = null,
  orderingKey = assetId ?? id,
  url,
  body,
  mediaKeys = [],
  overlays = [],
  dependencyId = null,
}) => [
  `INSERT INTO outbox (id, kind, asset_id, ordering_key, url, body, media_keys, overlays, dependency_id, is_blocking, created_at_ms)
   VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
  [
    id,
    kind,
    assetId,
    orderingKey,
    url,
    ...[body, mediaKeys, overlays].map(value => JSON.stringify(value)),
    dependencyId,
    Number(overlays.some(isBlockOverlay)),
    getCurrentTime(),
  ],
  ['outboxEntry'],
];

/**
 * Stores the entries, applies their overlays and replaces the draft with `draftKey` by `remainingDraft`,
 * all in one transaction.
 * @param {NewOutboxEntry[]} entries
 */
export const insertEntries = (
  database,
  entries,
  {draftKey, remainingDraft = null} = {},
) =>
  database.runTransaction(async () => [
    ...entries.map(buildInsertion),
    ...(draftKey ? [buildDraftStatement(draftKey, remainingDraft)] : []),
    ...(await buildWorkingSetStatements(database, {
      sources: [
        ...entries.map(({id, overlays = []}) => ({
          id,
          overlays,
          sequence: Number.MAX_SAFE_INTEGER,
          isUnsent: true,
        })),
        ...(draftKey ? [buildDraftSource(draftKey, remainingDraft)] : []),
      ],
    })),
  ]);

const changeEntry = (
  database,
  entry,
  {statements, isApplied, isUnsent = true},
) =>
  database.runTransaction(async () => [
    ...statements,
    [
      'UPDATE outbox SET is_applied = ? WHERE id = ?',
      [Number(isApplied), entry.id],
      ['outboxEntry'],
    ],
    ...(await buildWorkingSetStatements(database, {
      sources: [
        {...entry, overlays: isApplied ? entry.overlays : [], isUnsent},
      ],
    })),
  ]);

export const acknowledgeEntry = (database, entry) =>
  changeEntry(database, entry, {
    statements: [
      [
        "UPDATE outbox SET state = 'acknowledged', is_escalated = 0 WHERE id = ?",
        [entry.id],
        ['outboxEntry'],
      ],
      ...entry.mediaKeys.map(key => [
        "UPDATE uploads SET state = 'pending' WHERE key = ? AND state = 'held'",
        [key],
        ['upload'],
      ]),
    ],
    isApplied: true,
    isUnsent: false,
  });

/** A refused failure keeps its asset out of service. */
export const refuseEntry = (database, entry, {errorCode, isFinal}) =>
  changeEntry(database, entry, {
    statements: [
      [
        "UPDATE outbox SET state = 'refused', error_code = ?, is_refusal_final = ? WHERE id = ?",
        [errorCode, Number(isFinal), entry.id],
        ['outboxEntry'],
      ],
    ],
    isApplied: entry.isBlocking,
  });

export const requeueEntry = async (database, id) => {
  const entry = await getOutboxEntry(database, id);
  if (entry?.state !== 'refused' || entry.isRefusalFinal) {
    throw new Error(`Outbox entry ${id} is not a retryable refusal.`);
  }
  await changeEntry(database, entry, {
    statements: [
      [
        "UPDATE outbox SET state = 'pending', error_code = NULL WHERE id = ?",
        [id],
        ['outboxEntry'],
      ],
    ],
    isApplied: true,
  });
};

export const discardEntry = (database, id) =>
  database.runTransaction(async () => {
    const entry = await getOutboxEntry(database, id);
    if (entry?.state !== 'refused' || entry.isBlocking) {
      throw new Error(
        `Outbox entry ${id} is blocking or has not been refused.`,
      );
    }
    return [['DELETE FROM outbox WHERE id = ?', [id], ['outboxEntry']]];
  });

/** Returns the ids of the overlay sources whose effect the server already has. */
export const getAcknowledgedSourceIds = async database => {
  const rows = await database.selectRows(
    `SELECT id FROM outbox WHERE is_applied AND state = 'acknowledged'
     UNION ALL SELECT id FROM foreign_blocks WHERE is_acknowledged`,
  );
  return rows.map(row => row.id);
};

/** Removes the overlays of `sourceIds`, which pulled records have superseded. */
export const buildOverlayRemoval = sourceIds => ({
  statements: sourceIds.flatMap(id => [
    ['UPDATE outbox SET is_applied = 0 WHERE id = ?', [id], ['outboxEntry']],
    ['DELETE FROM foreign_blocks WHERE id = ?', [id], ['foreignBlock']],
  ]),
  sources: sourceIds.map(id => ({id, overlays: []})),
});

/** Queues every retained record and photo again, since a restored server may lack them. */
export const buildReplay = async database => ({
  statements: [
    [
      "UPDATE outbox SET state = 'pending', is_applied = 1, expires_at_ms = NULL WHERE state = 'acknowledged'",
      [],
      ['outboxEntry'],
    ],
    [
      "UPDATE uploads SET state = 'pending', expires_at_ms = NULL WHERE state = 'acknowledged'",
      [],
      ['upload'],
    ],
  ],
  sources: (await selectEntries(database, "state = 'acknowledged'")).map(
    entry => ({...entry, isUnsent: true}),
  ),
});
