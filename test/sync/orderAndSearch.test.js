import {listAssets} from '@sync/queries/assets';
import {buildAsset} from '../fakes/assets';
import ruleCases from '../rule-cases.json';
import {startEngine} from './support';

const listPulledAssets = async (assets, filters) => {
  const engine = await startEngine();
  engine.server.assets = assets.map((fields, index) =>
    buildAsset({id: `asset-${index}`, siteId: 'york', ...fields}),
  );
  await engine.pullChanges();
  return listAssets(engine.database, {...filters, siteId: 'york'}, 30);
};

test.each(ruleCases.naturalOrder)('order: $name', async ({expectedAssets}) => {
  const assets = await listPulledAssets([...expectedAssets].reverse(), {});

  expect(assets).toMatchObject(expectedAssets);
});

test.each(ruleCases.search)(
  'search: $name',
  async ({asset, search, expectedIsMatch}) => {
    const assets = await listPulledAssets([asset], {search});

    expect(assets.length === 1).toBe(expectedIsMatch);
  },
);
