import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {getRecord} from '@sync/queries/records';
import {ASSET, createEnvironment} from '../session/support';
import {buildFailure} from './support';

jest.mock('@session/passwordHash');

let environment;
let server;
let app;

const getSyncEngine = () => app.sessionManager.getActiveAccount().syncEngine;

const getAssetStatus = async () =>
  (await getRecord(getSyncEngine().database, 'asset', ASSET.id)).status;

const listStoredIssues = () =>
  server.requests.filter(({url}) => url === '/issues');

/** The fake server and storage use no timer, so the app is idle after one turn of the event loop. */
const synchroniseAccounts = async () => {
  app.platformServices.network.emitForeground();
  await yieldToEventLoop();
};

const switchUser = async userId => {
  await app.sessionManager.endSession();
  await app.signInUser(userId);
  await synchroniseAccounts();
};

const deactivateAuthor = async () => {
  server.revokedTokens = ['access-sam', 'refresh-sam'];
  server.acceptsRecords = true;
  await synchroniseAccounts();
};

beforeEach(async () => {
  environment = createEnvironment();
  server = environment.server;
  app = await environment.launchApp();
  await switchUser('sam');
  server.acceptsRecords = false;
  const {responses} = await getSyncEngine().outbox.submitEntries([
    buildFailure('failure', {url: '/issues'}),
  ]);
  await responses;
});

afterEach(() => environment.stopApp());

test("the next user reports a deactivated author's failure as a critical issue", async () => {
  await deactivateAuthor();

  await switchUser('priya');

  expect(listStoredIssues()).toMatchObject([
    {
      token: 'access-priya',
      body: {
        assetId: 'saw',
        severity: 'critical',
        description:
          'Guard sticks open\nFound by an earlier user of this device, who could not send it. Reported automatically.',
      },
    },
  ]);
});

test('the signed-in user reports the failure when its signed-out author is deactivated', async () => {
  await switchUser('priya');

  await deactivateAuthor();

  expect(listStoredIssues()).toMatchObject([{token: 'access-priya'}]);
});

test('a later user does not report the failure again', async () => {
  await deactivateAuthor();
  await switchUser('priya');
  app = await environment.launchApp();

  await switchUser('megan');

  expect(listStoredIssues()).toHaveLength(1);
});

test('the asset is out of service for a later user while the issue is unsent', async () => {
  await deactivateAuthor();
  server.acceptsRecords = false;
  await switchUser('priya');

  await switchUser('megan');

  expect(await getAssetStatus()).toBe('out_of_service');
});

test("the server's status applies once it has the issue, so that resolving it ends the block", async () => {
  await deactivateAuthor();

  await switchUser('priya');

  expect(await getAssetStatus()).toBe(ASSET.status);
});

test('a user of another organisation leaves the report to the next user', async () => {
  await deactivateAuthor();
  server.assets = [];
  server.profilesById.contractor = {orgId: 'wharfe-hire'};
  await switchUser('contractor');
  server.assets = [ASSET];

  await switchUser('priya');

  expect(listStoredIssues()).toMatchObject([{token: 'access-priya'}]);
});

test('a reactivated author still sends the original record', async () => {
  await deactivateAuthor();
  await switchUser('priya');
  server.revokedTokens = [];

  await switchUser('sam');

  expect(listStoredIssues().at(-1)).toMatchObject({
    token: 'access-sam',
    body: {clientId: 'failure'},
  });
});
