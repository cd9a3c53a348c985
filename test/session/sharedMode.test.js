import {launchSharedApp, listRosterIds, unlockWithPin} from './sharedSupport';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {serverApi} from '@api/serverApi';
import {buildFailure} from '../sync/support';
import {createEnvironment, PASSWORD} from './support';

const SAM = {id: 'sam', name: 'sam', role: 'staff', teamIds: [], active: true};

const {getHistory} = serverApi.injectEndpoints({
  endpoints: builder => ({
    getHistory: builder.query({query: () => '/history'}),
  }),
}).endpoints;

let environment;
let server;
let app;

beforeEach(async () => {
  environment = createEnvironment();
  server = environment.server;
  app = await launchSharedApp(environment);
});

afterEach(() => environment.stopApp());

const listRequestTokens = expectedUrl =>
  server.requests
    .filter(({url}) => url === expectedUrl)
    .map(({token}) => token);

const storeUnsentFailure = async () => {
  server.isOnline = false;
  const {outbox} = app.sessionManager.getActiveAccount().syncEngine;
  await (
    await outbox.submitEntries([buildFailure('failure', {url: '/issues'})])
  ).responses;
};

describe('the roster', () => {
  test('is shown at launch, whoever was unlocked before', async () => {
    await app.signInUser('megan');

    app = await environment.launchApp();

    expect(app.getSession()).toMatchObject({isLocked: true, user: null});
  });

  test('is shown without waiting for any item of its users', async () => {
    const suspendUserReads = ({credentialStore}) => {
      const {getItem} = credentialStore;
      credentialStore.getItem = key =>
        /priya|sam/.test(key) ? new Promise(() => {}) : getItem(key);
    };

    app = await environment.launchApp({alterServices: suspendUserReads});

    expect(listRosterIds(app)).toEqual(['priya', 'sam']);
  });

  test('gains a user at their first sign-in, who must choose a PIN', async () => {
    await app.signInUser('megan');

    expect(listRosterIds(app)).toEqual(['priya', 'sam', 'megan']);
    expect(app.getSession()).toMatchObject({needsPin: true, lockSetting: null});
  });

  test('refuses a user of another organisation', async () => {
    server.orgId = 'wharfe-hire';

    await expect(app.signInUser('contractor')).rejects.toMatchObject({
      code: 'other_organisation',
    });
  });

  test('follows a change of name', async () => {
    server.users = [{...SAM, name: 'Sam Okafor'}];

    await unlockWithPin(app, 'priya');
    await yieldToEventLoop();

    expect(app.getSession().roster.users[1].name).toBe('Sam Okafor');
  });

  test('loses a deactivated user', async () => {
    server.users = [{...SAM, active: false}];

    await unlockWithPin(app, 'priya');
    await yieldToEventLoop();

    expect(listRosterIds(app)).toEqual(['priya']);
  });

  test('leaves everyone signed out if the keychain loses it', async () => {
    await unlockWithPin(app, 'sam');
    environment.device.keychain.delete('device');

    app = await environment.launchApp();

    expect(app.getSession()).toMatchObject({user: null, roster: null});
  });
});

describe('a switch', () => {
  beforeEach(() => unlockWithPin(app, 'sam'));

  test('revokes no token', async () => {
    await app.sessionManager.switchUser();
    await unlockWithPin(app, 'priya');
    await yieldToEventLoop();

    expect(listRequestTokens('/auth/logout')).toEqual([]);
  });

  test('after the idle lock empties the response cache', async () => {
    await app.store.dispatch(getHistory.initiate());
    app.sessionManager.lockSession();

    await unlockWithPin(app, 'priya');

    expect(app.store.getState().server.queries).toEqual({});
  });

  test('after the idle lock deletes exported files', async () => {
    const deleteFile = jest.spyOn(app.platformServices.files, 'deleteFile');
    app.sessionManager.lockSession();

    await unlockWithPin(app, 'priya');

    expect(deleteFile).toHaveBeenCalledWith('exports');
  });

  test("leaves the previous user's outbox to be sent in their name", async () => {
    await storeUnsentFailure();
    await app.sessionManager.switchUser();
    app = await environment.launchApp();
    server.isOnline = true;

    await app.sessionManager.synchroniseDevice();

    expect(listRequestTokens('/issues')).toEqual(['access-sam']);
  });

  test('is not made by a sign-in that completes while someone is unlocked', async () => {
    await expect(app.signInUser('megan')).rejects.toMatchObject({
      code: 'device_in_use',
    });
  });
});

