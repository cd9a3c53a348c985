/** README.md describes the stored data. */
import fs from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {buildInspectionEntry} from '@domain/inspectionEntry';
import {getAssetReadiness, listRestrictions} from '@domain/restrictions';
import {getInspectionContext} from '@screens/MainStack/Inspections/inspectionSetup';
import {getTemplateDraftKey} from '@screens/MainStack/Templates/templateDraft';
import {getDraft} from '@sync/drafts';
import {reportDraftFindings} from '@sync/draftSubmission';
import {listUnsentEntries} from '@sync/outboxStore';
import {listAssets} from '@sync/queries/assets';
import {listDrafts} from '@sync/queries/drafts';
import {getRecord, listRecords} from '@sync/queries/records';
import {
  createFakeDevice,
  createFakePlatformServices,
} from '../fakes/platformServices';
import {createEnvironment, PASSWORD} from '../session/support';

const FIXTURE_DIRECTORY = path.join(__dirname, '1.1.0');
const SUPERVISOR_ID = '4c487904-d2e7-41af-a8b2-3b1bf7be30ec';
const UPGRADED_AT_MS = Date.parse('2027-01-09T08:00:00Z');
const DATABASE_SUFFIX = '.sqlite.gz';

let environment;
let app;
let syncEngine;
let database;

const readFixtureFile = fileName =>
  fs.readFileSync(path.join(FIXTURE_DIRECTORY, fileName));

const storeReleasedData = device => {
  const keychainItems = JSON.parse(readFixtureFile('keychain.json'));
  for (const [key, value] of Object.entries(keychainItems)) {
    device.keychain.set(key, JSON.stringify(value));
  }
  for (const fileName of fs.readdirSync(FIXTURE_DIRECTORY, {recursive: true})) {
    if (fileName.endsWith(DATABASE_SUFFIX)) {
      const databaseName = path.basename(fileName, DATABASE_SUFFIX);
      device.disk.set(databaseName, gunzipSync(readFixtureFile(fileName)));
    } else if (fileName.includes('/captures/')) {
      device.disk.set(fileName, readFixtureFile(fileName));
    }
  }
};

/** Runs `sql` on the signed-in user's database as it was before the upgrade. */
const selectReleasedRows = async sql => {
  const device = createFakeDevice();
  storeReleasedData(device);
  const databaseService = createFakePlatformServices(device).database;
  const connection = await databaseService.openConnection(
    `user-${SUPERVISOR_ID}`,
  );
  return connection.selectRows(sql, []);
};

const launchUpgradedApp = async () => {
  environment = createEnvironment();
  environment.server.isOnline = false;
  storeReleasedData(environment.device);
  app = await environment.launchApp();
  await app.sessionManager.unlockWithPassword(PASSWORD);
  syncEngine = app.sessionManager.getActiveAccount().syncEngine;
  database = syncEngine.database;
};

const getAsset = async tag =>
  (await listRecords(database, 'asset')).find(asset => asset.assetTag === tag);

