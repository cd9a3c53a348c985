import {buildPatchOverlay} from '@domain/overlays';
import {openLocalDatabase} from '@sync/localDatabase';
import {createMediaCache} from '@sync/mediaCache';
import {applyMigrations} from '@sync/migrations/applyMigrations';
import {LEGACY_MIGRATIONS} from '@sync/migrations/legacySchema';
import {listUnsentEntries} from '@sync/outboxStore';
import {getRecord, listRecords} from '@sync/queries/records';
import {getRound} from '@sync/rounds';
import {MIGRATIONS} from '@sync/schema';
import {getLastSyncedAt} from '@sync/scopeStates';
import {openUserDatabase} from '../fakes/database';
import {
  createFakeDevice,
  createFakePlatformServices,
} from '../fakes/platformServices';
import {buildIssueDraft, ISSUE_KEY} from '../sync/draftExamples';

const SAM = {id: 'sam', orgId: 'aire-plant', role: 'staff', teamIds: ['crew']};
const MEGAN = {...SAM, id: 'megan'};
const PRIYA = {...SAM, id: 'priya', role: 'supervisor'};
const CONTRACTOR = {
  ...SAM,
  id: 'contractor',
  orgId: 'wharfe-hire',
  teamIds: [],
};
const SAW = {id: 'saw', status: 'available'};

let device;

beforeEach(() => {
  device = createFakeDevice();
});

const buildRecordRow = (entity, record) => [
  "INSERT INTO records (entity, id, search_text, data, server_data) VALUES (?1, ?2, '', ?3, ?3)",
  [entity, record.id, JSON.stringify(record)],
];

const buildMetadataRow = (key, value) => [
  'INSERT INTO metadata VALUES (?, ?)',
  [key, JSON.stringify(value)],
];

const buildPullStateRow = lastSyncedAt =>
  buildMetadataRow('pullState', {lastSyncedAt});

const buildOutboxRow = (id, {body = {}, overlays = [], state = 'pending'}) => [
  `INSERT INTO outbox (id, kind, asset_id, url, body, media_keys, overlays, is_blocking, state, created_at_ms)
   VALUES (?, 'inspection', 'saw', '/inspections', ?, '[]', ?, 0, ?, 0)`,
  [id, JSON.stringify(body), JSON.stringify(overlays), state],
];

const BLOCKING_DRAFT_ROW = [
  'INSERT INTO drafts VALUES (?, ?, 0)',
  [ISSUE_KEY, JSON.stringify(buildIssueDraft('critical'))],
];

/** Stores the database of `user` with the schema of version 1.0.0. */
const storeLegacyDatabase = async (user, statements) => {
  const connection = await createFakePlatformServices(
    device,
  ).database.openConnection(`user-${user.id}`);
  await applyMigrations(connection, LEGACY_MIGRATIONS.slice(0, 1));
  await connection.executeBatch([
    buildRecordRow('organisation', {id: user.orgId}),
    buildRecordRow('user', {...user, email: `${user.id}@example.com`}),
    ...statements,
  ]);
};

const getUpgradedRecord = async (user, entity, id) =>
  getRecord(await openUserDatabase(user, device), entity, id);

test.each([
  ['pass', '2030-06-10T08:00:00Z'],
  ['na', null],
])(
  'a sent inspection with the answer %s is upgraded to lastPassedAt %s',
  async (value, expectedLastPassedAt) => {
    await storeLegacyDatabase(SAM, [
      buildRecordRow('asset', {
        ...SAW,
        intervalDays: 7,
        lastCheck: {inspectionId: 'sent', result: 'pass'},
        lastCheckAt: '2030-06-10T08:00:00Z',
        nextDueAt: '2030-06-17T08:00:00Z',
      }),
      buildOutboxRow('sent', {
        body: {answers: [{value}]},
        state: 'acknowledged',
      }),
    ]);

    const {schedules} = await getUpgradedRecord(SAM, 'asset', 'saw');

    expect(schedules[0].lastPassedAt).toBe(expectedLastPassedAt);
  },
);

test.each([
  ['asset', {...SAW, lastCheck: {result: 'pass'}}, {lastCheck: null}],
  [
    'loanRequest',
    {id: 'request', requestedAt: '2027-01-08T09:00:00Z'},
    {startAt: '2027-01-08T09:00:00Z'},
  ],
  ['user', {id: 'tom'}, {canSignIn: true}],
])('the %s %j is upgraded with %j', async (entity, record, expected) => {
  await storeLegacyDatabase(SAM, [buildRecordRow(entity, record)]);

  expect(await getUpgradedRecord(SAM, entity, record.id)).toMatchObject(
    expected,
  );
});

test('a draft gains its block, for every user', async () => {
  await storeLegacyDatabase(SAM, [
    buildRecordRow('asset', SAW),
    BLOCKING_DRAFT_ROW,
  ]);

  expect(await getUpgradedRecord(PRIYA, 'asset', 'saw')).toMatchObject({
    status: 'out_of_service',
  });
});

test('a database without tables does not stop the upgrade', async () => {
  await storeLegacyDatabase(SAM, [buildRecordRow('asset', SAW)]);
  device.disk.set('user-megan', new Uint8Array());

  expect(await getUpgradedRecord(SAM, 'asset', 'saw')).toMatchObject(SAW);
});

