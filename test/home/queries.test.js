import {countAssetsByReadiness} from '@sync/queries/assets';
import {countOpenLoanRequests, countOpenLoans} from '@sync/queries/loans';
import {listOwnBlockedAssets} from '@sync/queries/ownBlockedAssets';
import {ASSET, createDatabase, storeRecords} from '../assignments/support';

const nowMs = Date.parse('2030-06-10T08:00:00Z');
const BLOCKED_ASSET = {
  ...ASSET,
  status: 'out_of_service',
  openIssues: [{id: 'crack', isBlocking: true}],
};

const buildLoan = overrides => ({
  id: 'loan',
  assetId: ASSET.id,
  siteId: 'leeds',
  status: 'active',
  borrowerUserId: 'megan',
  issuedBy: 'priya',
  dueAt: '2030-06-11T08:00:00Z',
  ...overrides,
});

describe('listOwnBlockedAssets', () => {
  const listRelations = async ({
    asset = BLOCKED_ASSET,
    assignments = [],
    loans = [],
    excludedSiteId = 'york',
  }) => {
    const database = await createDatabase(assignments);
    await storeRecords(database, 'asset', [asset]);
    await storeRecords(database, 'loan', loans.map(buildLoan));
    const rows = await listOwnBlockedAssets(database, {
      userId: 'sam',
      teamIds: ['crew'],
      excludedSiteId,
      nowMs,
    });
    return rows.map(row => row.relation);
  };

  test.each([
    ['borrowed', {loans: [{borrowerUserId: 'sam'}]}],
    ['issued', {loans: [{issuedBy: 'sam'}]}],
    ['assigned', {assignments: [{assigneeUserId: null, teamId: 'crew'}]}],
  ])('lists an asset with the relation %s', async (relation, records) => {
    expect(await listRelations(records)).toEqual([relation]);
  });

  test.each([
    ['is lent to a colleague', {loans: [{}]}],
    ['is not blocked', {asset: ASSET, assignments: [{}]}],
    ['is at the excluded site', {assignments: [{}], excludedSiteId: 'leeds'}],
  ])('omits an asset that %s', async (_name, records) => {
    expect(await listRelations(records)).toEqual([]);
  });
});

test('readiness counts cover only the assets of the site', async () => {
  const database = await createDatabase([]);
  await storeRecords(database, 'asset', [
    {...BLOCKED_ASSET, id: 'drill', siteId: 'york'},
  ]);

  expect(
    await countAssetsByReadiness(database, {siteId: 'york', nowMs}),
  ).toEqual({blocked: 1, check_required: 0, ready: 0});
});

test('the site filter counts only the loans of that site', async () => {
  const database = await createDatabase([]);
  await storeRecords(
    database,
    'loan',
    [{}, {id: 'other', siteId: 'york'}].map(buildLoan),
  );

  expect(await countOpenLoans(database, {siteId: 'york'})).toBe(1);
});

test('an approved or expired request is not undecided', async () => {
  const database = await createDatabase([]);
  const requests = [
    {id: 'undecided', status: 'requested'},
    {id: 'approved', status: 'approved'},
    {id: 'expired', status: 'requested', dueAt: '2030-06-09T08:00:00Z'},
  ];
  await storeRecords(database, 'loanRequest', requests.map(buildLoan));

  expect(
    await countOpenLoanRequests(database, {isUndecided: true, nowMs}),
  ).toBe(1);
});
