import {createAnonymousClient} from '@api/httpClient';
import {getOutboxEntry} from '@sync/outboxStore';
import {buildBlockOverlay} from '@domain/overlays';
import {getRecord} from '@sync/queries/records';
import {createDeviceSync} from '@sync/deviceSync';
import {DEFAULT_USER} from '../fakes/database';
import {
  createFakeDevice,
  createFakePlatformServices,
} from '../fakes/platformServices';
import {buildPageFields} from '../fakes/scopes';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const DOWNLOAD_BYTE_COUNT = 100;

export const buildEntry = (id, fields) => ({
  id,
  kind: 'inspection',
  assetId: 'saw',
  url: `/${id}`,
  body: {},
  ...fields,
});

export const buildFailure = (id, fields) =>
  buildEntry(id, {
    overlays: [buildBlockOverlay('saw', {reason: 'Guard sticks open'})],
    ...fields,
  });

export const buildErrorResponse = (status, code = 'error') => ({
  status,
  data: {code, message: code, fieldErrors: {}},
});

export const throwNetworkError = () => {
  throw new Error('Network Error');
};

/** Returns or throws `response` as an axios adapter does. */
export const settleResponse = (response, config) => {
  if (response.status >= 400) {
    throw Object.assign(new Error(`Status ${response.status}`), {response});
  }
  return {...response, config};
};

export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Accepts every request, unless `handlersByUrl` has a function that returns another response. */
const createScriptedServer = () => {
  const server = {
    assets: [{id: 'saw', name: 'Saw', status: 'available'}],
    epoch: 'epoch-1',
    timeMs: Date.parse('2027-01-08T09:00:00Z'),
    handlersByUrl: {},
    requests: [],
  };

  const buildPage = cursor => {
    const startsFullPull = !cursor?.includes(server.epoch);
    const changes = server.assets.map(record => ({
      entity: 'asset',
      id: record.id,
      record,
    }));
    return {
      ...buildPageFields(DEFAULT_USER, {
        changes,
        cursor: server.epoch,
        startsFullPull,
      }),
      epoch: server.epoch,
      hasMore: false,
      fullPullRowCount: startsFullPull ? changes.length : null,
      serverTime: new Date(server.timeMs).toISOString(),
    };
  };

  server.httpAdapter = async config => {
    const {method, url, params, data} = config;
    const body =
      data instanceof FormData
        ? Object.fromEntries(data)
        : JSON.parse(data ?? '{}');
    server.requests.push({method, url, body});
    const response = (await server.handlersByUrl[url]?.(body)) ?? {
      status: 200,
      data:
        url === '/sync'
          ? buildPage(params.cursor)
          : {id: body.clientId, key: body.clientId, url, isShared: true},
    };
    return settleResponse(response, config);
  };
  return server;
};

/** A started sync engine on fake timers that has pulled once from a scripted server. */
export const startEngine = async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const device = createFakeDevice();
  const server = createScriptedServer();
  const platformServices = createFakePlatformServices(device);
  const {files, network} = platformServices;
  files.downloadFile = async ({url, path}) => {
    await files.copyFile(url, path);
    return {status: 200, byteCount: DOWNLOAD_BYTE_COUNT};
  };
  const httpClient = {
    ...createAnonymousClient({
      apiUrl: 'https://server.test',
      httpAdapter: server.httpAdapter,
    }),
    getAccessToken: () => 'access-token',
    refreshAccessToken: jest.fn(async () => {}),
  };
  const deviceSync = createDeviceSync({
    platformServices,
    getActiveUserId: () => DEFAULT_USER.id,
    isEnrolled: () => false,
  });
  const engine = await deviceSync.openEngine({
    userId: DEFAULT_USER.id,
    credentials: {getValue: () => ({user: DEFAULT_USER})},
    httpClient,
  });
  engine.startReplication();
  await advanceTime();

  return {
    ...engine,
    device,
    deviceSync,
    files,
    httpClient,
    network,
    server,
    listRequests: url => server.requests.filter(request => request.url === url),
    listPostedUrls: () =>
      server.requests
        .filter(({method}) => method === 'post')
        .map(({url}) => url),
    getEntryState: async id =>
      (await getOutboxEntry(engine.database, id))?.state ?? null,
    getAssetStatus: async () =>
      (await getRecord(engine.database, 'asset', 'saw')).status,
    storePhoto: () => engine.media.storePhoto('file:///camera.jpg', 'evidence'),
    /** Resolves to the entries as the user is shown them. */
    async submitEntries(entries, options) {
      const {responses} = await engine.outbox.submitEntries(entries, options);
      await advanceTime();
      return responses;
    },
  };
};