describe('with an older and a newer database', () => {
  beforeEach(async () => {
    await storeLegacyDatabase(SAM, [
      buildRecordRow('asset', SAW),
      buildPullStateRow(1000),
      buildOutboxRow('before-round', {
        overlays: [buildPatchOverlay('asset', 'saw', {siteId: 'york'})],
        state: 'acknowledged',
      }),
      buildMetadataRow('round', {scope: {siteId: 'leeds'}, afterSequence: 1}),
      buildOutboxRow('in-round', {}),
    ]);
    await storeLegacyDatabase(PRIYA, [
      buildRecordRow('asset', {
        id: 'saw',
        status: 'out_of_service',
        siteId: 'leeds',
      }),
      buildRecordRow('loan', {id: 'loan', borrowerUserId: 'megan'}),
      buildPullStateRow(2000),
      buildOutboxRow('of-priya', {}),
    ]);
  });

  test('both users have the newer register', async () => {
    expect(await getUpgradedRecord(SAM, 'asset', 'saw')).toMatchObject({
      status: 'out_of_service',
    });
  });

  test('a record that the older had sent does not mask the newer register', async () => {
    expect(await getUpgradedRecord(SAM, 'asset', 'saw')).toMatchObject({
      siteId: 'leeds',
    });
  });

  test('the user of the older keeps its lastSyncedAt', async () => {
    expect(await getLastSyncedAt(await openUserDatabase(SAM, device))).toBe(
      1000,
    );
  });

  test("Staff do not gain a Supervisor's records", async () => {
    expect(await getUpgradedRecord(SAM, 'loan', 'loan')).toBeNull();
  });

  test.each([
    [SAM, 'in-round'],
    [PRIYA, 'of-priya'],
  ])('the user %j keeps the unsent entry %s', async (user, expectedId) => {
    const database = await openUserDatabase(user, device);

    expect(await listUnsentEntries(database)).toMatchObject([{id: expectedId}]);
  });

  test('an open round keeps its progress', async () => {
    const round = await getRound(await openUserDatabase(SAM, device), {});

    expect(round.inspections).toMatchObject([{id: 'in-round'}]);
  });

  test('both are deleted', async () => {
    await openUserDatabase(SAM, device);

    expect([...device.disk.keys()]).toEqual(['device']);
  });

  describe('and an interrupted upgrade', () => {
    // Each legacy database is also imported and deleted, and the last write rebuilds the records.
    const WRITE_COUNT =
      MIGRATIONS.length + 2 * (LEGACY_MIGRATIONS.slice(1).length + 2) + 1;

    /** Fails every write after the first `writeCount`, as a full disk or a killed process does. */
    const upgradePartially = writeCount => {
      const {database} = createFakePlatformServices(device);
      let remainingCount = writeCount;
      const limitWrite = write => async argument => {
        if (remainingCount-- <= 0) {
          throw new Error('database or disk is full');
        }
        return write(argument);
      };
      return openLocalDatabase({
        ...database,
        deleteDatabase: limitWrite(database.deleteDatabase),
        async openConnection(name) {
          const {selectRows, executeBatch} =
            await database.openConnection(name);
          return {selectRows, executeBatch: limitWrite(executeBatch)};
        },
      });
    };

    const listUpgradedRows = async storage => {
      const database = await openUserDatabase(SAM, storage);
      return Promise.all(
        ['device_records', 'device_outbox', 'device_metadata'].map(table =>
          database.selectRows(`SELECT * FROM ${table}`),
        ),
      );
    };

    test.each([...Array(WRITE_COUNT).keys()])(
      'the next launch completes one that stopped after %i writes',
      async writeCount => {
        const expectedRows = await listUpgradedRows({
          ...device,
          disk: new Map(device.disk),
        });

        await expect(upgradePartially(writeCount)).rejects.toThrow('is full');

        expect(await listUpgradedRows(device)).toEqual(expectedRows);
      },
    );
  });
});

test.each([
  [SAM, ['saw']],
  [CONTRACTOR, ['hoist']],
])(
  'of two organisations, the user %j has the assets %j',
  async (user, expectedIds) => {
    await storeLegacyDatabase(SAM, [buildRecordRow('asset', SAW)]);
    await storeLegacyDatabase(CONTRACTOR, [
      buildRecordRow('asset', {id: 'hoist'}),
    ]);

    const database = await openUserDatabase(user, device);

    const assets = await listRecords(database, 'asset');
    expect(assets.map(({id}) => id)).toEqual(expectedIds);
  },
);

test("a team member gains the team's assignments but not those of a colleague", async () => {
  await storeLegacyDatabase(SAM, [
    buildRecordRow('assignment', {id: 'of-crew', teamId: 'crew'}),
    buildRecordRow('assignment', {id: 'of-sam', assigneeUserId: 'sam'}),
  ]);

  const database = await openUserDatabase(MEGAN, device);

  expect(await listRecords(database, 'assignment')).toMatchObject([
    {id: 'of-crew'},
  ]);
});

test("Staff do not gain a colleague's email address", async () => {
  await storeLegacyDatabase(SAM, []);

  expect((await getUpgradedRecord(MEGAN, 'user', 'sam')).email).toBeNull();
});

test('a cached photo stays cached for its user', async () => {
  const path = 'users/sam/cache/photo.thumbnail.jpg';
  device.disk.set(path, 'content');
  await storeLegacyDatabase(SAM, [
    ['INSERT INTO media_cache VALUES (?, 7, 1)', [path]],
  ]);

  const cache = createMediaCache({
    database: await openUserDatabase(SAM, device),
    files: createFakePlatformServices(device).files,
  });

  expect(await cache.findCachedFile('photo', 'thumbnail')).toMatchObject({
    path,
  });
});
