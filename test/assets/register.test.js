import {getRegisterPage, listRegisterIds} from '@sync/queries/assetRegister';
import {buildAsset, buildSchedule} from '../fakes/assets';
import {storeChanges} from '../fakes/database';
import {startEngine} from '../sync/support';

const NOW_MS = Date.parse('2030-06-14T08:00:00Z');
const RECORDS_BY_ENTITY = {
  site: [
    {id: 'site-1', name: 'York'},
    {id: 'site-2', name: 'Łeba'},
  ],
  user: [{id: 'sian', name: 'Siân Price', email: 'sian@example.com'}],
  loan: [{id: 'loan-1', assetId: 'saw', borrowerUserId: 'sian', status: 'out'}],
  asset: [
    buildAsset({
      id: 'drill',
      name: 'Drill',
      assetTag: 'T10',
      siteId: 'site-1',
      location: 'Bay 10',
      schedules: [buildSchedule({lastPassedAt: null})],
    }),
    buildAsset({
      id: 'hoist',
      name: 'Hoist',
      assetTag: 'T2',
      siteId: 'site-1',
      location: 'Bay 2',
      status: 'out_of_service',
      nextDueAt: '2030-07-01T08:00:00Z',
      certificates: [{expiresAt: '2031-02-01T00:00:00Z'}],
    }),
    buildAsset({
      id: 'saw',
      name: 'Saw',
      assetTag: 'T3',
      siteId: 'site-2',
      status: 'on_loan',
      loanDueAt: '2030-06-15T08:00:00Z',
      certificates: [{expiresAt: '2031-01-01T00:00:00Z'}],
    }),
    buildAsset({
      id: 'winch',
      name: 'Winch',
      assetTag: 'T4',
      siteId: 'site-2',
      status: 'archived',
    }),
  ],
};

let database;

beforeAll(async () => {
  const changes = Object.entries(RECORDS_BY_ENTITY).flatMap(
    ([entity, records]) =>
      records.map(record => ({entity, id: record.id, record})),
  );
  database = (await startEngine()).database;
  await storeChanges(database, changes);
});

const getPage = filters =>
  getRegisterPage(database, {hasHolders: true, nowMs: NOW_MS, ...filters}, 30);

const listIds = async filters =>
  (await getPage(filters)).assets.map(({id}) => id);

test.each([
  ['name', ['drill', 'hoist', 'saw']],
  ['tag', ['hoist', 'saw', 'drill']],
  ['state', ['hoist', 'drill', 'saw']],
  ['placement', ['saw', 'hoist', 'drill']],
  ['holder', ['saw', 'drill', 'hoist']],
  ['nextCheck', ['drill', 'saw', 'hoist']],
  ['certificate', ['saw', 'hoist', 'drill']],
])('sorting by %s gives %j', async (sortKey, expectedIds) => {
  expect(await listIds({sortKey})).toEqual(expectedIds);
});

test('an asset without a value stays last in descending order', async () => {
  expect(await listIds({sortKey: 'certificate', isDescending: true})).toEqual([
    'hoist',
    'saw',
    'drill',
  ]);
});

test('the counts ignore the selected chip', async () => {
  const {counts} = await getPage({readiness: 'blocked'});

  expect(counts).toEqual({
    total: 3,
    ready: 1,
    check_required: 1,
    blocked: 1,
    onLoan: 1,
  });
});

test('the counts follow the search', async () => {
  const {counts} = await getPage({search: 'bay'});

  expect(counts).toEqual({
    total: 2,
    ready: 0,
    check_required: 1,
    blocked: 1,
    onLoan: 0,
  });
});

test.each([
  [{isOnLoan: true}, ['saw']],
  [{search: 'bay', readiness: 'blocked'}, ['hoist']],
  [{search: 'sian'}, ['saw']],
  [{search: 'sian t3'}, ['saw']],
  [{search: 'sian drill'}, []],
  [{search: 'example'}, []],
  [{search: 'sian', hasHolders: false}, []],
])('the filters %j list %j', async (filters, expectedIds) => {
  expect(await listIds(filters)).toEqual(expectedIds);
});

test.each([
  [true, 'sian'],
  [false, null],
])('with hasHolders %s, holderId is %s', async (hasHolders, expectedId) => {
  const {assets} = await getPage({isOnLoan: true, hasHolders});

  expect(assets[0].holderId).toBe(expectedId);
});

test('the ids to select follow the filters', async () => {
  const assetIds = await listRegisterIds(database, {
    siteId: 'site-1',
    nowMs: NOW_MS,
  });

  expect(assetIds).toEqual(['drill', 'hoist']);
});
