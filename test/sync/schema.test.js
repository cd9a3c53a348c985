import {openLocalDatabase} from '@sync/localDatabase';
import {applyMigrations} from '@sync/migrations/applyMigrations';
import {MIGRATIONS} from '@sync/schema';
import {createFakePlatformServices} from '../fakes/platformServices';

let databaseService;
let connection;

beforeEach(async () => {
  databaseService = createFakePlatformServices().database;
  connection = await databaseService.openConnection('device');
  await applyMigrations(connection, MIGRATIONS);
  await connection.executeBatch([
    ["INSERT INTO device_metadata VALUES ('sam', 'key', '1')"],
  ]);
});

test('a later migration runs on an existing database and keeps its rows', async () => {
  await applyMigrations(connection, [
    ...MIGRATIONS,
    ['ALTER TABLE device_metadata ADD added DEFAULT 2'],
  ]);

  expect(
    await connection.selectRows('SELECT key, added FROM device_metadata', []),
  ).toEqual([{key: 'key', added: 2}]);
});

test('a migration that fails changes nothing', async () => {
  await expect(
    applyMigrations(connection, [
      ...MIGRATIONS,
      ['DELETE FROM device_metadata', 'INVALID'],
    ]),
  ).rejects.toThrow('syntax error');

  expect(
    await connection.selectRows('SELECT key FROM device_metadata', []),
  ).toEqual([{key: 'key'}]);
});

test('a database from a newer app is refused', async () => {
  await applyMigrations(connection, [...MIGRATIONS, []]);

  await expect(openLocalDatabase(databaseService)).rejects.toThrow(
    `this app supports up to ${MIGRATIONS.length}`,
  );
});

test('a query that does not belong to a user cannot read records', async () => {
  const database = await openLocalDatabase(databaseService);

  await expect(database.selectRows('SELECT * FROM records')).rejects.toThrow(
    'no such table: records',
  );
});
