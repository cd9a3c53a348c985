const {createAsset, listRecords} = require('./support/api');
const {
  fillField,
  fillSearch,
  getButton,
  getText,
  openTab,
  pressButton,
  pressRow,
  setControls,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {createLoan} = require('./support/loans');

test.use({viewport: {width: 1180, height: 820}});

test.beforeEach(async ({page, admin, staff, asset, photo}) => {
  await createAsset(admin, photo, {name: 'Ladder'});
  await createLoan(admin, {asset, borrower: staff, photo});
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await getText(page, 'All 2').waitFor();
});

const selectAllAssets = page =>
  page.getByRole('checkbox', {name: 'Select all'}).click();

test('closing an asset returns to the table with its search', async ({
  page,
}) => {
  await fillSearch(page, 'reed');
  await pressRow(page, 'Circular saw');

  await pressButton(page, 'Close details');

  await expect(getButton(page, 'Sort by Tag')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('reed');
});

test('a bulk edit sends only the changed fields', async ({page}) => {
  await selectAllAssets(page);
  await pressButton(page, 'Edit');
  await fillField(page, 'Checked every', '14');
  const request = page.waitForRequest('**/assets/bulk-edit');

  await pressButton(page, 'Change 2 assets');

  await getText(page, '2 assets changed').waitFor();
  expect((await request).postDataJSON().changes).toEqual({intervalDays: 14});
});

test('bulk archiving names the asset that is on loan', async ({page}) => {
  await selectAllAssets(page);
  await pressButton(page, 'Archive');
  await page.getByRole('radio', {name: 'Sold'}).click();

  await pressButton(page, 'Archive 2 assets');

  await getText(page, '1 asset was not archived').waitFor();
  await expect(
    page.getByRole('button', {name: /^(Circular saw|Ladder)/}),
  ).toHaveText([/Circular saw/]);
});

test('a selection is moved offline', async ({page, admin}) => {
  await setControls(page, {isAirplaneMode: true});
  await selectAllAssets(page);
  await pressButton(page, 'Move');
  await fillField(page, 'Location', 'Bay 2');

  await pressRow(page, 'Move 2');
  await setControls(page, {isAirplaneMode: false});

  await expect
    .poll(() => listRecords(admin, '/assets'))
    .toMatchObject([{location: 'Bay 2'}, {location: 'Bay 2'}]);
});

for (const action of ['Assign check', 'Print labels']) {
  test(`${action} starts with the selection`, async ({page}) => {
    await selectAllAssets(page);

    await pressButton(page, action);

    await expect(page.getByRole('button', {name: /^Remove/})).toHaveCount(2);
  });
}
