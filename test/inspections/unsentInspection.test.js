import {buildInspectionEntry} from '@domain/inspectionEntry';
import {getInspectionContext} from '@screens/MainStack/Inspections/inspectionSetup';
import {insertEntries} from '@sync/outboxStore';
import {listAssignments} from '@sync/queries/assignments';
import {getRecord} from '@sync/queries/records';
import {
  ASSET,
  createDatabase,
  SCHEDULE,
  SITE,
  storeRecords,
} from '../assignments/support';
import {buildDraft, NOW, READINGS} from './support';

// Python's uuid5(UUID(draft.id), 'vents'), as the server derives it.
const ITEM_ISSUE_ID = 'db09f305-03f1-53d1-b0d1-476834aa00cb';
const ONE_OFF = {
  id: 'one-off',
  templateId: 'tools',
  dueAt: '2030-07-03T11:00:00Z',
};

let database;

const getAsset = () => getRecord(database, 'asset', ASSET.id);

const pullAsset = changes =>
  storeRecords(database, 'asset', [{...ASSET, ...changes}]);

const queueInspection = async overrides => {
  const context = await getInspectionContext(database, {
    asset: await getAsset(),
    site: SITE,
  });
  const entry = buildInspectionEntry(buildDraft(overrides), context);
  await insertEntries(database, [entry]);
  return entry;
};

const listOpenAssignmentIds = async () =>
  (await listAssignments(database, {})).map(({id}) => id);

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW));
  database = await createDatabase([
    {id: 'recurring', isRecurring: true},
    ONE_OFF,
  ]);
});

test('the body has the position and reason of the draft', async () => {
  const {body} = await queueInspection({
    reading: READINGS.outside,
    locationReason: 'On a job',
  });

  expect(body).toMatchObject({
    lat: READINGS.outside.position.lat,
    locationVerified: false,
    locationReason: 'On a job',
  });
});

describe('the schedule', () => {
  test('is renewed by a pass', async () => {
    await queueInspection();

    expect((await getAsset()).schedules).toMatchObject([
      {nextDueAt: '2030-06-20T09:00:00.000Z'},
    ]);
  });

  test.each([
    ['a failure', {guard: 'fail'}],
    ['an Unserviceable score', {score: 1}],
    ['every item N/A', {guard: 'na', vents: 'na'}],
    ['every critical item N/A', {guard: 'na'}],
  ])('is unchanged by %s', async (_name, overrides) => {
    await queueInspection(overrides);

    expect((await getAsset()).schedules).toEqual([SCHEDULE]);
  });

  test('follows an interval that a later pull brings', async () => {
    await queueInspection();

    await pullAsset({schedules: [{...SCHEDULE, intervalCount: 1}]});

    expect((await getAsset()).schedules).toMatchObject([
      {nextDueAt: '2030-06-14T09:00:00.000Z'},
    ]);
  });

  test('shows a repair that a later pull brings', async () => {
    await queueInspection();

    await pullAsset({
      returnedToServiceAt: '2030-06-13T10:00:00Z',
      schedules: [{...SCHEDULE, dueReason: 'reinspection'}],
    });

    expect((await getAsset()).schedules).toMatchObject([
      {dueReason: 'reinspection'},
    ]);
  });
});

describe('the last check', () => {
  test('names the failed items', async () => {
    await queueInspection({vents: 'fail'});

    expect((await getAsset()).lastCheck.failedItemLabels).toEqual([
      'Vents clear',
    ]);
  });

  test('is never an inspection with every item N/A', async () => {
    await queueInspection({guard: 'na', vents: 'na'});

    expect((await getAsset()).lastCheck).toBeUndefined();
  });

  test('is a later inspection that a pull brings', async () => {
    await queueInspection();

    await pullAsset({
      lastCheckAt: '2030-06-13T10:00:00Z',
      lastCheck: {inspectionId: 'later'},
    });

    expect((await getAsset()).lastCheck.inspectionId).toBe('later');
  });
});

test.each([
  ['a pass', ['one-off'], {}],
  ['a failure', ['one-off'], {guard: 'fail'}],
  ['a pass that names the one-off', [], {assignmentId: 'one-off'}],
  [
    'every critical item N/A',
    ['recurring', 'one-off'],
    {guard: 'na', assignmentId: 'one-off'},
  ],
])(
  '%s leaves the assignments %j open',
  async (_name, expectedIds, overrides) => {
    await queueInspection(overrides);

    expect(await listOpenAssignmentIds()).toEqual(expectedIds);
  },
);

test.each([
  ['due at 23:59 today at the site', 0, {dueAt: '2030-06-13T22:59:00Z'}],
  ['due at 00:00 tomorrow at the site', 1, {dueAt: '2030-06-13T23:00:00Z'}],
  ['overdue', 0, {dueAt: '2030-06-01T11:00:00Z'}],
  [
    'overdue with another template',
    1,
    {dueAt: '2030-06-01T11:00:00Z', templateId: 'spot'},
  ],
])(
  "if a colleague's one-off is %s, a pass leaves %d on the asset",
  async (_name, expectedCount, overrides) => {
    await pullAsset({
      oneOffAssignments: [{...ONE_OFF, id: 'colleague', ...overrides}],
    });

    await queueInspection();

    expect((await getAsset()).oneOffAssignments).toHaveLength(expectedCount);
  },
);

describe('a failed non-critical item', () => {
  test('adds a non-blocking issue to the asset', async () => {
    await queueInspection({vents: 'fail'});

    expect((await getAsset()).openIssues).toEqual([
      {id: ITEM_ISSUE_ID, isBlocking: false},
    ]);
  });

  test('is listed as an unsent issue', async () => {
    await queueInspection({vents: 'fail'});

    expect(await getRecord(database, 'issue', ITEM_ISSUE_ID)).toMatchObject({
      description: 'Full of dust (failed: Vents clear)',
      severity: 'medium',
      isUnsent: true,
    });
  });

  test('adds no issue if one is open for that item', async () => {
    const openIssues = [{id: 'earlier', isBlocking: false}];
    await pullAsset({openIssues});
    await storeRecords(database, 'issue', [
      {id: 'earlier', assetId: ASSET.id, itemId: 'vents'},
    ]);

    await queueInspection({vents: 'fail'});

    expect((await getAsset()).openIssues).toEqual(openIssues);
  });

  test("is not listed twice when a pull brings the server's copy", async () => {
    await queueInspection({vents: 'fail'});

    await pullAsset({openIssues: [{id: ITEM_ISSUE_ID, isBlocking: false}]});

    expect((await getAsset()).openIssues).toHaveLength(1);
  });
});
