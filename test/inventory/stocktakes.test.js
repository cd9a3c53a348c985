import {applyOverlays} from '@domain/overlays';
import {
  addScan,
  buildStocktakeEntry,
  computeStocktakeResult,
  createStocktakeDraft,
  isResultOutdated,
  removeScan,
} from '@domain/stocktakes';
import {listAssetsInScope, listLocations} from '@sync/queries/placements';
import {getRecord} from '@sync/queries/records';
import {openEmptyDatabase, storeAsset} from '../scanner/support';

const SCOPE = {siteId: 'york', location: 'Rack A'};
const ELSEWHERE = {siteId: 'leeds', location: 'Rack A'};
const EMPTY_RESULT = {
  foundCount: 0,
  missingAssetIds: [],
  unexpectedAssetIds: [],
  onLoanCount: 0,
};
const ON_LOAN = {...SCOPE, loanDueAt: '2030-06-14T09:00:00Z'};
let database;
let draft;

const scanAsset = async id => {
  draft = {...draft, ...addScan(draft, await getRecord(database, 'asset', id))};
};

const loadResult = async () =>
  computeStocktakeResult(draft, await listAssetsInScope(database, SCOPE));

beforeEach(async () => {
  database = await openEmptyDatabase();
  draft = createStocktakeDraft(SCOPE);
});

test.each([
  ['listed here', SCOPE, {missingAssetIds: ['saw']}],
  [
    'listed in another letter case',
    {...SCOPE, location: 'rack a'},
    {missingAssetIds: ['saw']},
  ],
  ['on loan', ON_LOAN, {onLoanCount: 1}],
  ['archived', {...SCOPE, status: 'archived'}, {}],
  ['at another location', {...SCOPE, location: 'Rack B'}, {}],
])('an unscanned asset that is %s', async (_name, fields, expected) => {
  await storeAsset(database, 'saw', fields);

  expect(await loadResult()).toEqual({...EMPTY_RESULT, ...expected});
});

test.each([
  ['listed here', SCOPE, {foundCount: 1}],
  ['on loan', ON_LOAN, {foundCount: 1}],
  ['archived', {...SCOPE, status: 'archived'}, {unexpectedAssetIds: ['saw']}],
  ['at another site', ELSEWHERE, {unexpectedAssetIds: ['saw']}],
])('an asset scanned twice that is %s', async (_name, fields, expected) => {
  await storeAsset(database, 'saw', fields);

  await scanAsset('saw');
  await scanAsset('saw');

  expect(await loadResult()).toEqual({...EMPTY_RESULT, ...expected});
});

test.each([
  ['here', ELSEWHERE, SCOPE],
  ['away', SCOPE, ELSEWHERE],
])(
  'a scanned asset that is then moved %s is found',
  async (_name, origin, destination) => {
    await storeAsset(database, 'saw', origin);
    await scanAsset('saw');

    await storeAsset(database, 'saw', destination);

    expect(await loadResult()).toEqual({...EMPTY_RESULT, foundCount: 1});
  },
);

test('a removed scan leaves no result', async () => {
  await storeAsset(database, 'saw', ELSEWHERE);
  await scanAsset('saw');

  draft = {...draft, ...removeScan(draft, 'saw')};

  expect(await loadResult()).toEqual(EMPTY_RESULT);
});

test('an unsent stocktake is the last sighting of its assets', () => {
  const {overlays} = buildStocktakeEntry({...draft, assetIds: ['saw']});

  expect(applyOverlays({id: 'saw'}, overlays).lastSeen).toEqual({
    ...SCOPE,
    seenAt: draft.startedAt,
    seenIn: 'stocktake',
  });
});

test.each([
  ['2030-06-14T08:00:00Z', false],
  ['2030-06-14T10:00:00Z', true],
])('a sighting at %s outdates a stocktake of 09:00: %s', (seenAt, expected) => {
  const stocktake = {submittedAt: '2030-06-14T09:00:00Z'};

  expect(isResultOutdated({lastSeen: {seenAt}}, stocktake)).toBe(expected);
});

test('spellings of one location are listed once', async () => {
  await storeAsset(database, 'saw', SCOPE);
  await storeAsset(database, 'drill', {...SCOPE, location: 'RACK A'});
  await storeAsset(database, 'ladder', {...SCOPE, location: ''});

  expect(await listLocations(database)).toHaveLength(1);
});
