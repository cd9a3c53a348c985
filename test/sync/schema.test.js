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

/** Stores `asset` and runs `statements` under schema version 1, then opens the database as the app does. */
const upgradeFirstVersion = async (asset, statements) => {
  const databaseService = createFakePlatformServices().database;
  const connection = await databaseService.openConnection('user-sam');
  await migrateSchema(connection, MIGRATIONS.slice(0, 1));
  await connection.executeBatch([
    [
      "INSERT INTO records (entity, id, search_text, data, server_data) VALUES ('asset', ?1, '', ?2, ?2)",
      [asset.id, JSON.stringify(asset)],
    ],
    ...statements,
  ]);
  const database = await openLocalDatabase(databaseService, 'sam');
  await rebuildMigratedAssets(database);
  return database;
};

test.each([
  ['pass', '2030-06-10T08:00:00Z'],
  ['na', null],
])(
  'a sent inspection with the answer %s is upgraded to lastPassedAt %s',
  async (value, expectedLastPassedAt) => {
    const asset = {
      id: 'saw',
      status: 'available',
      intervalDays: 7,
      lastCheck: {inspectionId: 'sent', result: 'pass'},
      lastCheckAt: '2030-06-10T08:00:00Z',
      nextDueAt: '2030-06-17T08:00:00Z',
    };

    const database = await upgradeFirstVersion(asset, [
      [
        `INSERT INTO outbox (id, kind, url, body, media_keys, overlays, is_blocking, is_applied, state, created_at_ms)
         VALUES ('sent', 'inspection', '/inspections', ?, '[]', '[]', 0, 0, 'acknowledged', 0)`,
        [JSON.stringify({answers: [{value}]})],
      ],
    ]);

    const {schedules} = await getRecord(database, 'asset', 'saw');
    expect(schedules[0].lastPassedAt).toBe(expectedLastPassedAt);
  },
);

describe('a database of schema version 1', () => {
  const ASSET = {
    id: 'saw',
    status: 'available',
    lastCheck: {result: 'pass', templateName: 'Power tool check'},
  };
  let database;

  beforeAll(async () => {
    database = await upgradeFirstVersion(ASSET, [
      [
        `INSERT INTO outbox (id, kind, url, body, media_keys, overlays, is_blocking, created_at_ms)
         VALUES ('failure', 'inspection', '/inspections', '{}', '[]', '[]', 1, 0)`,
      ],
      [
        'INSERT INTO drafts VALUES (?, ?, 0)',
        [ISSUE_KEY, JSON.stringify(buildIssueDraft('critical'))],
      ],
    ]);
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
