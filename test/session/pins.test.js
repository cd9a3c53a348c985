import {launchSharedApp, PIN, unlockWithPin} from './sharedSupport';
import {createEnvironment, PASSWORD} from './support';

const INCORRECT_PIN = '905172';

let environment;
let app;

beforeEach(async () => {
  environment = createEnvironment();
  app = await launchSharedApp(environment);
  environment.server.isOnline = false;
});

afterEach(() => environment.stopApp());

const failPinAttempts = async attemptCount => {
  for (let index = 0; index < attemptCount; index++) {
    await expect(
      unlockWithPin(app, 'sam', INCORRECT_PIN),
    ).rejects.toMatchObject({code: 'incorrect_pin'});
  }
};

const getRemainingAttemptCount = userId =>
  app.sessionManager.getRemainingPinAttemptCount(userId);

test('a PIN unlocks offline after a relaunch', async () => {
  app = await environment.launchApp();

  await unlockWithPin(app, 'sam');

  expect(app.getSession()).toMatchObject({isLocked: false, user: {id: 'sam'}});
});

test('the keychain does not hold the PIN', () => {
  expect(environment.device.keychain.get('lock.sam')).not.toContain(`"${PIN}"`);
});

test('an obvious PIN is refused', async () => {
  await unlockWithPin(app, 'sam');

  await expect(app.sessionManager.savePin('123456')).rejects.toMatchObject({
    code: 'pin_obvious',
  });
});

test('a correct PIN at the fifth attempt restores all attempts', async () => {
  await failPinAttempts(4);

  await unlockWithPin(app, 'sam');

  expect(await getRemainingAttemptCount('sam')).toBe(5);
});

test('five incorrect PINs disable the PIN, across relaunches', async () => {
  await failPinAttempts(3);
  app = await environment.launchApp();
  await failPinAttempts(2);
  app = await environment.launchApp();

  await expect(unlockWithPin(app, 'sam')).rejects.toMatchObject({
    code: 'pin_unavailable',
  });
});

test("incorrect PINs leave a colleague's attempts", async () => {
  await failPinAttempts(5);

  expect(await getRemainingAttemptCount('priya')).toBe(5);
});

test('a PIN is not checked unless its attempt is stored first', async () => {
  environment.device.isKeychainReadOnly = true;

  await expect(unlockWithPin(app, 'sam')).rejects.toMatchObject({
    code: 'pin_attempt_not_stored',
  });
});

describe('on a full disk', () => {
  const unlockWithPassword = password =>
    app.sessionManager.unlockWithPassword(password, {userId: 'sam'});

  beforeEach(() => {
    environment.device.isKeychainReadOnly = true;
  });

  test('the password unlocks offline', async () => {
    await unlockWithPassword(PASSWORD);

    expect(app.getSession()).toMatchObject({isLocked: false, needsPin: false});
  });

  test('five incorrect passwords disable the offline password', async () => {
    await Promise.allSettled(
      Array(5).fill('incorrect').map(unlockWithPassword),
    );

    await expect(unlockWithPassword(PASSWORD)).rejects.toMatchObject({
      code: 'offline_unlock_unavailable',
    });
  });
});

test('after five incorrect PINs the password unlocks offline, and a new PIN is needed', async () => {
  await failPinAttempts(5);

  await app.sessionManager.unlockWithPassword(PASSWORD, {userId: 'sam'});

  expect(app.getSession()).toMatchObject({user: {id: 'sam'}, needsPin: true});
});

test.each([true, false])(
  'an unlock by password with resetsPin %s sets needsPin likewise',
  async resetsPin => {
    await app.sessionManager.unlockWithPassword(PASSWORD, {
      userId: 'sam',
      resetsPin,
    });

    expect(app.getSession().needsPin).toBe(resetsPin);
  },
);

test('a PIN does not restore the attempts at the password', async () => {
  await unlockWithPin(app, 'sam');
  for (let index = 0; index < 5; index++) {
    await expect(
      app.sessionManager.confirmPassword('incorrect'),
    ).rejects.toThrow();
  }
  app.sessionManager.lockSession();

  await unlockWithPin(app, 'sam');

  await expect(
    app.sessionManager.confirmPassword(PASSWORD),
  ).rejects.toMatchObject({
    code: 'offline_unlock_unavailable',
  });
});

test('biometrics do not unlock a user who had turned them on', async () => {
  await unlockWithPin(app, 'priya');
  app.sessionManager.lockSession();
  app.platformServices.biometrics.promptUser.mockResolvedValue('succeeded');

  await app.sessionManager.unlockWithBiometrics({});

  expect(app.getSession().isLocked).toBe(true);
});
