import {countRows} from './records';

const UNSENT_UPLOAD_CONDITION = `state IN ('pending', 'refused') OR (
  state = 'held' AND key IN (SELECT value FROM outbox, json_each(media_keys) WHERE outbox.state = 'pending')
)`;

const PENDING_FAILURES =
  "device_outbox WHERE state = 'pending' AND is_blocking AND is_applied";

export const listUnsentUploads = database =>
  database.selectRows(
    `SELECT key, kind, state, error_code AS errorCode, created_at_ms AS createdAtMs FROM uploads
     WHERE ${UNSENT_UPLOAD_CONDITION} ORDER BY created_at_ms`,
    [],
    ['upload', 'outboxEntry'],
  );

/** @returns {Promise<{pendingCountsByKind: Record<string, number>, refusedCount: number}>} */
export const getOutboxSummary = async database => {
  const rows = await database.selectRows(
    `SELECT kind, state, count(*) AS count FROM outbox WHERE state IN ('pending', 'refused') GROUP BY kind, state
     UNION ALL
     SELECT 'photo', iif(state = 'refused', 'refused', 'pending'), count(*) FROM uploads
     WHERE ${UNSENT_UPLOAD_CONDITION} GROUP BY 2`,
    [],
    ['outboxEntry', 'upload'],
  );
  const pendingRows = rows.filter(row => row.state === 'pending');
  const refusedRows = rows.filter(row => row.state === 'refused');
  return {
    pendingCountsByKind: Object.fromEntries(
      pendingRows.map(row => [row.kind, row.count]),
    ),
    refusedCount: refusedRows.reduce((sum, row) => sum + row.count, 0),
  };
};

/**
 * Returns the bodies of this device's retained entries of `kind` whose body has `field` equal
 * to `value`, newest first. They stand in for history that is unsent or cannot be fetched.
 */
export const listSubmittedRecords = async (database, kind, field, value) => {
  const rows = await database.selectRows(
    `SELECT id, body, state FROM outbox WHERE kind = ? AND json_set(body, '$.id', id) ->> ? = ? ORDER BY sequence DESC`,
    [kind, field, value],
    ['outboxEntry'],
  );
  return rows.map(row => ({
    ...JSON.parse(row.body),
    id: row.id,
    isUnsent: row.state !== 'acknowledged',
  }));
};

/** Returns the pending failures of other users, for the assets that this user may read. */
export const listForeignFailures = database =>
  database.selectRows(
    `SELECT id, kind, state, is_blocking AS isBlocking, asset_id AS assetId, created_at_ms AS createdAtMs
     FROM ${PENDING_FAILURES} AND user_id != ?
       AND EXISTS (SELECT 1 FROM records WHERE entity = 'asset' AND records.id = device_outbox.asset_id)
     ORDER BY sequence`,
    [database.userId],
    ['outboxEntry'],
  );

/** Counts the failures of all users that the server has not answered. */
export const countPendingFailures = database =>
  countRows(database, PENDING_FAILURES, [], ['outboxEntry']);

/** Returns the ids of the users who have a pending record or photo. */
export const listPendingAuthorIds = async database => {
  const rows = await database.selectRows(
    `SELECT user_id FROM device_outbox WHERE state = 'pending'
     UNION SELECT user_id FROM device_uploads WHERE state = 'pending'`,
    [],
    ['outboxEntry', 'upload'],
  );
  return rows.map(row => row.user_id);
};
