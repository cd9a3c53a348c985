import {openLocalDatabase} from '@sync/localDatabase';
import {listAppliedFailures} from '@sync/outboxStore';
import {migrateSchema, MIGRATIONS} from '@sync/schema';
import {createFakePlatformServices} from '../fakes/platformServices';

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

test('an unsent failure in a database of version 1 is still listed', async () => {
  const databaseService = createFakePlatformServices().database;
  const connection = await databaseService.openConnection('user-sam');
  await migrateSchema(connection, MIGRATIONS.slice(0, 1));
  await connection.executeBatch([
    [
      `INSERT INTO outbox (id, kind, url, body, media_keys, overlays, is_blocking, created_at_ms)
       VALUES ('failure', 'inspection', '/inspections', '{}', '[]', '[]', 1, 0)`,
    ],
  ]);

  const database = await openLocalDatabase(databaseService, 'sam');

  expect(await listAppliedFailures(database)).toMatchObject([
    {id: 'failure', state: 'pending'},
  ]);
});
