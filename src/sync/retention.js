import {deleteExpiredShifts} from './queries/shifts';

/** Sent records and photos are kept this long, so that they can be replayed after a server restore. */
export const REPLAY_WINDOW_MS = 7 * 24 * 60 * 60 * 1000;

/** Deletes what the server confirmed before the replay window, old shifts, and photos that no record or draft names. */
export const deleteExpiredData = async ({database, files}) => {
  const cutoffMs = Date.now() - REPLAY_WINDOW_MS;
  await database.runStatement(
    'DELETE FROM outbox WHERE acknowledged_at_ms < ? AND NOT is_applied',
    [cutoffMs],
    {isSilent: true},
  );
  await deleteExpiredShifts(database);
  const uploads = await database.selectRows(
    `SELECT key, path FROM uploads
     WHERE acknowledged_at_ms < ?1 OR (
       state = 'held' AND created_at_ms < ?1
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE instr(media_keys, uploads.key))
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(data, uploads.key))
     )`,
    [cutoffMs],
  );
  for (const {key, path} of uploads) {
    await files.deleteFile(path);
    await database.runStatement('DELETE FROM uploads WHERE key = ?', [key], {
      isSilent: true,
    });
  }
};
