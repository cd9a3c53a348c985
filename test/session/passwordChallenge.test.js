import {launchSharedApp, unlockWithPin} from './sharedSupport';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {createEnvironment, PASSWORD, throwHttpError} from './support';

let environment;
let app;

beforeEach(async () => {
  environment = createEnvironment();
  environment.server.alterResponse = response =>
    response.config.headers['X-Unlock-Method'] === 'pin'
      ? throwHttpError(403, 'password_required')
      : response;
  app = await launchSharedApp(environment);
  await unlockWithPin(app, 'priya');
});

afterEach(() => environment.stopApp());

const sendAdminWrite = () =>
  app.sessionManager.getActiveAccount().httpClient.sendRequest({
    method: 'POST',
    url: '/teams',
    data: {clientId: 'team'},
  });

test('an Admin write is repeated once the password is confirmed', async () => {
  const response = sendAdminWrite();
  await yieldToEventLoop();

  await app.sessionManager.confirmPassword(PASSWORD);

  expect(await response).toMatchObject({id: 'team'});
});

test.each(['cancelPasswordRequest', 'lockSession', 'switchUser'])(
  'a waiting Admin write is refused after %s',
  async methodName => {
    const response = sendAdminWrite();
    await yieldToEventLoop();

    app.sessionManager[methodName]();

    await expect(response).rejects.toMatchObject({code: 'password_required'});
  },
);

test('a confirmed password lasts only until the device locks', async () => {
  await app.sessionManager.confirmPassword(PASSWORD);
  app.sessionManager.lockSession();

  await unlockWithPin(app, 'priya');

  expect(app.getSession().isUnlockedByPin).toBe(true);
});