describe('a request that is aborted before its response', () => {
  let signal;

  beforeEach(() => {
    const controller = new AbortController();
    ({signal} = controller);
    server.password = 'a-newer-password';
    server.alterResponse = response => {
      controller.abort();
      return response;
    };
  });

  test('signs in no new user', async () => {
    const credentials = {email: 'megan@example.com', password: server.password};

    await Promise.allSettled([
      app.sessionManager.signInUser(credentials, {signal}),
    ]);

    expect(app.getSession().isLocked).toBe(true);
  });

  test('unlocks no user of the roster', async () => {
    await Promise.allSettled([
      app.sessionManager.unlockWithPassword(server.password, {
        userId: 'sam',
        signal,
      }),
    ]);

    expect(app.getSession().isLocked).toBe(true);
  });
});

describe('after a password reset that a locked device has learnt of', () => {
  beforeEach(async () => {
    server.endSessions('sam');
    app.platformServices.network.emitConnectivity(true);
    await yieldToEventLoop();
    server.isOnline = false;
    app = await environment.launchApp();
  });

  test('the PIN is refused offline', async () => {
    await expect(unlockWithPin(app, 'sam')).rejects.toMatchObject({
      code: 'pin_unavailable',
    });
  });

  test('the old password is refused offline', async () => {
    await expect(
      app.sessionManager.unlockWithPassword(PASSWORD, {userId: 'sam'}),
    ).rejects.toMatchObject({code: 'offline_unlock_unavailable'});
  });

  test('the user stays on the roster without a session', () => {
    expect(app.getSession().roster.users).toMatchObject([
      {id: 'priya', sessionId: 'session-priya'},
      {id: 'sam', sessionId: null},
    ]);
  });
});

test('a new password replaces the PIN although the device had not learnt of the reset', async () => {
  server.password = 'staple-ladder-lantern';

  await app.sessionManager.unlockWithPassword(server.password, {userId: 'sam'});

  expect(app.getSession()).toMatchObject({user: {id: 'sam'}, needsPin: true});
});

describe('removing a user', () => {
  test('keeps the active user signed in', async () => {
    await unlockWithPin(app, 'priya');

    await app.sessionManager.signOutUser('sam');

    expect(app.getSession()).toMatchObject({
      user: {id: 'priya'},
      roster: {users: [{id: 'priya'}]},
    });
  });

  test('erases their PIN and password', async () => {
    await app.sessionManager.signOutUser('sam');

    expect(environment.device.keychain.get('lock.sam')).not.toContain('digest');
  });

  test('sends their outbox before revoking their token', async () => {
    await unlockWithPin(app, 'sam');
    await storeUnsentFailure();
    await app.sessionManager.signOutUser('sam');
    server.isOnline = true;

    await app.sessionManager.synchroniseDevice();

    expect(
      server.requests.filter(({url}) =>
        ['/issues', '/auth/logout'].includes(url),
      ),
    ).toMatchObject([{token: 'access-sam'}, {token: 'refresh-sam'}]);
  });
});

describe('turning shared mode off', () => {
  beforeEach(async () => {
    await unlockWithPin(app, 'priya');
    await app.sessionManager.disableSharedMode();
  });

  test("revokes everyone else's token", () => {
    expect(listRequestTokens('/auth/logout')).toEqual(['refresh-sam']);
  });

  test("restores the active user's own session and lock", async () => {
    app = await environment.launchApp();

    await app.sessionManager.unlockWithPassword(PASSWORD);

    expect(app.getSession()).toMatchObject({
      user: {id: 'priya'},
      lockSetting: 'on',
      roster: null,
    });
  });
});
