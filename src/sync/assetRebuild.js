import {buildMetadataStatement, getMetadata} from './metadata';
import {buildWorkingSetStatements} from './workingSet';

/** A migration that changes the `server_data` or the overlays of assets sets this key to true. */
const REBUILD_KEY = 'needsAssetRebuild';

/** Recomputes each asset's `data` and `ready_until_ms` by the current rules, if a migration has asked for it. */
export const rebuildMigratedAssets = database =>
  database.runTransaction(async () => {
    if (!(await getMetadata(database, REBUILD_KEY))) {
      return [];
    }
    const assets = await database.selectData(
      "SELECT server_data AS data FROM records WHERE entity = 'asset' AND server_data IS NOT NULL",
    );
    const changes = assets.map(record => ({
      entity: 'asset',
      id: record.id,
      record,
      isStored: true,
    }));
    return [
      ...(await buildWorkingSetStatements(database, {changes})),
      buildMetadataStatement(REBUILD_KEY, false),
    ];
  });
