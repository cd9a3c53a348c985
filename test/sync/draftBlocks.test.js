import {needsBlockingIssue} from '@domain/loanRules';
import {applyMissingDraftBlocks, deleteDraft, saveDraft} from '@sync/drafts';
import {getRecord} from '@sync/queries/records';
import {
  buildEntry,
  buildFailure,
  startEngine,
  throwNetworkError,
} from './support';

const REPORT_KEY = 'issue:saw';
const CHECK_KEY = 'inspection:saw:tools';
const CRITICAL_REPORT = {assetId: 'saw', severity: 'critical'};
const EDIT_OPTIONS = {isSilentUnlessRecordsChange: true};

const buildCheck = (value, note = '') => ({
  assetId: 'saw',
  checklist: {items: [{id: 'guard', type: 'pass_fail', critical: true}]},
  answersByItemId: {guard: {value, note}},
  condition: {score: null},
});

let engine;
let database;

beforeEach(async () => {
  engine = await startEngine();
  database = engine.database;
});

test.each([
  ['a failed check', 'out_of_service', CHECK_KEY, buildCheck('fail')],
  ['a passed check', 'available', CHECK_KEY, buildCheck('pass')],
  ['a critical report', 'out_of_service', REPORT_KEY, CRITICAL_REPORT],
  [
    'a minor report',
    'available',
    REPORT_KEY,
    {assetId: 'saw', severity: 'low'},
  ],
])(
  'the draft of %s leaves its asset %s',
  async (_name, expected, key, draft) => {
    await saveDraft(database, key, draft);

    expect(await engine.getAssetStatus()).toBe(expected);
  },
);

test('a pull does not undo the block', async () => {
  await saveDraft(database, REPORT_KEY, CRITICAL_REPORT);

  await engine.pullChanges();

  expect(await engine.getAssetStatus()).toBe('out_of_service');
});

test('correcting the answer removes the block', async () => {
  await saveDraft(database, CHECK_KEY, buildCheck('fail'));

  await saveDraft(database, CHECK_KEY, buildCheck('pass'));

  expect(await engine.getAssetStatus()).toBe('available');
});

test('discarding the draft removes the block', async () => {
  await saveDraft(database, REPORT_KEY, CRITICAL_REPORT);

  await deleteDraft(database, REPORT_KEY);

  expect(await engine.getAssetStatus()).toBe('available');
});

test('discarding one draft keeps the block of another', async () => {
  await saveDraft(database, CHECK_KEY, buildCheck('fail'));
  await saveDraft(database, REPORT_KEY, CRITICAL_REPORT);

  await deleteDraft(database, REPORT_KEY);

  expect(await engine.getAssetStatus()).toBe('out_of_service');
});

test('discarding a draft keeps the block of a submitted failure', async () => {
  engine.server.handlersByUrl['/failure'] = throwNetworkError;
  await saveDraft(database, REPORT_KEY, CRITICAL_REPORT);
  await engine.submitEntries([buildFailure('failure')]);

  await deleteDraft(database, REPORT_KEY);

  expect(await engine.getAssetStatus()).toBe('out_of_service');
});

test('submitting the draft removes its overlay', async () => {
  engine.server.handlersByUrl['/check'] = throwNetworkError;
  await saveDraft(database, REPORT_KEY, CRITICAL_REPORT);

  await engine.submitEntries([buildEntry('check')], {draftKey: REPORT_KEY});

  expect(await getRecord(database, 'asset', 'saw')).not.toHaveProperty(
    'blockingDraftKey',
  );
});

test.each([
  ['keeps', 0, buildCheck('fail', 'Sticks open')],
  ['removes', 1, buildCheck('pass')],
])(
  'an edit that %s the block notifies queries %i times',
  async (_name, expectedCount, draft) => {
    await saveDraft(database, CHECK_KEY, buildCheck('fail'));
    const listener = jest.fn();
    database.subscribeToChanges(listener);

    await saveDraft(database, CHECK_KEY, draft, EDIT_OPTIONS);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a draft that version 1.0.0 stored blocks its asset', async () => {
  await database.runStatement('INSERT INTO drafts VALUES (?, ?, 0)', [
    REPORT_KEY,
    JSON.stringify(CRITICAL_REPORT),
  ]);

  await applyMissingDraftBlocks(database);

  expect(await engine.getAssetStatus()).toBe('out_of_service');
});

test('an unserviceable score still needs an issue while only a draft blocks the asset', async () => {
  await saveDraft(database, REPORT_KEY, CRITICAL_REPORT);

  const asset = await getRecord(database, 'asset', 'saw');

  expect(needsBlockingIssue({asset, condition: {score: 1}})).toBe(true);
});