describe('offline after the upgrade', () => {
  beforeAll(launchUpgradedApp);
  afterAll(() => environment.stopApp());

  test('the stored password unlocks the stored session', () => {
    expect(app.getSession()).toMatchObject({
      isLocked: false,
      user: {email: 'supervisor@example.com'},
    });
  });

  test.each([
    [
      'pulled record',
      143,
      "SELECT entity, id, iif(entity IN ('asset', 'user', 'loanRequest'), name, data) FROM records WHERE server_data IS NOT NULL ORDER BY entity, id",
    ],
    [
      'outbox entry',
      8,
      'SELECT id, kind, url, body, media_keys, dependency_id, state FROM outbox ORDER BY sequence',
    ],
    ['draft', 5, 'SELECT key, data FROM drafts ORDER BY key'],
    [
      'upload',
      10,
      'SELECT key, kind, path, state, created_at_ms, expires_at_ms FROM uploads ORDER BY key',
    ],
  ])('every %s is kept', async (_name, rowCount, sql) => {
    const rows = await database.selectRows(sql);

    expect(rows).toHaveLength(rowCount);
    expect(rows).toEqual(await selectReleasedRows(sql));
  });

  test('every captured file opens', async () => {
    const uploads = await selectReleasedRows('SELECT key, path FROM uploads');

    const uris = await Promise.all(
      uploads.map(({key}) => syncEngine.media.getMediaUri(key, 'full')),
    );

    expect(uris).toEqual(uploads.map(upload => `file:///${upload.path}`));
  });

  test.each([
    ['BLOCKED', "the server's issue"],
    ['INTERVAL-CHANGED', 'an unsent failure'],
    ['MISSING-PHOTO', "a signed-out user's unsent issue"],
    ['RESCHEDULED', "a signed-out user's draft"],
    ['IN-DATE-ACROSS-CLOCK-CHANGE', 'an inspection draft'],
    ['ONE-OFF-OPEN', 'an issue draft'],
    ['LOAN-RETURNED', 'a loan draft'],
    ['LOAN-EXTENDED', 'a return draft'],
  ])('%s is blocked by %s', async tag => {
    const [restriction] = listRestrictions(await getAsset(tag), {
      at: UPGRADED_AT_MS,
    });

    expect(restriction.code).toBe('blocking_issue');
  });

  test.each([
    ['NEVER-CHECKED', ['never_inspected']],
    ['NEVER-CHECKED-OVERDUE', ['never_inspected', 'inspection_overdue']],
    ['OTHER-TEMPLATE-ONLY', ['never_inspected', 'inspection_overdue']],
    ['TEMPLATE-CHANGED', ['never_inspected']],
    ['RESCHEDULED-NEVER-CHECKED', ['never_inspected']],
    ['RESCHEDULED-AFTER-LAPSE', ['inspection_overdue']],
    ['IMPORTED-OVERDUE', ['inspection_overdue']],
    ['ONE-OFF-OVERDUE', ['inspection_overdue']],
    [
      'REPAIRED-OTHER-TEMPLATE',
      ['never_inspected', 'inspection_overdue', 'reinspection_due'],
    ],
    ['LOAN-OPEN', ['open_issue']],
    ['IN-DATE', ['open_issue']],
    ['IMPORTED-IN-DATE', []],
    ['REPAIRED-RECHECKED', []],
    ['OVERDUE', []],
  ])('%s has the restrictions %j', async (tag, expectedCodes) => {
    const restrictions = listRestrictions(await getAsset(tag), {
      at: UPGRADED_AT_MS,
    });

    expect(restrictions.map(({code}) => code)).toEqual(expectedCodes);
  });

  test.each(['blocked', 'check_required', 'ready'])(
    'the filter %s lists the assets with that readiness',
    async readiness => {
      const assets = await listAssets(database, {}, -1);

      const filteredAssets = await listAssets(
        database,
        {readiness, nowMs: UPGRADED_AT_MS},
        -1,
      );

      expect(filteredAssets).toEqual(
        assets.filter(
          asset => getAssetReadiness(asset, {at: UPGRADED_AT_MS}) === readiness,
        ),
      );
    },
  );

  test("an unsent inspection's score is in its asset's lastCheck", async () => {
    expect((await getAsset('OVERDUE')).lastCheck.conditionScore).toBe(4);
  });
});

describe('work from before the upgrade', () => {
  beforeEach(launchUpgradedApp);
  afterEach(() => environment.stopApp());

  test('every unsent record is sent with its stored body', async () => {
    const rows = await selectReleasedRows('SELECT id, url, body FROM outbox');
    environment.server.isOnline = true;

    await syncEngine.outbox.sendPendingItems();

    expect(environment.server.requests).toEqual(
      expect.arrayContaining(
        rows.map(({id, url, body}) =>
          expect.objectContaining({
            url,
            body: {...JSON.parse(body), clientId: id, recordedOffline: true},
          }),
        ),
      ),
    );
  });

  test.each(['inspection', 'issue', 'loan', 'loanReturn'])(
    'the finding in the %s draft is reported with its photo',
    async kind => {
      const [{key, draft}] = await listDrafts(database, kind);

      await reportDraftFindings(syncEngine, {draftKey: key, draft});

      expect((await listUnsentEntries(database)).at(-1).body).toMatchObject({
        severity: 'critical',
        photoKeys: [expect.any(String)],
      });
    },
  );

  test('the inspection draft can be submitted as a failure', async () => {
    const [{draft}] = await listDrafts(database, 'inspection');
    const asset = await getRecord(database, 'asset', draft.assetId);
    const site = await getRecord(database, 'site', asset.siteId);

    const {body} = buildInspectionEntry(
      draft,
      await getInspectionContext(database, {asset, site}),
    );

    expect(body).toMatchObject({result: 'fail', startedAt: draft.startedAt});
  });

  test('the template draft is found under its current key', async () => {
    expect(await getDraft(database, getTemplateDraftKey({}))).toMatchObject({
      name: 'Ladder check',
    });
  });
});
