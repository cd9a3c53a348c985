import {listOverlaySources} from './overlaySources';
import {buildWorkingSetStatements, selectCopies} from './workingSet';

const REQUEST_CONDITION = "user_id = '' AND key = 'needsRecordRebuild'";

/** The step of a migration that changes `server_data`, overlays or the rules of a derived column. */
export const REQUEST_RECORD_REBUILD =
  "INSERT OR REPLACE INTO device_metadata VALUES ('', 'needsRecordRebuild', 'true')";

/** Recomputes the `data` and derived columns of every record, if a migration has asked for it. */
export const rebuildMigratedRecords = database =>
  database.runTransaction(async () => {
    const requests = await database.selectRows(
      `SELECT 1 FROM device_metadata WHERE ${REQUEST_CONDITION}`,
    );
    if (requests.length === 0) {
      return [];
    }
    return [
      ...(await buildWorkingSetStatements(database, {
        changes: await selectCopies(database, 'device_records'),
        sources: await listOverlaySources(database),
      })),
      [
        `DELETE FROM device_metadata WHERE ${REQUEST_CONDITION}`,
        [],
        ['metadata'],
      ],
    ];
  });
