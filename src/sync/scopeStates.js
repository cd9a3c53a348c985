import {SCOPES_ENTITY} from './liveQuery';
import {NO_ENTITIES} from './localDatabase';

/**
 * @typedef {object} ScopeState
 * @property {string} name
 * @property {?string} cursor
 * @property {?string} epoch
 * @property {boolean} isFullPull a full pull has begun and not finished
 * @property {?number} lastSyncedAt when its last pull finished
 * @property {number} pulledAtMs the server's time on its last page
 */

/** @returns {Promise<ScopeState[]>} the scopes of all users */
export const listScopeStates = async database => {
  const rows = await database.selectRows('SELECT * FROM scopes');
  return rows.map(row => ({
    name: row.name,
    cursor: row.cursor,
    epoch: row.epoch,
    isFullPull: Boolean(row.is_full_pull),
    lastSyncedAt: row.last_synced_at_ms,
    pulledAtMs: row.pulled_at_ms,
  }));
};

/** @param {ScopeState} state */
export const buildScopeStatement = state => [
  `INSERT OR REPLACE INTO scopes (name, cursor, epoch, is_full_pull, last_synced_at_ms, pulled_at_ms)
   VALUES (?, ?, ?, ?, ?, ?)`,
  [
    state.name,
    state.cursor,
    state.epoch,
    Number(state.isFullPull),
    state.lastSyncedAt,
    state.pulledAtMs,
  ],
  NO_ENTITIES,
];

export const buildScopeDeletion = name => [
  'DELETE FROM scopes WHERE name = ?',
  [name],
  [SCOPES_ENTITY],
];

/** Resolves to the `lastSyncedAt` of the user's oldest scope, or null if the device lacks one of them. */
export const getLastSyncedAt = async database => {
  const [oldestScope] = await database.selectRows(
    `SELECT last_synced_at_ms FROM json_each(?) LEFT JOIN scopes ON name = value
     ORDER BY last_synced_at_ms NULLS FIRST LIMIT 1`,
    [JSON.stringify(database.listScopes())],
  );
  return oldestScope?.last_synced_at_ms ?? null;
};

/** Resolves to the server's time on the newest page, which a wrong device clock cannot advance. */
export const getLastServerTime = async database => {
  const [{timeMs}] = await database.selectRows(
    'SELECT coalesce(max(pulled_at_ms), 0) AS timeMs FROM scopes',
  );
  return timeMs;
};
