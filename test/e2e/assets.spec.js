const {createAsset, generateEmail, PASSWORD} = require('./support/api');
const {
  fillField,
  fillSearch,
  getButton,
  getText,
  launchApp,
  openLink,
  openTab,
  pressButton,
  signInUser,
  submitCredentials,
  takePhoto,
} = require('./support/app');
const {expect, renderPhoto, test} = require('./support/fixtures');

const getAssetCard = (page, name) => page.getByRole('button', {name});

test('acceptance 1: a new organisation opens on the empty Home', async ({
  page,
}) => {
  await launchApp(page);
  await pressButton(page, 'Create organisation');
  await fillField(page, 'Organisation name', 'Aire Plant');
  await fillField(page, 'Your name', 'Alex Morgan');
  await fillField(page, 'Email address', generateEmail());
  await fillField(page, 'Password', PASSWORD);
  await fillField(page, 'Site name', 'Leeds Depot');
  await pressButton(page, 'Use my location');
  await getText(page, 'Found you').waitFor();

  await pressButton(page, 'Create organisation');

  await expect(getButton(page, 'Add your first asset')).toBeVisible();
});

test('an asset is added with a 12-megapixel photo', async ({page, admin}) => {
  await signInUser(page, admin);
  await pressButton(page, 'Add your first asset');
  await takePhoto(page, await renderPhoto(page, {width: 4032, height: 3024}));
  await fillField(page, 'Name', 'Circular saw');
  await fillField(page, 'Category', 'Portable tools');
  await pressButton(page, 'Checklist: Choose');
  await page.getByRole('radio', {name: 'Power tool check'}).click();

  await pressButton(page, 'Save asset');

  await expect(getButton(page, 'Start check')).toBeVisible();
  await expect(getText(page, 'PT-001')).toBeVisible();
});

test('Edit asset collapses the optional fields if all are blank', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${asset.id}`);

  await pressButton(page, 'Edit asset');

  await expect(
    getButton(page, 'Add make, model, location and more'),
  ).toBeVisible();
});

test('Edit asset expands the optional fields if one has a value', async ({
  page,
  admin,
  photo,
}) => {
  const asset = await createAsset(admin, photo, {make: 'Makita'});
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${asset.id}`);

  await pressButton(page, 'Edit asset');

  await expect(page.getByRole('textbox', {name: 'Make'})).toHaveValue('Makita');
});

test('a duplicate tag is reported under its field', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await createAsset(admin, photo, {assetTag: 'SAW-1'});
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await pressButton(page, 'Edit asset');
  await fillField(page, 'Tag', 'saw-1');

  await pressButton(page, 'Save asset');

  await expect(
    getText(page, 'Another asset already has this tag.'),
  ).toBeVisible();
});

test('an interval typed as "1,000" is saved as 1000 days', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await pressButton(page, 'Edit asset');
  await fillField(page, 'Checked every', '1,000');

  await pressButton(page, 'Save asset');

  await getText(page, 'Circular saw saved').waitFor();
  const {intervalDays} = await admin.sendRequest(`GET /assets/${asset.id}`);
  expect(intervalDays).toBe(1000);
});

test('leaving an edited form asks before discarding', async ({page, admin}) => {
  await signInUser(page, admin);
  await pressButton(page, 'Add your first asset');
  await fillField(page, 'Name', 'Hoist');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');

  await expect(getButton(page, 'Add your first asset')).toBeVisible();
});

test('an asset without history is deleted', async ({page, admin, asset}) => {
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete asset');

  await pressButton(
    page.getByRole('dialog', {name: 'Delete Circular saw (PT-001)?'}),
    'Delete asset',
  );

  await expect(getButton(page, 'Add your first asset')).toBeVisible();
});

test('a link received before sign-in opens its asset afterwards', async ({
  page,
  admin,
  asset,
}) => {
  await launchApp(page);
  await getButton(page, 'Sign in').waitFor();
  await openLink(page, `kitproof://assets/${asset.id}`);

  await submitCredentials(page, admin);

  await expect(getButton(page, 'Start check')).toBeVisible();
});

test('a tablet keeps the search and the selected asset on rotation', async ({
  page,
  admin,
  asset,
}) => {
  await page.setViewportSize({width: 1180, height: 820});
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await fillSearch(page, 'saw');
  await getAssetCard(page, asset.assetTag).click();

  await page.setViewportSize({width: 820, height: 1180});

  await expect(page.getByRole('searchbox')).toHaveValue('saw');
  await expect(getButton(page, 'Start check')).toBeVisible();
});

test.describe('the asset list', () => {
  test.beforeEach(async ({page, admin, photo}) => {
    await createAsset(admin, photo);
    await createAsset(admin, photo, {
      name: 'Extension ladder',
      category: 'Access',
      serial: 'LX-0042',
    });
    await signInUser(page, admin);
    await openTab(page, 'Assets');
    await getText(page, 'All 2').waitFor();
  });

  test('is searched by serial number', async ({page}) => {
    await fillSearch(page, 'lx-004');

    await expect(
      getAssetCard(page, /Circular saw|Extension ladder/),
    ).toHaveText([/Extension ladder/]);
  });

  test('is filtered by category', async ({page}) => {
    await pressButton(page, 'Filters');
    await page.getByRole('checkbox', {name: 'Power tools'}).click();
    await pressButton(page, 'Show results');

    await expect(
      getAssetCard(page, /Circular saw|Extension ladder/),
    ).toHaveText([/Circular saw/]);
  });

  test('shows an asset added elsewhere without a refresh', async ({
    page,
    admin,
    photo,
  }) => {
    await createAsset(admin, photo, {name: 'Chain hoist'});

    await expect(getAssetCard(page, 'Chain hoist')).toBeVisible();
  });
});
