import {NO_ENTITIES} from './localDatabase';
import {deleteExpiredShifts} from './queries/shifts';

/** Sent records and photos are kept this long, so that they can be replayed after a server restore. */
const REPLAY_WINDOW_MS = 7 * 24 * 60 * 60 * 1000;
const RUN_INTERVAL_MS = 60 * 60 * 1000;

const setExpiryTimes = (database, expiresAtMs) =>
  database.runTransaction(() => [
    [
      "UPDATE device_outbox SET expires_at_ms = ? WHERE expires_at_ms IS NULL AND state = 'acknowledged'",
      [expiresAtMs],
      NO_ENTITIES,
    ],
    [
      "UPDATE device_uploads SET expires_at_ms = ? WHERE expires_at_ms IS NULL AND state IN ('held', 'acknowledged')",
      [expiresAtMs],
      NO_ENTITIES,
    ],
  ]);

const deleteExpiredEntries = (database, serverTimeMs) =>
  database.runStatement(
    'DELETE FROM device_outbox WHERE expires_at_ms < ? AND NOT is_applied',
    [serverTimeMs],
    NO_ENTITIES,
  );

const deleteExpiredCaptures = async ({database, files}, serverTimeMs) => {
  const uploads = await database.selectRows(
    `SELECT key, path FROM device_uploads
     WHERE expires_at_ms < ? AND state IN ('held', 'acknowledged')
       AND key NOT IN (SELECT value FROM device_outbox, json_each(media_keys))
       AND NOT EXISTS (SELECT 1 FROM device_drafts WHERE instr(data, device_uploads.key))`,
    [serverTimeMs],
  );
  for (const {key, path} of uploads) {
    await files.deleteFile(path);
    await database.runStatement(
      'DELETE FROM device_uploads WHERE key = ?',
      [key],
      NO_ENTITIES,
    );
  }
};

/**
 * Returns a listener for pulled pages that deletes expired data, at most once an hour.
 * It uses the server's clock, so that a wrong device clock expires no record or photo early.
 */
export const createRetention = ({database, files}) => {
  let nextRunAtMs = 0;

  return async ({serverTime}) => {
    const serverTimeMs = Date.parse(serverTime);
    if (serverTimeMs >= nextRunAtMs) {
      nextRunAtMs = serverTimeMs + RUN_INTERVAL_MS;
      await deleteExpiredEntries(database, serverTimeMs);
      await deleteExpiredCaptures({database, files}, serverTimeMs);
      await deleteExpiredShifts(database, serverTimeMs);
      await setExpiryTimes(database, serverTimeMs + REPLAY_WINDOW_MS);
    }
  };
};
