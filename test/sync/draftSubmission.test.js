import {getDraft, saveDraft} from '@sync/drafts';
import {reportDraftFindings, submitDraftEntries} from '@sync/draftSubmission';
import {listUnsentEntries} from '@sync/outboxStore';
import {listFindings} from '@sync/queries/drafts';
import {
  BLOCKING_DRAFTS,
  buildInspectionDraft,
  buildIssueDraft,
  buildLoanDraft,
  INSPECTION_KEY,
  ISSUE_KEY,
  LOAN_KEY,
} from './draftExamples';
import {buildEntry, buildFailure, startEngine} from './support';

let engine;
let database;

beforeEach(async () => {
  engine = await startEngine();
  engine.deviceSync.stopEngines();
  database = engine.database;
});

const saveAndReportDraft = async (draftKey, draft) => {
  await saveDraft(database, draftKey, draft);
  await reportDraftFindings(engine, {draftKey, draft});
};

describe.each(BLOCKING_DRAFTS)('a reported %s draft', (_kind, key, draft) => {
  beforeEach(() => saveAndReportDraft(key, draft));

  test('queues one critical issue', async () => {
    expect(await listUnsentEntries(database)).toMatchObject([
      {
        url: '/issues',
        isBlocking: true,
        body: {assetId: 'saw', severity: 'critical'},
      },
    ]);
  });

  test('has no finding left', async () => {
    expect(await listFindings(database)).toEqual([]);
  });
});

test("the issue has a failed item's label, note and photo", async () => {
  await saveAndReportDraft(
    INSPECTION_KEY,
    buildInspectionDraft('fail', 'Sticks open'),
  );

  const [{body}] = await listUnsentEntries(database);

  expect(body).toMatchObject({
    description: 'Failed: Guard closes. Sticks open',
    photoKeys: ['guard-photo'],
  });
});

test('an issue draft without a description is reported with a default one', async () => {
  await saveAndReportDraft(ISSUE_KEY, buildIssueDraft('critical', ' '));

  const [{body}] = await listUnsentEntries(database);

  expect(body.description).toBe('Marked as critical, with no description');
});

test('a reported loan draft keeps the scores of its other assets', async () => {
  await saveAndReportDraft(LOAN_KEY, buildLoanDraft(1));

  const {conditionsById} = await getDraft(database, LOAN_KEY);

  expect(conditionsById.drill.score).toBe(4);
});

test('a report that cannot be stored keeps the finding', async () => {
  const draft = buildIssueDraft('critical');
  await saveDraft(database, ISSUE_KEY, draft);
  engine.device.isStorageFull = true;

  await expect(
    reportDraftFindings(engine, {draftKey: ISSUE_KEY, draft}),
  ).rejects.toMatchObject({code: 'storage_failed'});

  expect(await listFindings(database)).toHaveLength(1);
});

test('submitting a draft reports a finding that none of its entries carries', async () => {
  await submitDraftEntries(engine, {
    draftKey: LOAN_KEY,
    draft: buildLoanDraft(1),
    entries: [buildEntry('loan', {assetId: 'drill'})],
  });

  expect(await listUnsentEntries(database)).toMatchObject([
    {id: 'loan'},
    {url: '/issues', assetId: 'saw'},
  ]);
});

test('submitting a draft adds no issue for a finding that an entry carries', async () => {
  await submitDraftEntries(engine, {
    draftKey: INSPECTION_KEY,
    draft: buildInspectionDraft('fail'),
    entries: [buildFailure('failure')],
  });

  expect(await listUnsentEntries(database)).toMatchObject([{id: 'failure'}]);
});
