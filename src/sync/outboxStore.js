import {isBlockOverlay} from '@domain/overlays';
import {getCurrentTime} from '@utils/clock';
import {buildDraftStatement} from './drafts';
import {buildDraftSource} from './overlaySources';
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
 * @property {string} [dependencyId] an entry that must be acknowledged first, if it is in any user's outbox
 */

const parseEntry = row => ({
  sequence: row.sequence,
  id: row.id,
  authorId: row.user_id,
  orgId: row.org_id,
  kind: row.kind,
  assetId: row.asset_id,
  orderingKey: row.ordering_key,
  url: row.url,
  body: JSON.parse(row.body),
  mediaKeys: JSON.parse(row.media_keys),
  overlays: JSON.parse(row.overlays),
  dependencyId: row.dependency_id,
  isBlocking: Boolean(row.is_blocking),
  isApplied: Boolean(row.is_applied),
  state: row.state,
  errorCode: row.error_code,
  isRefusalFinal: Boolean(row.is_refusal_final),
  createdAtMs: row.created_at_ms,
});

/** `source` is the SQL that follows FROM: over `outbox` for the user's entries, or `device_outbox` for all. */
const selectEntries = async (database, source, parameters) =>
  (
    await database.selectRows(
      `SELECT * FROM ${source} ORDER BY sequence`,
      parameters,
      ['outboxEntry'],
    )
  ).map(parseEntry);

export const getOutboxEntry = async (database, id) =>
  (await selectEntries(database, 'outbox WHERE id = ?', [id]))[0] ?? null;

export const listUnsentEntries = database =>
  selectEntries(database, "outbox WHERE state IN ('pending', 'refused')");

export const listUnsentEntriesOfAllUsers = database =>
  selectEntries(
    database,
    "device_outbox WHERE state IN ('pending', 'refused')",
  );

/** Returns the organisation's entries that the server has and whose overlays are still applied. */
export const listAcknowledgedEntries = (database, orgId) =>
  selectEntries(
    database,
    "device_outbox INDEXED BY outbox_applied WHERE is_applied AND state = 'acknowledged' AND org_id = ?",
    [orgId],
  );

export const buildAppliedStatement = (id, isApplied) => [
  'UPDATE device_outbox SET is_applied = ? WHERE id = ?',
  [Number(isApplied), id],
  ['outboxEntry'],
];

const buildInsertion = (
  author,
  {
    id,
    kind,
    assetId = null,
    orderingKey = assetId ?? id,
    url,
    body,
    mediaKeys = [],
    overlays = [],
    dependencyId = null,
  },
) => [
  `INSERT INTO device_outbox (id, user_id, org_id, kind, asset_id, ordering_key, url, body, media_keys, overlays, dependency_id, is_blocking, created_at_ms)
   VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
  [
    id,
    author.id,
    author.orgId,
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
  database.runTransaction(async () => {
    const author = database.getUser();
    const statements = entries.map(entry => buildInsertion(author, entry));
    const sources = entries.map(({id, overlays = []}) => ({
      id,
      overlays,
      sequence: Number.MAX_SAFE_INTEGER,
      isUnsent: true,
      orgId: author.orgId,
    }));
    if (draftKey) {
      statements.push(buildDraftStatement(draftKey, remainingDraft));
      sources.push(
        buildDraftSource({
          authorId: author.id,
          key: draftKey,
          draft: remainingDraft,
        }),
      );
    }
    return [
      ...statements,
      ...(await buildWorkingSetStatements(database, {sources})),
    ];
  });

/** Applies or removes the overlays of each pending entry, according to `shouldApply(entry)`. */
export const updatePendingOverlays = (database, shouldApply) =>
  database.runTransaction(async () => {
    const entries = (await listUnsentEntriesOfAllUsers(database)).filter(
      entry =>
        entry.state === 'pending' && entry.isApplied !== shouldApply(entry),
    );
    return [
      ...entries.map(({id, isApplied}) =>
        buildAppliedStatement(id, !isApplied),
      ),
      ...(await buildWorkingSetStatements(database, {
        sources: entries.map(entry => ({
          ...entry,
          overlays: entry.isApplied ? [] : entry.overlays,
          isUnsent: true,
        })),
      })),
    ];
  });

const changeEntry = (
  database,
  entry,
  {statements, isApplied, isUnsent = true},
) =>
  database.runTransaction(async () => [
    ...statements,
    buildAppliedStatement(entry.id, isApplied),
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
        "UPDATE device_outbox SET state = 'acknowledged' WHERE id = ?",
        [entry.id],
        ['outboxEntry'],
      ],
      ...entry.mediaKeys.map(key => [
        "UPDATE device_uploads SET state = 'pending' WHERE key = ? AND state = 'held'",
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
        "UPDATE device_outbox SET state = 'refused', error_code = ?, is_refusal_final = ? WHERE id = ?",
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
        "UPDATE device_outbox SET state = 'pending', error_code = NULL WHERE id = ?",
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
    return [['DELETE FROM device_outbox WHERE id = ?', [id], ['outboxEntry']]];
  });

/**
 * Queues the organisation's retained records and photos again, since a restored server may lack them.
 * Overlays apply again only where `canSend(authorId)`: see unsendableEntries.js.
 */
export const buildReplay = async (database, {orgId, canSend}) => {
  const entries = await selectEntries(
    database,
    "device_outbox WHERE state = 'acknowledged' AND org_id = ?",
    [orgId],
  );
  const sendableEntries = entries.filter(entry => canSend(entry.authorId));
  return {
    statements: [
      [
        "UPDATE device_outbox SET state = 'pending', expires_at_ms = NULL WHERE state = 'acknowledged' AND org_id = ?",
        [orgId],
        ['outboxEntry'],
      ],
      [
        "UPDATE device_uploads SET state = 'pending', expires_at_ms = NULL WHERE state = 'acknowledged' AND org_id = ?",
        [orgId],
        ['upload'],
      ],
      ...sendableEntries.map(({id}) => buildAppliedStatement(id, true)),
    ],
    sources: sendableEntries.map(entry => ({...entry, isUnsent: true})),
  };
};
