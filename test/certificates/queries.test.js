import {countAssets} from '@sync/queries/assets';
import {
  countUncertifiedAssets,
  listUsedCategoryNames,
} from '@sync/queries/certificates';
import {buildAsset} from '../fakes/assets';
import {startEngine} from '../sync/support';

const EXPIRES_AT = '2030-06-12T23:00:00Z';
const SUMMARY = {
  certificateTypeId: 'examination',
  certificateId: 'certificate-1',
  requiredAt: '2030-01-01T00:00:00Z',
  expiresOn: '2030-06-12',
  expiresAt: EXPIRES_AT,
};

let database;

beforeEach(async () => {
  const engine = await startEngine();
  engine.server.assets = [
    buildAsset({id: 'saw', category: 'Lifting', certificates: [SUMMARY]}),
    buildAsset({id: 'sling', category: 'Lifting', status: 'archived'}),
    buildAsset({id: 'tower', category: 'Access', status: 'archived'}),
  ];
  await engine.pullChanges();
  database = engine.database;
});

test.each([
  [{readiness: 'ready'}, [1, 0]],
  [{readiness: 'blocked'}, [0, 1]],
  [{status: 'available'}, [1, 0]],
  [{status: 'out_of_service'}, [0, 1]],
  [{isLendable: true}, [1, 0]],
])(
  'the filter %j counts %j just before and at the expiry',
  async (filters, expectedCounts) => {
    const counts = await Promise.all(
      [-1, 0].map(offsetMs =>
        countAssets(database, {
          ...filters,
          nowMs: Date.parse(EXPIRES_AT) + offsetMs,
        }),
      ),
    );

    expect(counts).toEqual(expectedCounts);
  },
);

test.each([
  ['examination', '2030-06-12', 0],
  ['examination', '2030-06-13', 1],
  ['calibration', '2030-06-12', 1],
])(
  'requiring %s from %s blocks %i assets',
  async (certificateTypeId, date, expectedCount) => {
    const count = await countUncertifiedAssets(database, {
      categoryName: 'Lifting',
      certificateTypeId,
      date,
    });

    expect(count).toBe(expectedCount);
  },
);

test('a category with only archived assets is unused', async () => {
  expect(await listUsedCategoryNames(database, ['Access', 'Lifting'])).toEqual([
    'Lifting',
  ]);
});
