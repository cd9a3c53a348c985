/** The values below are as version 1.0.0 stored them. They never change. */
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {buildInspectionEntry} from '@domain/inspectionEntry';
import {listResumableDrafts} from '@screens/MainStack/Inspections/listResumableDrafts';
import {applyMigrations} from '@sync/migrations/applyMigrations';
import {LEGACY_MIGRATIONS} from '@sync/migrations/legacySchema';
import {getRecord} from '@sync/queries/records';
import {createFakePlatformServices} from '../fakes/platformServices';
import {ASSET, createEnvironment, PASSWORD} from '../session/support';

const buildTokens = id => ({
  access: `access-${id}`,
  refresh: `refresh-${id}`,
  user: {
    id,
    orgId: 'aire-plant',
    email: `${id}@example.com`,
    role: 'staff',
    teamIds: [],
  },
});

const KEYCHAIN_ITEMS = {
  device: {activeUserId: 'priya', userIds: ['sam', 'priya']},
  'session.sam': buildTokens('sam'),
  'session.priya': buildTokens('priya'),
  'lock.priya': {
    setting: 'on',
    email: 'priya@example.com',
    failedAttemptCount: 0,
    passwordHash: {
      salt: '000102030405060708090a0b0c0d0e0f',
      cost: {N: 4096, r: 8, p: 1},
      digest:
        '9f84851fc3dfa64b82da562f7880545e2e179735dddedd5f9edf762361045db6',
    },
  },
};

const ISSUE_BODY = {
  assetId: 'saw',
  severity: 'critical',
  description: 'Guard sticks open',
  photoKeys: [],
  reportedAt: '2027-01-08T09:00:00.000Z',
};

const BLOCK_OVERLAY = {
  entity: 'asset',
  id: 'saw',
  patch: {
    localBlock: {reason: 'Guard sticks open', blockedAt: ISSUE_BODY.reportedAt},
  },
};

const INSPECTION_DRAFT = {
  id: '6f1c1c1e-5a55-4b6f-9d53-0c6f3f1b7a10',
  assetId: 'saw',
  assignmentId: null,
  checklist: {
    templateId: 'tools',
    version: 1,
    name: 'Power tool check',
    items: [{id: 'vents', label: 'Vents', type: 'pass_fail', critical: false}],
  },
  startedAt: '2027-01-08T10:00:00.000Z',
  answersByItemId: {
    vents: {value: 'fail', text: '', note: 'Blocked', photoKeys: ['photo']},
  },
  locationReason: null,
  condition: {
    score: 4,
    isPreselected: false,
    aiScore: null,
    notes: '',
    photoKeys: [],
  },
};

const ORGANISATION_STATEMENT = [
  "INSERT INTO records (entity, id, search_text, data, server_data) VALUES ('organisation', 'aire-plant', '', ?1, ?1)",
  [JSON.stringify({id: 'aire-plant'})],
];

const STATEMENTS_BY_DATABASE_NAME = {
  'user-sam': [
    ORGANISATION_STATEMENT,
    [
      `INSERT INTO outbox (id, kind, asset_id, url, body, media_keys, overlays, is_blocking, created_at_ms)
       VALUES ('failure', 'issue', 'saw', '/issues', ?, '[]', ?, 1, 0)`,
      [JSON.stringify(ISSUE_BODY), JSON.stringify([BLOCK_OVERLAY])],
    ],
  ],
  'user-priya': [
    ORGANISATION_STATEMENT,
    [
      "INSERT INTO metadata VALUES ('pullState', ?)",
      [JSON.stringify({cursor: 'cursor-1', lastSyncedAt: 1799398800000})],
    ],
    [
      "INSERT INTO records (entity, id, search_text, data, server_data) VALUES ('asset', 'saw', 'saw', ?1, ?1)",
      [JSON.stringify(ASSET)],
    ],
    [
      "INSERT INTO drafts (key, data, updated_at_ms) VALUES ('inspection:saw:tools', ?, 0)",
      [JSON.stringify(INSPECTION_DRAFT)],
    ],
  ],
};

let environment;
let app;

const storeReleasedData = async device => {
  for (const [key, value] of Object.entries(KEYCHAIN_ITEMS)) {
    device.keychain.set(key, JSON.stringify(value));
  }
  const {database} = createFakePlatformServices(device);
  for (const [name, statements] of Object.entries(
    STATEMENTS_BY_DATABASE_NAME,
  )) {
    const connection = await database.openConnection(name);
    await applyMigrations(connection, LEGACY_MIGRATIONS.slice(0, 1));
    await connection.executeBatch(statements);
  }
};

const getDatabase = () =>
  app.sessionManager.getActiveAccount().syncEngine.database;

beforeEach(async () => {
  environment = createEnvironment();
  environment.server.isOnline = false;
  await storeReleasedData(environment.device);
  app = await environment.launchApp();
  await app.sessionManager.unlockWithPassword(PASSWORD);
});

afterEach(() => environment.stopApp());

test('the stored password hash unlocks the stored session offline', () => {
  expect(app.getSession()).toMatchObject({
    isLocked: false,
    user: {id: 'priya'},
  });
});

test("a signed-out user's unsent failure blocks its asset", async () => {
  expect(await getRecord(getDatabase(), 'asset', 'saw')).toMatchObject({
    status: 'out_of_service',
  });
});

test("a signed-out user's unsent failure is sent with their token", async () => {
  environment.server.isOnline = true;

  app.platformServices.network.emitForeground();
  await yieldToEventLoop();

  expect(environment.server.requests).toContainEqual({
    url: '/issues',
    token: 'access-sam',
    body: {...ISSUE_BODY, clientId: 'failure', recordedOffline: true},
  });
});

test('a draft inspection can be submitted with its answers', async () => {
  const [draft] = await listResumableDrafts(getDatabase());

  const {body} = buildInspectionEntry(draft, {
    asset: {id: draft.assetId},
    site: {},
    assignments: [],
    openIssues: [],
  });

  expect(body.answers).toEqual([
    {itemId: 'vents', value: 'fail', note: 'Blocked', photoKeys: ['photo']},
  ]);
});
