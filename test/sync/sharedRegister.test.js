import {buildOperationOverlay} from '@domain/overlays';
import {buildTransferEntry} from '@domain/transfers';
import {listRecords} from '@sync/queries/records';
import {ASSET} from '../session/support';
import {
  buildChange,
  buildLoanEntry,
  buildLoanReturnEntry,
  startSharedDevice,
} from './sharedDeviceSupport';
import {advanceTime, buildEntry, buildFailure, DAY_MS} from './support';

const RECORDED_AT = '2030-06-14T09:00:00Z';
const QUALIFICATION = buildChange('work:user:sam', 'qualification', {
  id: 'forklift',
});
const PASSED_INSPECTION = buildEntry('pass', {
  overlays: [
    buildOperationOverlay('saw', {
      type: 'setLastCheck',
      checkedAt: RECORDED_AT,
      lastCheck: {result: 'pass'},
    }),
  ],
});

let device;
let server;

beforeEach(async () => {
  device = await startSharedDevice();
  server = device.server;
});

test.each([
  ['inspection', PASSED_INSPECTION, {lastCheckAt: RECORDED_AT}],
  ['failure', buildFailure('failure'), {status: 'out_of_service'}],
  ['loan', buildLoanEntry('sam'), {status: 'on_loan'}],
  [
    'transfer',
    buildTransferEntry({
      assetIds: ['saw'],
      siteId: 'york',
      movedAt: RECORDED_AT,
    }),
    {siteId: 'york'},
  ],
])(
  "the asset shows another user's unsent %s",
  async (_kind, entry, expected) => {
    await device.submitOffline('priya', entry);

    expect(await device.getRecord('megan', 'asset', 'saw')).toMatchObject(
      expected,
    );
  },
);

test("the asset shows another user's unsent return", async () => {
  const loan = buildLoanEntry('sam');
  await device.submitOffline('priya', loan);

  await device.submitOffline('sam', buildLoanReturnEntry(loan.id));

  expect(await device.getRecord('megan', 'asset', 'saw')).toMatchObject({
    status: 'available',
  });
});

test("one user's pull updates the asset for every user", async () => {
  server.assets = [{...ASSET, status: 'out_of_service'}];

  await device.engines.priya.pullAllPages();

  expect(await device.getRecord('sam', 'asset', 'saw')).toMatchObject({
    status: 'out_of_service',
  });
});

test('a new user has the register before their first pull', async () => {
  await device.signInUser('tom');

  expect(await device.getRecord('tom', 'asset', 'saw')).toEqual(ASSET);
});

test.each([
  [
    {role: 'staff', teamIds: ['crew']},
    ['directory:aire-plant:staff', 'register:aire-plant', 'work:team:crew'],
  ],
  [
    {role: 'supervisor'},
    [
      'directory:aire-plant:supervisor',
      'register:aire-plant',
      'work:organisation:aire-plant',
    ],
  ],
  [{role: 'admin'}, ['register:aire-plant', 'work:organisation:aire-plant']],
])(
  'the first pull of a new user with %j resumes the stored scopes %j',
  async (profile, expectedCursors) => {
    server.profilesById.tom = profile;
    await device.signInUser('tom');

    await device.engines.tom.pullAllPages();

    const [{params}] = device.listRequests('/sync');
    expect(params.cursor.split(',').sort()).toEqual(expectedCursors);
  },
);

test('the device stores an asset once for all its users', async () => {
  const rows = await device.engines.sam.database.selectRows(
    "SELECT scope FROM device_records WHERE entity = 'asset'",
  );

  expect(rows).toEqual([{scope: 'register:aire-plant'}]);
});

test('an assignment that has moved from a user to their team is listed once', async () => {
  server.changes = [buildChange('work:user:sam', 'assignment', {id: 'weekly'})];
  await device.engines.sam.pullAllPages();
  const teamAssignment = {id: 'weekly', teamId: 'crew'};
  server.changes = [
    buildChange('work:team:crew', 'assignment', teamAssignment),
  ];

  await device.engines.megan.pullAllPages();

  expect(await listRecords(device.engines.sam.database, 'assignment')).toEqual([
    teamAssignment,
  ]);
});

describe('a user who is not active', () => {
  const getQualification = () =>
    device.getRecord('sam', 'qualification', QUALIFICATION.id);

  const pullAsAnotherUser = async dayCount => {
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    await device.engines.megan.pullAllPages();
    await advanceTime();
  };

  beforeEach(async () => {
    server.changes = [QUALIFICATION];
    await device.engines.sam.pullAllPages();
  });

  test('loses a voided qualification within a minute', async () => {
    server.changes = [{...QUALIFICATION, record: null}];

    await advanceTime(60000);

    expect(await getQualification()).toBeNull();
  });

  test('loses a voided qualification on reconnection', async () => {
    server.changes = [{...QUALIFICATION, record: null}];

    device.platformServices.network.emitConnectivity(true);
    await advanceTime();

    expect(await getQualification()).toBeNull();
  });

  test('has no socket', () => {
    expect(
      device.platformServices.network.createWebSocket,
    ).not.toHaveBeenCalled();
  });

  test("keeps the lastSyncedAt of their own pull after another user's", async () => {
    const {lastSyncedAt} = device.engines.sam.getStatus();

    await pullAsAnotherUser(1);
    device.launchApp();
    await device.signInUser('sam');

    expect(device.engines.sam.getStatus().lastSyncedAt).toBe(lastSyncedAt);
  });

  test.each([
    [6, QUALIFICATION.record],
    [8, null],
  ])(
    'and whose scopes are %i days older than the register has the qualification %j',
    async (dayCount, expected) => {
      await pullAsAnotherUser(dayCount);

      expect(await getQualification()).toEqual(expected);
    },
  );

  test('has no lastSyncedAt once their scopes have expired', async () => {
    await pullAsAnotherUser(8);

    expect(device.engines.sam.getStatus().lastSyncedAt).toBeNull();
  });
});

describe('with 12 enrolled users', () => {
  const countPullingUsers = () =>
    new Set(device.listRequests('/sync').map(({token}) => token)).size;

  beforeEach(async () => {
    for (let index = 0; index < 9; index++) {
      await device.signInUser(`user${index}`);
    }
  });

  test.each([
    [1, 10],
    [2, 12],
  ])('%i minutes pull %i of them', async (minuteCount, expectedCount) => {
    await advanceTime(minuteCount * 60000);

    expect(countPullingUsers()).toBe(expectedCount);
  });

  test('two connections that each last six requests pull all of them', async () => {
    server.alterResponse = response => {
      server.isOnline = device.listRequests('/sync').length % 6 !== 0;
      return response;
    };

    for (let index = 0; index < 2; index++) {
      await advanceTime(1000);
      server.isOnline = true;
      await device.synchroniseDevice();
    }

    expect(countPullingUsers()).toBe(12);
  });

  test("one user's ended session does not stop the pulls of the others", async () => {
    server.endSessions('priya');

    await device.synchroniseDevice();

    expect(countPullingUsers()).toBe(11);
  });
});
