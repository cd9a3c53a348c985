import {createRuntime} from '@redux/Store/createRuntime';
import {
  createFakeDevice,
  createFakePlatformServices,
} from '../fakes/platformServices';
import {addScopes, listScopeNames} from '../fakes/scopes';

export const PASSWORD = 'correct-horse-battery';
export const ASSET = {
  id: 'saw',
  name: 'Saw',
  assetTag: 'PT-1',
  serial: '',
  status: 'available',
};

const buildChanges = (entity, records) =>
  records.map(record => ({entity, id: record.id, record}));

/** The cursor of each scope is its name. */
const buildSyncPage = (server, user) => {
  const scopeNames = listScopeNames(user);
  const changes = [
    ...buildChanges('asset', server.assets),
    ...buildChanges('user', server.users),
    ...server.changes.filter(({scope}) => scopeNames.includes(scope)),
  ];
  return {
    changes: addScopes(changes, user),
    scopes: scopeNames.map(name => ({
      name,
      cursor: name,
      startsFullPull: false,
    })),
    user: {role: user.role, teamIds: user.teamIds},
    cursor: scopeNames.join(),
    epoch: 'epoch-1',
    hasMore: false,
    fullPullRowCount: null,
    serverTime: new Date(server.timeMs ?? Date.now()).toISOString(),
  };
};

export const throwHttpError = (status, code) => {
  throw Object.assign(new Error(code), {
    response: {status, data: {code, message: code, fieldErrors: {}}},
  });
};

/** A user's id is the part of their email address before the @. */
const createFakeServer = () => {
  const server = {
    isOnline: true,
    acceptsRecords: true,
    password: PASSWORD,
    assets: [ASSET],
    users: [],
    /** Further `{scope, entity, id, record}` changes, which every pull of that scope receives */
    changes: [],
    /** Overrides the `role`, `teamIds` or `orgId` of a user */
    profilesById: {},
    orgId: 'aire-plant',
    revokedTokens: [],
    requests: [],
    alterResponse: response => response,
  };

  const getUser = id => ({
    id,
    orgId: server.orgId,
    name: id,
    email: `${id}@example.com`,
    role: 'staff',
    teamIds: [],
    ...server.profilesById[id],
  });
  const issueTokens = id => ({
    access: `access-${id}`,
    refresh: `refresh-${id}`,
    sessionId: `session-${id}`,
    user: getUser(id),
  });
  const storeRecord = ({clientId}) =>
    server.acceptsRecords
      ? {id: clientId, key: clientId}
      : throwHttpError(503, 'service_unavailable');
  const handlersByUrl = {
    '/auth/login': ({email, userId, password}) =>
      password === server.password
        ? issueTokens(userId ?? email.split('@')[0])
        : throwHttpError(401, 'invalid_credentials'),
    '/auth/password': () => issueTokens('sam'),
    '/auth/session-status': ({sessionIds}) => ({
      endedSessionIds: sessionIds.filter(id =>
        server.revokedTokens.includes(id),
      ),
    }),
    '/auth/shared-mode': (_body, token) => ({
      sessionId: token.replace('access', 'session'),
    }),
    '/auth/logout': () => ({}),
    '/sync': (_body, token) =>
      buildSyncPage(server, getUser(token.replace('access-', ''))),
  };

  /** As a password reset or a deactivation does. */
  server.endSessions = id =>
    server.revokedTokens.push(`access-${id}`, `refresh-${id}`, `session-${id}`);

  server.httpAdapter = async config => {
    if (!server.isOnline) {
      throw new Error('Network Error');
    }
    const body =
      config.data instanceof FormData
        ? Object.fromEntries(config.data)
        : JSON.parse(config.data ?? '{}');
    const token = config.accessToken ?? body.refresh;
    if (server.revokedTokens.includes(token)) {
      throwHttpError(401, 'session_ended');
    }
    const data = (handlersByUrl[config.url] ?? storeRecord)(body, token);
    server.requests.push({url: config.url, token, body, params: config.params});
    return server.alterResponse({status: 200, data, config});
  };
  return server;
};

/** A device and a server that outlive each launch of the app. */
export const createEnvironment = () => {
  const device = createFakeDevice();
  const server = createFakeServer();
  let runtime = null;
  const stopApp = () => runtime?.sessionManager.stopAccounts();

  const launchApp = async ({
    sensorStatus = 'available',
    alterServices,
    createAppRuntime = createRuntime,
  } = {}) => {
    stopApp();
    const platformServices = createFakePlatformServices(device);
    platformServices.network.httpAdapter = server.httpAdapter;
    platformServices.biometrics.getSensor = async () => ({
      status: sensorStatus,
    });
    alterServices?.(platformServices);
    runtime = createAppRuntime({
      apiUrl: 'http://server.test',
      platformServices,
    });
    const {sessionManager, store} = runtime;
    await sessionManager.restoreSession();
    return {
      ...runtime,
      getSession: () => store.getState().session,
      signInUser: id =>
        sessionManager.signInUser({
          email: `${id}@example.com`,
          password: PASSWORD,
        }),
    };
  };

  return {device, server, launchApp, stopApp};
};
