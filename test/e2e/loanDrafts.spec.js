const {createAsset} = require('./support/api');
const {getButton, pressButton, pressRow, signInUser} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {
  addEquipment,
  prepareHandover,
  pressAssetAction,
} = require('./support/loans');

test('a handover that is left unsigned keeps its borrower and photo', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await prepareHandover(page, {asset, borrower: admin, photo});

  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await page.getByRole('button', {name: /^Finish it later/}).click();
  await pressButton(page, 'Lend');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('button', {name: 'Photo 1 of 1'})).toBeVisible();
});

test('a handover whose asset was replaced does not resume under the first asset', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  const drill = await createAsset(admin, photo, {name: 'Combi drill'});
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Lend');
  await addEquipment(page, drill.name);
  await pressButton(page, `Remove ${asset.name}`);
  await pressButton(page, 'Close');
  await pressRow(page, 'Finish it later');

  await pressButton(page, 'Lend');

  await expect(getButton(page, `Remove ${asset.name}`)).toBeVisible();
  await expect(getButton(page, `Remove ${drill.name}`)).toHaveCount(0);
});
