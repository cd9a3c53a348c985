const {
  fillField,
  fillSearch,
  getText,
  openTab,
  pressButton,
  pressRow,
} = require('../e2e/support/app');
const {captureScreen, signInDemoUser, test} = require('./support');

const WITHOUT_PHOTOS = {hasPhotos: false};

const startSelection = async page => {
  await pressButton(page, 'Asset list options');
  await pressRow(page, 'Select assets');
  await getText(page, '0 selected').waitFor();
};

test('the register and a bulk edit', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openTab(page, 'Assets');
  await captureScreen(page, 'register');
  await startSelection(page);
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'register-selection', WITHOUT_PHOTOS);
  await pressButton(page, 'Edit');
  await fillField(page, 'Make', 'Makita');
  await captureScreen(page, 'register-edit', WITHOUT_PHOTOS);
});

test('archiving assets that are on loan', async ({page, viewport}) => {
  await signInDemoUser(page, 'supervisor');
  await openTab(page, 'Assets');
  await page.getByRole('radio', {name: /^On loan [1-9]/}).click();
  await startSelection(page);
  await pressRow(page, 'Select all');
  if (viewport.width < 768) {
    await pressButton(page, 'Actions');
    await captureScreen(page, 'register-actions', WITHOUT_PHOTOS);
  }
  await pressButton(page, 'Archive');
  await page.getByRole('radio', {name: 'Sold'}).click();
  await captureScreen(page, 'register-archive', WITHOUT_PHOTOS);
  await pressRow(page, 'Archive \\d');
  await getText(page, 'Out on loan').waitFor();
  await captureScreen(page, 'register-refusals', WITHOUT_PHOTOS);
});

test('the register, for Staff', async ({page, viewport}) => {
  await signInDemoUser(page, 'staff');
  await openTab(page, 'Assets');
  await captureScreen(page, 'register-staff');
  if (viewport.width < 768) {
    await pressButton(page, 'Sort by');
    await captureScreen(page, 'register-sort', WITHOUT_PHOTOS);
    await pressButton(page, 'Close');
  } else {
    await page.getByRole('button', {name: 'Tag: '}).nth(24).click();
    await captureScreen(page, 'register-two-panes');
    await pressButton(page, 'Close details');
  }
  await fillSearch(page, 'crane');
  await captureScreen(page, 'register-no-results', WITHOUT_PHOTOS);
});
