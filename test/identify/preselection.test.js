import {
  findPreselectedCandidate,
  listCandidates,
} from '@screens/MainStack/Identify/candidates';
import {openEmptyDatabase, storeAsset} from '../scanner/support';

const FORKLIFT = {name: 'Forklift', make: 'Ridgeway', model: 'R25'};
const LIKELY_MATCH = {assetId: 'FL-003', confidence: 0.95};
let database;

const findPreselectedId = async (...matches) =>
  findPreselectedCandidate(await listCandidates(database, matches))?.assetId;

beforeEach(async () => {
  database = await openEmptyDatabase();
  await storeAsset(database, 'FL-003', FORKLIFT);
  await storeAsset(database, 'AP-002', {
    name: 'Scissor lift',
    make: '',
    model: '',
  });
});

test('a single likely match is preselected', async () => {
  expect(await findPreselectedId(LIKELY_MATCH)).toBe('FL-003');
});

test('a single possible match is not preselected', async () => {
  expect(
    await findPreselectedId({assetId: 'FL-003', confidence: 0.7}),
  ).toBeUndefined();
});

test('neither of two matches is preselected', async () => {
  const otherMatch = {assetId: 'AP-002', confidence: 0.65};

  expect(await findPreselectedId(LIKELY_MATCH, otherMatch)).toBeUndefined();
});

test.each([
  ['name', {name: 'FORKLIFT'}],
  ['make and model', {...FORKLIFT, name: 'Yard truck'}],
])(
  'an unmatched asset with the same %s prevents preselection',
  async (_description, fields) => {
    await storeAsset(database, 'FL-002', fields);

    expect(await findPreselectedId(LIKELY_MATCH)).toBeUndefined();
  },
);

test('an archived asset of the same model allows preselection', async () => {
  await storeAsset(database, 'FL-002', {...FORKLIFT, status: 'archived'});

  expect(await findPreselectedId(LIKELY_MATCH)).toBe('FL-003');
});

test('two blank models are not the same model', async () => {
  await storeAsset(database, 'LD-014', {name: 'Ladder', make: '', model: ''});

  expect(await findPreselectedId({assetId: 'AP-002', confidence: 0.95})).toBe(
    'AP-002',
  );
});

test.each([
  ['a label match', {assetId: 'FL-003', confidence: 1}],
  ['a manual choice', {assetId: 'FL-003'}],
])(
  '%s is preselected despite an asset of the same model',
  async (_description, match) => {
    await storeAsset(database, 'FL-002', FORKLIFT);

    expect(await findPreselectedId(match)).toBe('FL-003');
  },
);
