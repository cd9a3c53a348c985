const {
  getText,
  openTab,
  pressButton,
  pressRow,
  signInUser,
} = require('../e2e/support/app');
const {passAllItems} = require('../e2e/support/inspection');
const {createIssue} = require('../e2e/support/issues');
const {createTaggedAssets, submitPass} = require('../e2e/support/rounds');
const {scanBarcode, scanLabel} = require('../e2e/support/scanner');
const {captureScreen, test} = require('./support');

const NAMES = ['Circular saw', 'Combi drill', 'Angle grinder'];
const WITHOUT_PHOTOS = {hasPhotos: false};

test('a round', async ({page, admin, staff, photo}) => {
  const [saw] = await createTaggedAssets(admin, photo, NAMES.slice(0, 2));
  await signInUser(page, staff);
  await openTab(page, 'Checks');
  await pressButton(page, 'Start a round');
  await captureScreen(page, 'round-form', WITHOUT_PHOTOS);
  await pressButton(page, 'Start round of 2');
  await scanLabel(page, admin, saw);
  await passAllItems(page);
  await pressButton(page, 'Submit check');
  await captureScreen(page, 'round-score-required');
  await page.getByRole('radio', {name: 'Good'}).click();
  await pressButton(page, 'Submit check');
  await captureScreen(page, 'round-progress');
  await pressRow(page, 'Combi drill');
  await submitPass(page);
  await getText(page, 'Round complete').waitFor();
  await captureScreen(page, 'round-complete', WITHOUT_PHOTOS);
  await pressButton(page, 'Finish round');
  await getText(page, 'Round finished: 2 of 2 checked').waitFor();
});

test('pickers and unknown codes', async ({page, admin, photo}) => {
  const [saw, drill, grinder] = await createTaggedAssets(admin, photo, NAMES);
  await createIssue(admin, grinder);
  for (const {id} of [drill, grinder]) {
    await admin.sendRequest(`POST /assets/${id}/barcodes`, {barcode: 'SHARED'});
  }
  await signInUser(page, admin);
  await pressButton(page, 'Identify');
  await captureScreen(page, 'scan-identify', WITHOUT_PHOTOS);
  await scanBarcode(page, 'HIRE-77');
  await captureScreen(page, 'scan-unknown-code');
  await pressButton(page, 'New asset');
  await pressButton(page, 'Scan a barcode');
  await captureScreen(page, 'scan-form-sheet', WITHOUT_PHOTOS);
  await scanBarcode(page, 'SN-204418', 'DataMatrix');
  await getText(page, 'Barcode 2').waitFor();
  await captureScreen(page, 'scan-form-barcodes', WITHOUT_PHOTOS);
  await page.reload();
  await openTab(page, 'Loans');
  await pressButton(page, 'Lend');
  await scanBarcode(page, 'SHARED');
  await captureScreen(page, 'scan-shared-code');
  await pressRow(page.getByRole('dialog'), drill.name);
  await getText(page, 'PT-2 added').waitFor();
  await scanLabel(page, admin, grinder);
  await captureScreen(page, 'scan-lend-refusal');
  await pressButton(page, 'Search: 1 item');
  await captureScreen(page, 'scan-picker');
  await pressButton(page, 'Select all 2');
  await pressButton(page, 'Filters');
  await captureScreen(page, 'scan-picker-filters', WITHOUT_PHOTOS);
  await pressButton(page, 'Show results');
  await pressButton(page, 'Done');
  await pressButton(page, `Remove ${saw.name}`);
});
