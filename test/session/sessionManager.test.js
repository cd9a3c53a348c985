import {waitFor} from '@testing-library/react-native';
import {buildBlockOverlay} from '@sync/overlays';
import {getRecord} from '@sync/queries/records';
import {ASSET, createEnvironment} from './support';

let environment;
let app;

beforeEach(async () => {
  environment = createEnvironment();
  app = await environment.launchApp({sensorStatus: 'unavailable'});
  await app.signInUser('sam');
});

afterEach(() => environment.stopApp());

const getSyncEngine = () => app.sessionManager.getActiveAccount().syncEngine;

const listWriteRequests = () =>
  environment.server.requests.filter(({url}) =>
    ['/issues', '/auth/logout'].includes(url),
  );

const storeUnsentFailure = async () => {
  environment.server.acceptsRecords = false;
  const {responses} = await getSyncEngine().outbox.submitEntries([
    {
      id: 'issue-1',
      kind: 'issue',
      assetId: ASSET.id,
      url: '/issues',
      body: {},
      overlays: [buildBlockOverlay(ASSET.id, {reason: 'Guard sticks open'})],
    },
  ]);
  await responses;
};

const getAssetStatus = async () => {
  await getSyncEngine().pullChanges();
  return (await getRecord(getSyncEngine().database, 'asset', ASSET.id)).status;
};

test('the session is restored offline', async () => {
  environment.server.isOnline = false;

  app = await environment.launchApp();

  expect(app.getSession().user.id).toBe('sam');
});

test('the store holds no token or password', () => {
  expect(JSON.stringify(app.store.getState())).not.toMatch(
    /access-sam|refresh-sam|correct-horse/,
  );
});

test('sign-out revokes the refresh token', async () => {
  await app.sessionManager.endSession();

  expect(listWriteRequests()).toEqual([
    {url: '/auth/logout', token: 'refresh-sam'},
  ]);
});

test('sign-out erases the tokens, address and password hash', async () => {
  await app.sessionManager.endSession();

  expect([...environment.device.keychain.values()].join()).not.toMatch(
    /refresh-sam|sam@example|digest/,
  );
});

test('unsent work is sent as its author after sign-out, before the token is revoked', async () => {
  await storeUnsentFailure();
  await app.sessionManager.endSession();
  await app.signInUser('priya');

  environment.server.acceptsRecords = true;
  app.platformServices.network.emitConnectivity(true);

  await waitFor(
    () =>
      expect(listWriteRequests()).toEqual([
        {url: '/issues', token: 'access-sam'},
        {url: '/auth/logout', token: 'refresh-sam'},
      ]),
    {timeout: 30000},
  );
});

test('an unsent failure shows the asset out of service to the next user', async () => {
  await storeUnsentFailure();
  await app.sessionManager.endSession();

  await app.signInUser('priya');

  expect(await getAssetStatus()).toBe('out_of_service');
});

test('an unsent failure also reaches the next user after a sign-out from the lock screen', async () => {
  await storeUnsentFailure();
  await app.sessionManager.saveLockSetting('on');
  app = await environment.launchApp();
  await app.sessionManager.endSession();

  await app.signInUser('priya');

  expect(await getAssetStatus()).toBe('out_of_service');
});
