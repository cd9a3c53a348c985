import {buildMetadataStatement, getMetadata} from './metadata';
import {buildWorkingSetStatements} from './workingSet';

/** A migration that changes the `server_data` or the overlays of assets sets this key to true. */
const REBUILD_KEY = 'needsAssetRebuild';

/** Recomputes the `data` and derived columns of assets and other searchable records, if a migration has asked for it. */
export const rebuildMigratedAssets = database =>
  database.runTransaction(async () => {
    if (!(await getMetadata(database, REBUILD_KEY))) {
      return [];
    }
    const rows = await database.selectRows(
      "SELECT entity, id, server_data FROM records WHERE entity = 'asset' OR search_text != ''",
    );
    const changes = rows.map(row => ({
      entity: row.entity,
      id: row.id,
      record: JSON.parse(row.server_data),
      isStored: true,
    }));
    return [
      ...(await buildWorkingSetStatements(database, {changes})),
      buildMetadataStatement(REBUILD_KEY, false),
    ];
  });
