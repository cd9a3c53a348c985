import {rebuildMigratedAssets} from '@sync/assetRebuild';
import {openLocalDatabase} from '@sync/localDatabase';
import {listAppliedFailures} from '@sync/outboxStore';
import {getRecord} from '@sync/queries/records';
import {migrateSchema, MIGRATIONS} from '@sync/schema';
import {createFakePlatformServices} from '../fakes/platformServices';
import {buildIssueDraft, ISSUE_KEY} from './draftExamples';

const openMigratedConnection = async () => {
  const connection =
    await createFakePlatformServices().database.openConnection('test');
  await migrateSchema(connection);
  await connection.executeBatch([["INSERT INTO metadata VALUES ('key', '1')"]]);
  return connection;
};

test('a later migration runs on an existing database and keeps its rows', async () => {
  const connection = await openMigratedConnection();

  await migrateSchema(connection, [
    ...MIGRATIONS,
    ['ALTER TABLE metadata ADD added DEFAULT 2'],
  ]);

  expect(await connection.selectRows('SELECT * FROM metadata', [])).toEqual([
    {key: 'key', data: '1', added: 2},
  ]);
});

test('a migration that fails changes nothing', async () => {
  const connection = await openMigratedConnection();

  await expect(
    migrateSchema(connection, [
      ...MIGRATIONS,
      ['DELETE FROM metadata', 'INVALID'],
    ]),
  ).rejects.toThrow('syntax error');

  expect(await connection.selectRows('SELECT key FROM metadata', [])).toEqual([
    {key: 'key'},
  ]);
});

test('a database from a newer app is refused', async () => {
  await expect(
    migrateSchema(await openMigratedConnection(), []),
  ).rejects.toThrow('this app supports up to 0');
});

describe('a database of schema version 1', () => {
  const ASSET = {
    id: 'saw',
    status: 'available',
    lastCheck: {result: 'pass', templateName: 'Power tool check'},
  };
  let database;

  beforeAll(async () => {
    const databaseService = createFakePlatformServices().database;
    const connection = await databaseService.openConnection('user-sam');
    await migrateSchema(connection, MIGRATIONS.slice(0, 1));
    await connection.executeBatch([
      [
        "INSERT INTO records (entity, id, search_text, data, server_data) VALUES ('asset', 'saw', '', ?1, ?1)",
        [JSON.stringify(ASSET)],
      ],
      [
        `INSERT INTO outbox (id, kind, url, body, media_keys, overlays, is_blocking, created_at_ms)
         VALUES ('failure', 'inspection', '/inspections', '{}', '[]', '[]', 1, 0)`,
      ],
      [
        'INSERT INTO drafts VALUES (?, ?, 0)',
        [ISSUE_KEY, JSON.stringify(buildIssueDraft('critical'))],
      ],
    ]);
    database = await openLocalDatabase(databaseService, 'sam');
    await rebuildMigratedAssets(database);
  });

  test('still lists its unsent failure', async () => {
    expect(await listAppliedFailures(database)).toMatchObject([
      {id: 'failure', state: 'pending'},
    ]);
  });

  test('gains the block of its draft', async () => {
    expect((await getRecord(database, 'asset', 'saw')).status).toBe(
      'out_of_service',
    );
  });

  test('keeps no lastCheck that lacks conditionScore', async () => {
    expect((await getRecord(database, 'asset', 'saw')).lastCheck).toBeNull();
  });
});
