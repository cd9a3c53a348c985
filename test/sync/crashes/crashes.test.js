import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {ENVIRONMENT} from '../../../dev/scripts/environment';
import {createPrivateServer} from '../../e2e/support/privateServer';
import {createOrganisation} from '../organisation';
import {createTcpProxy} from './tcpProxy';

const DATABASE_SUFFIX = '_crashes';
const CLIENT_COUNT = 4;
const BATCH_SIZE = 8;
const POLL_INTERVAL_MS = 50;
const DATABASE_OUTAGE_MS = 1000;
// The server abandons a Redis call after 1 s. The margin is for a loaded machine.
const MAX_WRITE_DURATION_MS = 10000;

jest.setTimeout(240000);

let postgresProxy;
let redisProxy;
let server;
let organisation;
let asset;

beforeAll(async () => {
  postgresProxy = await createTcpProxy(ENVIRONMENT.DATABASE_URL, 5432);
  redisProxy = await createTcpProxy(ENVIRONMENT.REDIS_URL, 6379);
  const databaseUrl = new URL(postgresProxy.url);
  databaseUrl.pathname += DATABASE_SUFFIX;
  server = await createPrivateServer({
    databaseSuffix: DATABASE_SUFFIX,
    apiEnvironment: {DATABASE_URL: databaseUrl.href, REDIS_URL: redisProxy.url},
    // Every outage logs tracebacks.
    stdio: 'ignore',
  });
  organisation = await createOrganisation(server.apiUrl);
});

beforeEach(async () => {
  await redisProxy.restoreService();
  asset = await organisation.createAsset();
});

afterAll(async () => {
  await server?.stopApi('SIGKILL');
  postgresProxy.refuseConnections();
  redisProxy.refuseConnections();
});

const postIssue = clientId =>
  organisation.admin.sendRequest('POST /issues', {
    clientId,
    assetId: asset.id,
    severity: 'critical',
    description: 'Guard is cracked',
  });

const listStoredIds = async () => {
  const storedIds = [];
  let query = `?assetId=${asset.id}`;
  while (query) {
    const {results, next} = await organisation.admin.sendRequest(
      `GET /issues${query}`,
    );
    storedIds.push(...results.map(issue => issue.id));
    query = next && new URL(next).search;
  }
  return storedIds.sort();
};

/**
 * Submits issues before, during and after `causeOutage`, and resolves to the acknowledged ids.
 * Like the outbox, a client repeats a record until it is acknowledged, and never afterwards.
 */
const submitDuringOutage = async causeOutage => {
  const acknowledgedIds = [];
  let targetCount = Infinity;

  const runClient = async () => {
    while (acknowledgedIds.length < targetCount) {
      const clientId = randomUUID();
      while (!(await postIssue(clientId).catch(() => null))) {
        await sleep(POLL_INTERVAL_MS);
      }
      acknowledgedIds.push(clientId);
    }
  };

  const clients = Array.from({length: CLIENT_COUNT}, runClient);
  while (acknowledgedIds.length < BATCH_SIZE) {
    await sleep(POLL_INTERVAL_MS);
  }
  await causeOutage();
  targetCount = acknowledgedIds.length + BATCH_SIZE;
  await Promise.all(clients);
  return acknowledgedIds.sort();
};

const killAndRestartApi = async () => {
  await server.stopApi('SIGKILL');
  await server.startApi();
};

const interruptPostgres = async () => {
  postgresProxy.refuseConnections();
  await sleep(DATABASE_OUTAGE_MS);
  await postgresProxy.restoreService();
};

const REDIS_OUTAGES = [
  ['Redis refuses connections', () => redisProxy.refuseConnections()],
  ['Redis is silent', () => redisProxy.dropTraffic()],
];

test.each([
  ['the API process is killed', killAndRestartApi],
  ['PostgreSQL is cut off', interruptPostgres],
  ...REDIS_OUTAGES,
])(
  'each acknowledged record is stored and audited when %s',
  async (_name, causeOutage) => {
    const acknowledgedIds = await submitDuringOutage(causeOutage);

    expect(await listStoredIds()).toEqual(acknowledgedIds);
    expect(
      await organisation.admin.sendRequest('GET /audit-entries/verify'),
    ).toMatchObject({isChainValid: true});
  },
);

test.each(REDIS_OUTAGES)(
  'a write succeeds promptly at the first attempt while %s',
  async (_name, causeOutage) => {
    causeOutage();
    const startMs = Date.now();

    await postIssue(randomUUID());

    expect(Date.now() - startMs).toBeLessThan(MAX_WRITE_DURATION_MS);
  },
);
