import {buildBorrowerEntry} from '@domain/borrowers';
import {buildTransferEntry} from '@domain/transfers';
import {listForeignFailures} from '@sync/queries/outbox';
import {throwHttpError} from '../session/support';
import {
  buildChange,
  buildLoanEntry,
  buildLoanReturnEntry,
  startSharedDevice,
  SUPERVISOR_SCOPE,
} from './sharedDeviceSupport';
import {advanceTime, buildEntry, buildFailure, DAY_MS} from './support';

let device;
let engines;
let server;

beforeEach(async () => {
  device = await startSharedDevice();
  ({engines, server} = device);
});

const listSentRecords = () =>
  server.requests
    .filter(({body}) => body.clientId)
    .map(({url, token}) => `${url} ${token}`);

const getAssetStatus = async () =>
  (await device.getRecord('megan', 'asset', 'saw')).status;

const restoreServer = () => {
  server.alterResponse = response => ({
    ...response,
    data: {...response.data, epoch: 'epoch-2', fullPullRowCount: 1},
  });
};

describe('the records of two users for one asset', () => {
  const ALL_RECORDS = [
    '/first access-priya',
    '/second access-sam',
    '/third access-priya',
  ];

  beforeEach(async () => {
    await device.submitOffline('priya', buildEntry('first'));
    await device.submitOffline('sam', buildEntry('second'));
    await device.submitOffline('priya', buildEntry('third'));
  });

  test('are sent in order, each as its author', async () => {
    await device.synchroniseDevice();

    expect(listSentRecords()).toEqual(ALL_RECORDS);
  });

  test('keep their order while accounts open after a launch', async () => {
    device.launchApp();

    await device.signInUser('priya');
    await device.signInUser('sam');

    expect(listSentRecords()).toEqual(ALL_RECORDS);
  });

  test('do not wait for an author whose session has ended', async () => {
    server.endSessions('priya');

    await device.synchroniseDevice();

    expect(listSentRecords()).toEqual(['/second access-sam']);
  });

  test('are all replayed when one user finds the server restored', async () => {
    await device.synchroniseDevice();
    server.requests = [];
    restoreServer();

    await engines.megan.pullAllPages();
    await advanceTime();

    expect(listSentRecords()).toEqual(ALL_RECORDS);
  });

  test('give a send error only to their authors', async () => {
    server.acceptsRecords = false;

    await device.synchroniseDevice();

    expect(
      Object.values(engines).map(engine => engine.getStatus().sendErrorCode),
    ).toEqual(['service_unavailable', 'service_unavailable', null]);
  });
});

test('a photo is uploaded as its author', async () => {
  const key = await engines.sam.media.storePhoto('file:///a.jpg', 'evidence');
  await device.submitOffline('sam', buildEntry('report', {mediaKeys: [key]}));

  await engines.megan.outbox.sendPendingItems();

  expect(device.listRequests('/media')).toMatchObject([{token: 'access-sam'}]);
});

test('the number of unsent failures follows the outboxes of all users', async () => {
  const counts = [];
  device.getDeviceSync().subscribeToUnsentFailures(count => counts.push(count));

  await device.submitOffline('sam', buildFailure('failure'));
  await device.synchroniseDevice();

  expect(counts).toEqual([0, 1, 0]);
});

describe("a colleague's unsent failure", () => {
  beforeEach(() => device.submitOffline('sam', buildFailure('failure')));

  test.each([
    ['megan', ['failure']],
    ['sam', []],
    ['contractor', []],
  ])('is listed for %s as %j', async (userId, expectedIds) => {
    server.acceptsRecords = false;
    server.profilesById.contractor = {orgId: 'wharfe-hire'};
    await device.signInUser('contractor');

    const failures = await listForeignFailures(engines[userId].database);

    expect(failures.map(({id}) => id)).toEqual(expectedIds);
  });

  test('gives its send error to every user', async () => {
    server.acceptsRecords = false;

    await device.synchroniseDevice();

    expect(engines.megan.getStatus().sendErrorCode).toBe('service_unavailable');
  });

  test('is reported by a locked device in the run that finds its session ended', async () => {
    server.endSessions('sam');

    await device.synchroniseDevice();

    expect(listSentRecords()).toEqual(['/issues access-priya']);
  });

  test('is not passed between users whose sessions have all ended', async () => {
    Object.keys(engines).forEach(userId => server.endSessions(userId));

    await device.synchroniseDevice();

    expect(await listForeignFailures(engines.megan.database)).toMatchObject([
      {id: 'failure'},
    ]);
  });
});

describe("a failure whose loan waits for another user's outside borrower", () => {
  beforeEach(async () => {
    const borrower = buildBorrowerEntry({name: 'Dan Price'});
    const loan = buildLoanEntry(borrower.id);
    await device.submitOffline('priya', borrower);
    await device.submitOffline('megan', loan);
    await device.submitOffline(
      'sam',
      buildFailure('return', {dependencyId: loan.id}),
    );
  });

  test("is reported if that user's session has ended", async () => {
    server.endSessions('priya');

    await device.synchroniseDevice();

    expect(listSentRecords()).toEqual(['/issues access-sam']);
  });

  test('is reported if the server refuses that borrower', async () => {
    server.alterResponse = response =>
      response.config.url === '/borrowers'
        ? throwHttpError(403, 'forbidden')
        : response;

    await device.synchroniseDevice();

    expect(listSentRecords()).toContain('/issues access-sam');
  });
});

