import {deleteDraft, saveDraft} from '@sync/drafts';
import {getRecord} from '@sync/queries/records';
import {
  BLOCKING_DRAFTS,
  buildInspectionDraft,
  buildIssueDraft,
  buildLoanDraft,
  buildReturnDraft,
  INSPECTION_KEY,
  ISSUE_KEY,
  LOAN_KEY,
  RETURN_KEY,
} from './draftExamples';
import {
  buildEntry,
  buildFailure,
  startEngine,
  throwNetworkError,
} from './support';

const CRITICAL_ISSUE = buildIssueDraft('critical');

let engine;
let database;

beforeEach(async () => {
  engine = await startEngine();
  database = engine.database;
});

test.each(BLOCKING_DRAFTS)(
  'a %s draft with a finding blocks its asset',
  async (_kind, key, draft) => {
    await saveDraft(database, key, draft);

    expect(await engine.getAssetStatus()).toBe('out_of_service');
  },
);

test.each([
  ['inspection', INSPECTION_KEY, buildInspectionDraft('pass')],
  ['issue', ISSUE_KEY, buildIssueDraft('low')],
  ['loan', LOAN_KEY, buildLoanDraft(2)],
  ['return', RETURN_KEY, buildReturnDraft(2)],
])(
  'a %s draft without a finding leaves its asset available',
  async (_kind, key, draft) => {
    await saveDraft(database, key, draft);

    expect(await engine.getAssetStatus()).toBe('available');
  },
);

test('a pull does not undo the block', async () => {
  await saveDraft(database, ISSUE_KEY, CRITICAL_ISSUE);

  await engine.pullChanges();

  expect(await engine.getAssetStatus()).toBe('out_of_service');
});

test('correcting the answer removes the block', async () => {
  await saveDraft(database, INSPECTION_KEY, buildInspectionDraft('fail'));

  await saveDraft(database, INSPECTION_KEY, buildInspectionDraft('pass'));

  expect(await engine.getAssetStatus()).toBe('available');
});

test('discarding the draft removes the block', async () => {
  await saveDraft(database, ISSUE_KEY, CRITICAL_ISSUE);

  await deleteDraft(database, ISSUE_KEY);

  expect(await engine.getAssetStatus()).toBe('available');
});

test('discarding one draft keeps the block of another', async () => {
  await saveDraft(database, INSPECTION_KEY, buildInspectionDraft('fail'));
  await saveDraft(database, ISSUE_KEY, CRITICAL_ISSUE);

  await deleteDraft(database, ISSUE_KEY);

  expect(await engine.getAssetStatus()).toBe('out_of_service');
});

test('discarding a draft keeps the block of a submitted failure', async () => {
  engine.server.handlersByUrl['/failure'] = throwNetworkError;
  await saveDraft(database, ISSUE_KEY, CRITICAL_ISSUE);
  await engine.submitEntries([buildFailure('failure')]);

  await deleteDraft(database, ISSUE_KEY);

  expect(await engine.getAssetStatus()).toBe('out_of_service');
});

test('submitting the draft removes its overlay', async () => {
  engine.server.handlersByUrl['/inspection'] = throwNetworkError;
  await saveDraft(database, ISSUE_KEY, CRITICAL_ISSUE);

  await engine.submitEntries([buildEntry('inspection')], {draftKey: ISSUE_KEY});

  expect(await getRecord(database, 'asset', 'saw')).not.toHaveProperty(
    'blockingDraftKey',
  );
});

test.each([
  ['keeps', 0, buildInspectionDraft('fail', 'Sticks open')],
  ['removes', 1, buildInspectionDraft('pass')],
])(
  'an edit that %s the block notifies queries %i times',
  async (_name, expectedCount, draft) => {
    await saveDraft(database, INSPECTION_KEY, buildInspectionDraft('fail'));
    const listener = jest.fn();
    database.subscribeToChanges(listener);

    await saveDraft(database, INSPECTION_KEY, draft);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);
