const {
  fillField,
  getText,
  openTab,
  pressButton,
  pressRow,
  signInUser,
} = require('../e2e/support/app');
const {importAssets} = require('../e2e/support/categories');
const {captureScreen, test} = require('./support');

const REGISTER = `Name,Tag,Category,Interval Days
Forklift 2.5 t,FL-001,Lift trucks,3
Reach truck,FL-002,Lift trucks,
Electric forklift,FL-003,Forklifts,
Extension ladder,LD-013,Ladders,
Four-gas detector,GD-002,Gas detectors,`;

const captureWithoutPhotos = (page, screenName) =>
  captureScreen(page, screenName, {hasPhotos: false});

test('categories', async ({page, admin, asset}) => {
  await importAssets(admin, asset, REGISTER);
  const {results} = await admin.sendRequest('GET /categories');
  for (const {id} of results.filter(({name}) =>
    ['Telehandlers', 'Vans'].includes(name),
  )) {
    await admin.sendRequest(`DELETE /categories/${id}`);
  }
  await signInUser(page, admin);
  await openTab(page, 'More');
  await pressRow(page, 'Categories');
  await getText(page, 'See starters').waitFor();
  await captureWithoutPhotos(page, 'categories-list');
  await pressButton(page, 'See starters');
  await page.getByRole('checkbox', {name: 'Vans'}).click();
  await captureWithoutPhotos(page, 'categories-starters');
  await pressButton(page, 'Add categories');
  await pressRow(page, 'Lift trucks');
  await captureWithoutPhotos(page, 'categories-detail');
  await pressButton(page, 'Edit category');
  await captureWithoutPhotos(page, 'categories-form');
  await pressRow(page, 'Weekly plant inspection');
  await fillField(page, 'Every', '14');
  await pressButton(page, 'Save check');
  await pressButton(page, 'Save category');
  await page.getByRole('switch', {name: 'Also reset'}).click();
  await captureWithoutPhotos(page, 'categories-preview');
  await pressButton(page, 'Save and apply');
  await pressButton(page, 'More actions');
  await pressRow(page, 'Merge into another');
  await pressButton(page, 'Merge into: Choose');
  await page.getByRole('radio', {name: 'Forklifts'}).click();
  await getText(page, 'What will happen').waitFor();
  await captureWithoutPhotos(page, 'categories-merge');
});

test('asset details', async ({page, admin, asset}) => {
  const assets = await importAssets(admin, asset, REGISTER);
  const {id} = assets.find(({assetTag}) => assetTag === 'FL-001');
  await admin.sendRequest(`PATCH /assets/${id}`, {
    make: 'Ridgeway',
    model: 'RC25',
    location: 'Loading bay',
    barcodes: ['5012345678900'],
    customFields: [{label: 'Safe working load', value: '2,500 kg'}],
  });
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await captureScreen(page, 'categories-asset-icons');
  await pressButton(page, 'Add asset');
  await fillField(page, 'Category', 'Lift trucks');
  await getText(page, 'Add make, model').scrollIntoViewIfNeeded();
  await captureWithoutPhotos(page, 'categories-asset-add');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');
  await page.getByRole('button', {name: 'FL-001'}).click();
  await getText(page, '2,500 kg').scrollIntoViewIfNeeded();
  await captureWithoutPhotos(page, 'categories-asset-detail');
  await pressButton(page, 'Edit asset');
  await captureWithoutPhotos(page, 'categories-asset-edit');
  await getText(page, 'Another detail').scrollIntoViewIfNeeded();
  await captureWithoutPhotos(page, 'categories-asset-edit-end');
});
