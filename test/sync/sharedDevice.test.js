import {getRecord} from '@sync/queries/records';
import {createEnvironment} from '../session/support';
import {buildChange, SUPERVISOR_SCOPE} from './sharedDeviceSupport';
import {buildFailure, throwNetworkError} from './support';

jest.mock('@session/passwordHash');

const FAILURE = buildFailure('failure', {url: '/issues'});

let environment;
let app;
let canPull;

const getSyncEngine = () => app.sessionManager.getActiveAccount().syncEngine;

const getAssetStatus = async () =>
  (await getRecord(getSyncEngine().database, 'asset', 'saw')).status;

const switchUser = async userId => {
  await app.sessionManager.endSession();
  await app.signInUser(userId);
  await getSyncEngine().pullChanges();
};

const submitFailure = async () =>
  (await getSyncEngine().outbox.submitEntries([FAILURE])).responses;

beforeEach(async () => {
  environment = createEnvironment();
  const {server} = environment;
  const {httpAdapter} = server;
  canPull = true;
  server.httpAdapter = async config =>
    config.url === '/sync' && !canPull
      ? throwNetworkError()
      : httpAdapter(config);
  server.acceptsRecords = false;
  app = await environment.launchApp();
  await switchUser('priya');
  await switchUser('sam');
});

afterEach(() => environment.stopApp());

test('a failure sent just before the next sign-in blocks the asset although the pull fails', async () => {
  await submitFailure();
  const {outbox} = getSyncEngine();
  await app.sessionManager.endSession();
  environment.server.acceptsRecords = true;
  await outbox.sendPendingItems();
  canPull = false;

  await app.signInUser('priya');

  expect(await getAssetStatus()).toBe('out_of_service');
});

test("the app opens on a full disk, with another user's unsent failure applied", async () => {
  await submitFailure();
  await switchUser('priya');
  environment.device.isStorageFull = true;

  app = await environment.launchApp();

  expect(await getAssetStatus()).toBe('out_of_service');
});

test("a first sign-in on a full disk shows another user's unsent failure", async () => {
  await submitFailure();
  environment.device.isStorageFull = true;

  await switchUser('megan');

  expect(await getAssetStatus()).toBe('out_of_service');
});

test('an unsent failure is sent although the keychain has lost the list of users', async () => {
  await submitFailure();
  environment.device.keychain.delete('device');
  environment.server.acceptsRecords = true;

  app = await environment.launchApp();
  await app.sessionManager.synchroniseDevice();

  expect(
    environment.server.requests.filter(({url}) => url === '/issues'),
  ).toMatchObject([{token: 'access-sam'}]);
});

test('an outbox whose token is gone resumes when its author signs in again', async () => {
  await submitFailure();
  environment.device.keychain.delete('session.sam');
  app = await environment.launchApp();
  environment.server.acceptsRecords = true;
  await switchUser('priya');

  await switchUser('sam');

  expect(
    environment.server.requests.filter(
      ({body}) => body.clientId === FAILURE.id,
    ),
  ).toMatchObject([{url: '/issues', token: 'access-sam'}]);
});

test('Staff do not read the loans of a Supervisor who has signed out', async () => {
  const {server} = environment;
  server.profilesById.priya = {role: 'supervisor'};
  server.changes = [buildChange(SUPERVISOR_SCOPE, 'loan', {id: 'loan'})];
  await switchUser('priya');
  const supervisorDatabase = getSyncEngine().database;

  await switchUser('sam');

  expect([
    await getRecord(supervisorDatabase, 'loan', 'loan'),
    await getRecord(getSyncEngine().database, 'loan', 'loan'),
  ]).toEqual([{id: 'loan'}, null]);
});

test('sign-out deletes exported files', async () => {
  const deleteFile = jest.spyOn(app.platformServices.files, 'deleteFile');

  await app.sessionManager.endSession();

  expect(deleteFile).toHaveBeenCalledWith('exports');
});
