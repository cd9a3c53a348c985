const {getAssetStatus} = require('./support/api');
const {getButton, getText, pressButton, signInUser} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {prepareHandover, pressAssetAction} = require('./support/loans');

test('an asset scored Unserviceable at the handover goes out of service and is not lent', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await prepareHandover(page, {
    asset,
    borrower: admin,
    photo,
    conditionName: 'Unserviceable',
  });

  await pressButton(page, 'Continue');
  await pressButton(page, 'Take out of service');

  await expect(getText(page, 'No loan was recorded.')).toBeVisible();
  await expect.poll(() => getAssetStatus(admin, asset)).toBe('out_of_service');
});

test('an asset scored Unserviceable and then removed from the handover can still be reported', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await prepareHandover(page, {
    asset,
    borrower: admin,
    photo,
    conditionName: 'Unserviceable',
  });
  await pressButton(page, 'Back');
  await pressButton(page, `Remove ${asset.name}`);

  await pressButton(page, 'Report it now');
  await pressButton(page, 'Take out of service');

  await expect.poll(() => getAssetStatus(admin, asset)).toBe('out_of_service');
});

test('an Unserviceable score in an unfinished handover blocks lending after a relaunch', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await prepareHandover(page, {
    asset,
    borrower: admin,
    photo,
    conditionName: 'Unserviceable',
  });
  await pressButton(page, 'Back');
  await getText(page, 'Do not use').waitFor();

  await page.reload();
  await getButton(page, 'Report it now').waitFor();
  await pressAssetAction(page, asset, 'Lend');

  await expect(getText(page, 'Circular saw cannot be lent')).toBeVisible();
});
