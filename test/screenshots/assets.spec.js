const {
  fillField,
  openTab,
  pressButton,
  signInUser,
} = require('../e2e/support/app');
const {captureScreen, signInDemoUser, test} = require('./support');

test('asset list and detail', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openTab(page, 'Assets');
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', {name: 'Leeds Depot'}).click();
  await captureScreen(page, 'assets-filters');
  await pressButton(page, 'Show results');
  await captureScreen(page, 'assets-list');
  await fillField(page, 'Name, tag or serial number', 'crane');
  await captureScreen(page, 'assets-no-results');
  await pressButton(page, 'Clear search');
  await page.getByRole('button', {name: 'PT-008'}).click();
  await captureScreen(page, 'assets-detail');
  await pressButton(page, 'Edit asset');
  await captureScreen(page, 'assets-edit');
});

test('first asset', async ({page, admin}) => {
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await captureScreen(page, 'assets-empty');
  await pressButton(page, 'Add your first asset');
  await pressButton(page, 'Save asset');
  await captureScreen(page, 'assets-form-errors');
});
