const {createAsset} = require('./support/api');
const {
  fillField,
  fillSearch,
  getButton,
  getText,
  openLink,
  openTab,
  pressButton,
  pressRow,
  setControls,
  signInUser,
  takePhoto,
} = require('./support/app');
const {importAssets, openCategory} = require('./support/categories');
const {expect, test} = require('./support/fixtures');

test("a new asset takes its category's three checks", async ({
  page,
  admin,
  photo,
}) => {
  await signInUser(page, admin);
  await pressButton(page, 'Add your first asset');
  await takePhoto(page, photo);
  await fillField(page, 'Name', 'Forklift');
  await fillField(page, 'Category', 'lift t');
  await pressButton(page, 'Lift trucks');

  await pressButton(page, 'Save asset');

  await getText(page, 'Forklift saved').waitFor();
  const {results} = await admin.sendRequest('GET /assets');
  expect(results[0].schedules.map(({intervalUnit}) => intervalUnit)).toEqual([
    'day',
    'shift',
    'meter',
  ]);
});

test('a changed default says how many assets it affects before it applies', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  const differingAsset = await createAsset(admin, photo, {intervalDays: 30});
  const getIntervalDays = async ({id}) =>
    (await admin.sendRequest(`GET /assets/${id}`)).intervalDays;
  await signInUser(page, admin);
  await openCategory(page, 'Power tools');
  await pressButton(page, 'Edit category');
  await pressRow(page, 'Power tool check');
  await fillField(page, 'Every', '14');
  await pressButton(page, 'Save check');

  await pressButton(page, 'Save category');
  await getText(page, 'This changes 1 asset').waitFor();
  await pressButton(page, 'Keep editing');
  expect(await getIntervalDays(asset)).toBe(7);
  await pressButton(page, 'Save category');
  await pressButton(page, 'Save and apply');

  await getText(page, 'Power tools saved').waitFor();
  expect(await getIntervalDays(asset)).toBe(14);
  expect(await getIntervalDays(differingAsset)).toBe(30);
});

test('a merged category leaves the list', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await createAsset(admin, photo, {category: 'Saws'});
  await signInUser(page, admin);
  await openCategory(page, 'Saws');
  await pressButton(page, 'More actions');
  await pressRow(page, 'Merge into another');
  await pressButton(page, 'Merge into: Choose');
  await page.getByRole('radio', {name: asset.category}).click();
  await getText(page, '1 asset moves to Power tools').waitFor();

  await pressButton(page, 'Merge categories');

  await expect(
    page.getByRole('button', {name: /^Power tools 2 assets/}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: /^Saws/})).toBeHidden();
});

test('an imported asset is edited, and found offline by its make', async ({
  page,
  admin,
  asset,
}) => {
  const [{id}] = await importAssets(
    admin,
    asset,
    'Name,Tag\nPodium steps,LD-030',
  );
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${id}`);
  await pressButton(page, 'Edit asset');
  await pressButton(page, 'Add make, model, location and more');
  await fillField(page, 'Make', 'Zarges');
  await pressButton(page, 'Add Safe working load');
  await fillField(page, 'Value of detail 1', '150 kg');
  await admin.sendRequest(`PATCH /assets/${id}`, {name: 'Low podium'});

  await pressButton(page, 'Save asset');

  await getText(page, 'Low podium saved').waitFor();
  await expect(getText(page, '150 kg')).toBeVisible();
  await setControls(page, {isAirplaneMode: true});
  await getButton(page, 'Back').click();
  await openTab(page, 'Assets');
  await fillSearch(page, 'zarges');
  await expect(getText(page, /^All 1$/)).toBeVisible();
});
