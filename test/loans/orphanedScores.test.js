import {
  listUnreportedItems,
  moveScoreToIssueDraft,
} from '@screens/MainStack/Loans/Return/orphanedScores';
import {getDraft, saveDraft} from '@sync/drafts';
import {buildWorkingSetStatements} from '@sync/workingSet';
import {DAY_MS, startEngine} from '../sync/support';

let database;

const storeRecord = (entity, record) =>
  database.runTransaction(() =>
    buildWorkingSetStatements(database, {
      changes: [{entity, id: record.id, record}],
    }),
  );

const storeOpenLoan = id => storeRecord('loan', {id, status: 'active'});

/** Scores the asset of `sawLoan` in the return draft that `firstLoanId` opens. */
const saveScore = ({score = 1, firstLoanId = 'sawLoan'} = {}) =>
  saveDraft(database, `loanReturn:${firstLoanId}`, {
    conditionsById: {sawLoan: {assetId: 'saw', score, photoKeys: ['photo']}},
  });

const listUnreportedAssetIds = async () =>
  (await listUnreportedItems(database)).map(item => item.asset.id);

beforeEach(async () => {
  ({database} = await startEngine());
});

test('score 1 of a closed loan is listed', async () => {
  await saveScore();

  expect(await listUnreportedAssetIds()).toEqual(['saw']);
});

test('score 2 of a closed loan is not listed', async () => {
  await saveScore({score: 2});

  expect(await listUnreportedAssetIds()).toEqual([]);
});

test('a score that can still be signed for is not listed', async () => {
  await storeOpenLoan('sawLoan');
  await saveScore();

  expect(await listUnreportedAssetIds()).toEqual([]);
});

test.each(['sawLoan', 'drillLoan'])(
  'the score of an additional item is listed if only %s is open',
  async openLoanId => {
    await storeOpenLoan(openLoanId);
    await saveScore({firstLoanId: 'drillLoan'});

    expect(await listUnreportedAssetIds()).toEqual(['saw']);
  },
);

test('the score of an asset that is out of service is not listed', async () => {
  await saveScore();

  await storeRecord('asset', {id: 'saw', status: 'out_of_service'});

  expect(await listUnreportedAssetIds()).toEqual([]);
});

test.each([
  ['before', ['saw'], -DAY_MS],
  ['after', [], DAY_MS],
])(
  'a return to service %s the score leaves %j listed',
  async (_name, expected, offsetMs) => {
    await saveScore();

    await storeRecord('asset', {
      id: 'saw',
      status: 'available',
      returnedToServiceAt: new Date(Date.now() + offsetMs).toISOString(),
    });

    expect(await listUnreportedAssetIds()).toEqual(expected);
  },
);

describe('moving a score to an issue draft', () => {
  beforeEach(async () => {
    await saveScore();
    const [item] = await listUnreportedItems(database);
    await moveScoreToIssueDraft(database, item);
  });

  test('stores a critical report with its photos', async () => {
    expect(await getDraft(database, 'issue:saw')).toMatchObject({
      assetId: 'saw',
      severity: 'critical',
      photoKeys: ['photo'],
    });
  });

  test('removes it from the list', async () => {
    expect(await listUnreportedAssetIds()).toEqual([]);
  });
});
