import {
  buildChange,
  buildLoanEntry,
  buildLoanReturnEntry,
  startSharedDevice,
  SUPERVISOR_SCOPE,
} from './sharedDeviceSupport';
import {advanceTime, buildEntry, buildFailure} from './support';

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
    server.alterResponse = response => ({
      ...response,
      data: {...response.data, epoch: 'epoch-2', fullPullRowCount: 1},
    });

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

  test("stops hiding the server's state of the asset", async () => {
    expect(await getAssetStatus()).toBe('available');
  });

  test('applies again when its author has signed in', async () => {
    Object.assign(server, {revokedTokens: [], acceptsRecords: false});

    await device.signInUser('priya');
    await device.synchroniseDevice();

    expect(await getAssetStatus()).toBe('on_loan');
  });

  test('does not delay the report of a failure that depends on it', async () => {
    const failure = buildFailure('return', {dependencyId: loan.id});
    await device.submitOffline('sam', failure);

    await engines.sam.outbox.sendPendingItems();

    expect(listSentRecords()).toEqual(['/issues access-sam']);
  });
});
