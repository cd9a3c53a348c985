import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {createEnvironment, PASSWORD} from './support';

const NEW_PASSWORD = 'staple-ladder-lantern';
const LOCKED_SESSION = {isLocked: true, user: null};
const UNLOCKED_SESSION = {isLocked: false, user: {id: 'sam'}};

let environment;

beforeEach(() => {
  environment = createEnvironment();
});

afterEach(() => environment.stopApp());

const launchSignedInApp = async options => {
  const app = await environment.launchApp(options);
  await app.signInUser('sam');
  return app;
};

/** Turns the lock on and launches the app again, offline. */
const relaunchWithLock = async app => {
  await app.sessionManager.saveLockSetting('on');
  environment.server.isOnline = false;
  return environment.launchApp();
};

const launchLockedApp = async () => relaunchWithLock(await launchSignedInApp());

const failPasswordAttempts = async ({sessionManager}, attemptCount) => {
  for (let index = 0; index < attemptCount; index++) {
    await expect(
      sessionManager.unlockWithPassword('incorrect'),
    ).rejects.toMatchObject({code: 'incorrect_password'});
  }
};

test.each([
  ['available', 'offered'],
  ['not_enrolled', null],
  ['unavailable', null],
])(
  'with the sensor %s, sign-in sets the lock to %s',
  async (sensorStatus, expectedSetting) => {
    const app = await launchSignedInApp({sensorStatus});

    expect(app.getSession().lockSetting).toBe(expectedSetting);
  },
);

test('a declined lock is not offered at the next sign-in', async () => {
  const app = await launchSignedInApp();
  await app.sessionManager.saveLockSetting('off');
  await app.sessionManager.endSession();

  await app.signInUser('sam');

  expect(app.getSession().lockSetting).toBe('off');
});

test('a locked launch gives no screen the account', async () => {
  const {sessionManager} = await launchLockedApp();

  expect(sessionManager.getActiveAccount).toThrow('No user is signed in.');
});

test('a lost lock item signs the user out', async () => {
  await launchLockedApp();
  environment.device.keychain.delete('lock.sam');

  const app = await environment.launchApp();

  expect(app.getSession()).toMatchObject({user: null, isExpired: true});
});

test('a background run pulls without unlocking', async () => {
  const app = await launchLockedApp();
  Object.assign(environment.server, {isOnline: true, requests: []});

  await app.sessionManager.synchroniseDevice();

  expect(environment.server.requests[0]).toMatchObject({url: '/sync'});
  expect(app.getSession()).toMatchObject(LOCKED_SESSION);
});

test('a locked device that comes online learns of a password reset', async () => {
  const app = await launchLockedApp();
  environment.server.endSessions('sam');
  environment.server.isOnline = true;

  app.platformServices.network.emitConnectivity(true);
  await yieldToEventLoop();

  expect(app.getSession()).toMatchObject({isLocked: false, user: null});
  expect(environment.device.keychain.get('lock.sam')).not.toContain('digest');
});

test('the lock screen signs in by user id, because the address may have changed', async () => {
  const app = await launchLockedApp();
  await failPasswordAttempts(app, 5);
  environment.server.isOnline = true;

  await app.sessionManager.unlockWithPassword(PASSWORD);

  expect(
    environment.server.requests.findLast(({url}) => url === '/auth/login').body,
  ).toEqual({userId: 'sam', password: PASSWORD});
});

test.each([
  ['succeeded', UNLOCKED_SESSION],
  ['cancelled', LOCKED_SESSION],
  ['failed', LOCKED_SESSION],
  ['locked_out', LOCKED_SESSION],
  ['unavailable', LOCKED_SESSION],
])('only a successful prompt unlocks: %s', async (outcome, expectedSession) => {
  const app = await launchLockedApp();
  app.platformServices.biometrics.promptUser.mockResolvedValue(outcome);

  await app.sessionManager.unlockWithBiometrics({});

  expect(app.getSession()).toMatchObject(expectedSession);
});

test('simultaneous unlocks share one prompt', async () => {
  const {sessionManager, platformServices} = await launchLockedApp();

  await Promise.all([
    sessionManager.unlockWithBiometrics({}),
    sessionManager.unlockWithBiometrics({}),
  ]);

  expect(platformServices.biometrics.promptUser).toHaveBeenCalledTimes(1);
});

test('the keychain does not hold the password', async () => {
  await launchLockedApp();

  expect([...environment.device.keychain.values()].join()).not.toContain(
    PASSWORD,
  );
});

test('the password unlocks offline at the fifth attempt', async () => {
  const app = await launchLockedApp();
  await failPasswordAttempts(app, 4);

  await app.sessionManager.unlockWithPassword(PASSWORD);

  expect(app.getSession()).toMatchObject(UNLOCKED_SESSION);
});

test('five failed attempts disable offline unlock, also after a relaunch', async () => {
  await failPasswordAttempts(await launchLockedApp(), 5);
  const {sessionManager} = await environment.launchApp();

  await expect(
    sessionManager.unlockWithPassword(PASSWORD),
  ).rejects.toMatchObject({code: 'offline_unlock_unavailable'});
});

test('an unlock clears the failed attempts', async () => {
  const app = await launchLockedApp();
  await failPasswordAttempts(app, 4);
  await app.sessionManager.unlockWithPassword(PASSWORD);
  app.sessionManager.lockSession();

  await app.sessionManager.unlockWithPassword(PASSWORD);

  expect(app.getSession()).toMatchObject(UNLOCKED_SESSION);
});

test('a password that was reset elsewhere unlocks online', async () => {
  const app = await launchLockedApp();
  Object.assign(environment.server, {isOnline: true, password: NEW_PASSWORD});

  await app.sessionManager.unlockWithPassword(NEW_PASSWORD);

  expect(app.getSession()).toMatchObject(UNLOCKED_SESSION);
});

test('a password change replaces the offline password', async () => {
  const app = await launchSignedInApp();
  await app.sessionManager.changePassword({
    currentPassword: PASSWORD,
    newPassword: NEW_PASSWORD,
  });
  const lockedApp = await relaunchWithLock(app);

  await lockedApp.sessionManager.unlockWithPassword(NEW_PASSWORD);

  expect(lockedApp.getSession()).toMatchObject(UNLOCKED_SESSION);
});
