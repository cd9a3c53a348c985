import {applyMigrations, getSchemaVersion} from './migrations/applyMigrations';
import {CREATE_DEVICE_TABLES} from './migrations/createDeviceTables';
import {importLegacyDatabases} from './migrations/importLegacyDatabases';
import {INDEX_SORT_COLUMNS} from './migrations/indexSortColumns';
import {LIMIT_INDEXES_TO_ASSETS} from './migrations/limitIndexesToAssets';

/** See `applyMigrations`. A released migration never changes: append a new one. */
export const MIGRATIONS = [
  CREATE_DEVICE_TABLES,
  LIMIT_INDEXES_TO_ASSETS,
  INDEX_SORT_COLUMNS,
];

export const migrateSchema = async (connection, databaseService) => {
  const storedVersion = await getSchemaVersion(connection);
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `The database has schema version ${storedVersion}; this app supports up to ${MIGRATIONS.length}.`,
    );
  }
  // The import writes rows of schema version 1, so that every later migration applies to them too.
  if (storedVersion <= 1) {
    await applyMigrations(connection, [CREATE_DEVICE_TABLES]);
    await importLegacyDatabases(connection, databaseService);
  }
  await applyMigrations(connection, MIGRATIONS);
};