test("another organisation's pull does not lift the block of a sent failure", async () => {
  server.profilesById.contractor = {orgId: 'wharfe-hire'};
  server.assets = [];
  await device.submitOffline('sam', buildFailure('failure'));
  await device.signInUser('contractor');

  await engines.contractor.pullAllPages();

  expect(await getAssetStatus()).toBe('out_of_service');
});

describe('a loan that only its lender has pulled back', () => {
  let loan;

  beforeEach(async () => {
    loan = buildLoanEntry('sam');
    await device.submitOffline('priya', loan);
    await engines.priya.outbox.sendPendingItems();
    server.changes = [buildChange(SUPERVISOR_SCOPE, 'loan', {id: loan.id})];
    await engines.priya.pullAllPages();
  });

  const getBorrowerCopy = () => device.getRecord('sam', 'loan', loan.id);

  test('stays with its borrower', async () => {
    expect(await getBorrowerCopy()).toMatchObject({
      status: 'active',
      isUnsent: false,
    });
  });

  test('can be returned by its borrower', async () => {
    await device.submitOffline('sam', buildLoanReturnEntry(loan.id));

    expect(await getBorrowerCopy()).toMatchObject({status: 'returned'});
  });

  test("follows the server after the borrower's own pull", async () => {
    await engines.sam.pullAllPages();

    expect(await getBorrowerCopy()).toBeNull();
  });
});

describe("an unsent loan whose author's session has ended", () => {
  let loan;

  beforeEach(async () => {
    loan = buildLoanEntry('sam');
    await device.submitOffline('priya', loan);
    server.endSessions('priya');
    await device.synchroniseDevice();
  });

  test('still shows on the asset', async () => {
    expect(await getAssetStatus()).toBe('on_loan');
  });

  test('stops showing 7 days after it was due', async () => {
    server.timeMs = Date.parse(loan.body.dueAt) + 7 * DAY_MS;

    await device.synchroniseDevice();

    expect(await getAssetStatus()).toBe('available');
  });

  test('is ended by a return on the device', async () => {
    await device.submitOffline('sam', buildLoanReturnEntry(loan.id));

    expect(await getAssetStatus()).toBe('available');
  });

  test('has no return that hides a later loan', async () => {
    await device.submitOffline('sam', buildLoanReturnEntry(loan.id));
    server.assets = [
      {id: 'saw', status: 'on_loan', loanDueAt: loan.body.dueAt},
    ];

    await device.synchroniseDevice();

    expect(await getAssetStatus()).toBe('on_loan');
  });

  describe('and that a pull has shown to be on the server', () => {
    beforeEach(async () => {
      server.changes = [buildChange('work:user:sam', 'loan', {id: loan.id})];
      await device.synchroniseDevice();
    });

    const sendReturn = async () => {
      await engines.sam.outbox.submitEntries([buildLoanReturnEntry(loan.id)]);
      await advanceTime();
    };

    test('does not delay its return', async () => {
      await sendReturn();

      expect(listSentRecords()).toEqual([
        `/loans/${loan.id}/return access-sam`,
      ]);
    });

    test('delays its return if the server has been restored since', async () => {
      restoreServer();
      await engines.megan.pullAllPages();

      await sendReturn();

      expect(listSentRecords()).toEqual([]);
    });
  });

  test('does not delay the report of a failure that depends on it', async () => {
    const failure = buildFailure('return', {dependencyId: loan.id});
    await device.submitOffline('sam', failure);

    await engines.sam.outbox.sendPendingItems();

    expect(listSentRecords()).toEqual(['/issues access-sam']);
  });
});

describe("an unsent return whose author's session has ended", () => {
  beforeEach(async () => {
    server.assets = [
      {id: 'saw', status: 'on_loan', loanDueAt: '2099-01-01T17:00:00Z'},
    ];
    await device.submitOffline('priya', buildLoanReturnEntry('loan'));
    server.endSessions('priya');
    await device.synchroniseDevice();
  });

  test('leaves the loan open for another user to return', async () => {
    expect(await getAssetStatus()).toBe('on_loan');
  });

  test('applies again when its author has signed in', async () => {
    Object.assign(server, {revokedTokens: [], acceptsRecords: false});

    await device.signInUser('priya');
    await device.synchroniseDevice();

    expect(await getAssetStatus()).toBe('available');
  });
});

test.each([
  [6, 'york'],
  [8, undefined],
])(
  '%i days after the unsent transfer of an ended session, the siteId is %s',
  async (dayCount, expectedSiteId) => {
    await device.submitOffline(
      'priya',
      buildTransferEntry({assetIds: ['saw'], siteId: 'york'}),
    );
    server.endSessions('priya');
    server.timeMs = Date.now() + dayCount * DAY_MS;

    await device.synchroniseDevice();

    const {siteId} = await device.getRecord('megan', 'asset', 'saw');
    expect(siteId).toBe(expectedSiteId);
  },
);
