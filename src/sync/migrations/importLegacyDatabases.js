/** Moves each legacy database into the device's. One transaction imports it whole, and only then is it deleted. */
import {getRegisterScope, getWorkScope} from '../scopes';
import {applyMigrations} from './applyMigrations';
import {buildRecordImport} from './legacyRecords';
import {LEGACY_MIGRATIONS} from './legacySchema';

const LEGACY_NAME_PREFIX = 'user-';
const IMPORT_MARKER_KEY = 'isLegacyDatabaseImported';

const selectValue = async (connection, sql, parameters = []) => {
  const [row] = await connection.selectRows(sql, parameters);
  return row ? JSON.parse(row.data) : null;
};

const openLegacyDatabase = async (databaseService, name) => {
  const legacyConnection = await databaseService.openConnection(name);
  // A sign-in that was interrupted, or met a full disk, left a database without tables.
  await applyMigrations(legacyConnection, LEGACY_MIGRATIONS.slice(0, 1));
  const id = name.slice(LEGACY_NAME_PREFIX.length);
  const organisation = await selectValue(
    legacyConnection,
    "SELECT data FROM records WHERE entity = 'organisation'",
  );
  // An unfinished first pull has not brought the user's own record.
  const {role = 'staff', teamIds = []} =
    (await selectValue(
      legacyConnection,
      "SELECT data FROM records WHERE entity = 'user' AND id = ?",
      [id],
    )) ?? {};
  const pullState = await selectValue(
    legacyConnection,
    "SELECT data FROM metadata WHERE key = 'pullState'",
  );
  return {
    name,
    legacyConnection,
    user: {id, orgId: organisation?.id ?? null, role, teamIds},
    pullState: pullState ?? {},
  };
};

const buildInsertion = (table, row) => [
  `INSERT INTO ${table} (${Object.keys(row).join()}) VALUES (${Object.keys(row).fill('?').join()})`,
  Object.values(row),
];

/** `isRegisterNewer` is true if the device's register is another user's, and so has what this user sent. */
const convertOutboxRow = (
  {is_escalated: isEscalated, ...row},
  {sequenceOffset, isRegisterNewer},
) => {
  const isSuperseded =
    isRegisterNewer && row.state === 'acknowledged' && !row.is_blocking;
  return {
    ...row,
    sequence: row.sequence + sequenceOffset,
    is_applied: isEscalated || isSuperseded ? 0 : row.is_applied,
  };
};

/** An open round counts the outbox entries after its `afterSequence`. */
const convertMetadataRow = (row, {sequenceOffset, lastLegacySequence}) => {
  const round = row.key === 'round' && JSON.parse(row.data);
  if (!round) {
    return row;
  }
  const afterSequence =
    Math.min(round.afterSequence, lastLegacySequence) + sequenceOffset;
  return {...row, data: JSON.stringify({...round, afterSequence})};
};

/** A path ends in `cache/<key>.<size>.jpg` or `documents/<key>.<extension>`. */
const convertCacheRow = row => {
  const [directory, fileName] = row.path.split('/').slice(-2);
  const [key, size] = fileName.split('.');
  return {...row, key, variant: directory === 'documents' ? 'document' : size};
};

const buildUserRowImport = async (connection, {legacyConnection, user}) => {
  const context = {
    sequenceOffset: await selectValue(
      connection,
      'SELECT coalesce(max(sequence), 0) AS data FROM device_outbox',
    ),
    lastLegacySequence: await selectValue(
      legacyConnection,
      'SELECT coalesce(max(sequence), 0) AS data FROM outbox',
    ),
    isRegisterNewer: await selectValue(
      connection,
      'SELECT count(*) AS data FROM scopes WHERE name = ?',
      [getRegisterScope(user.orgId)],
    ),
  };
  const userColumns = {user_id: user.id};
  const authorColumns = {...userColumns, org_id: user.orgId};
  const copyTable = async (table, addedColumns, convertRow = row => row) =>
    (await legacyConnection.selectRows(`SELECT * FROM ${table}`, [])).map(row =>
      buildInsertion(`device_${table}`, {
        ...convertRow(row, context),
        ...addedColumns,
      }),
    );
  return [
    ...(await copyTable('outbox', authorColumns, convertOutboxRow)),
    ...(await copyTable('uploads', authorColumns)),
    ...(await copyTable('drafts', userColumns)),
    ...(await copyTable('metadata', userColumns, convertMetadataRow)),
    ...(await copyTable(
      'media_cache',
      {scope: getWorkScope(user)},
      convertCacheRow,
    )),
  ];
};

const importLegacyDatabase = async (connection, legacyDatabase) => {
  const marker = {user_id: legacyDatabase.user.id, key: IMPORT_MARKER_KEY};
  const isImported = await selectValue(
    connection,
    'SELECT data FROM device_metadata WHERE user_id = ? AND key = ?',
    [marker.user_id, marker.key],
  );
  if (!isImported) {
    await applyMigrations(legacyDatabase.legacyConnection, LEGACY_MIGRATIONS);
    await connection.executeBatch([
      ...(await buildRecordImport(connection, legacyDatabase)),
      ...(await buildUserRowImport(connection, legacyDatabase)),
      buildInsertion('device_metadata', {...marker, data: 'true'}),
    ]);
  }
};

const getLastSyncedAt = ({pullState}) => pullState.lastSyncedAt ?? 0;

export const importLegacyDatabases = async (connection, databaseService) => {
  const legacyDatabases = [];
  for (const name of await databaseService.listDatabaseNames()) {
    if (name.startsWith(LEGACY_NAME_PREFIX)) {
      legacyDatabases.push(await openLegacyDatabase(databaseService, name));
    }
  }
  // The newest is imported first, and so supplies each scope that it shares with others.
  legacyDatabases.sort(
    (first, second) => getLastSyncedAt(second) - getLastSyncedAt(first),
  );
  for (const legacyDatabase of legacyDatabases) {
    await importLegacyDatabase(connection, legacyDatabase);
    await databaseService.deleteDatabase(legacyDatabase.name);
  }
};
