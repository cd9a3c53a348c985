import {waitFor} from '@testing-library/react-native';
import {buildBlockOverlay} from '@domain/overlays';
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

  expect(listWriteRequests()).toMatchObject([
    {url: '/auth/logout', token: 'refresh-sam'},
  ]);
});

test('sign-out erases the tokens, address and password hash', async () => {
  await app.sessionManager.endSession();

  expect([...environment.device.keychain.values()].join()).not.toMatch(
    /refresh-sam|sam@example|digest/,
  );
});

test('a sign-out survives a relaunch', async () => {
  await app.sessionManager.endSession();

  app = await environment.launchApp();

  expect(app.getSession().user).toBeNull();
});

test('a sign-out that the keychain cannot store is refused, and the user stays signed in', async () => {
  environment.device.isKeychainReadOnly = true;

  await expect(app.sessionManager.endSession()).rejects.toMatchObject({
    code: 'sign_out_failed',
  });

  expect(app.getSession().user.id).toBe('sam');
});

test('a refused sign-out does not revoke the refresh token', async () => {
  environment.device.isKeychainReadOnly = true;
  await expect(app.sessionManager.endSession()).rejects.toThrow();

  await getSyncEngine().pullChanges();

  expect(listWriteRequests()).toEqual([]);
});

test('a sign-in whose tokens cannot be stored is not restored with the tokens kept for unsent work', async () => {
  await storeUnsentFailure();
  await app.sessionManager.endSession();
  const {credentialStore} = app.platformServices;
  const {setItem} = credentialStore;
  credentialStore.setItem = (key, value) =>
    key === 'session.sam'
      ? Promise.reject(new Error('I/O error.'))
      : setItem(key, value);
  await expect(app.signInUser('sam')).rejects.toThrow('I/O error.');

  app = await environment.launchApp();

  expect(app.getSession().user).toBeNull();
});

test('a session that the server has ended closes although the keychain is read-only', async () => {
  environment.device.isKeychainReadOnly = true;
  environment.server.revokedTokens = ['access-sam', 'refresh-sam'];

  await getSyncEngine().pullChanges();

  expect(app.getSession()).toMatchObject({user: null, isExpired: true});
});

test('unsent work is sent as its author after sign-out, before the token is revoked', async () => {
  await storeUnsentFailure();
  await app.sessionManager.endSession();
  await app.signInUser('priya');

  environment.server.acceptsRecords = true;
  app.platformServices.network.emitConnectivity(true);

  await waitFor(
    () =>
      expect(listWriteRequests()).toMatchObject([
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
