const {API_URL, createAsset} = require('../e2e/support/api');
const {
  openTab,
  pressButton,
  pressRow,
  signInUser,
} = require('../e2e/support/app');
const {
  chooseOption,
  createInventory,
  openStocktakes,
  scanTags,
  startTransfer,
} = require('../e2e/support/inventory');
const {createLoan} = require('../e2e/support/loans');
const {waitUntilSynced} = require('../e2e/support/offline');
const {captureScreen, test} = require('./support');

test('a stocktake, a move and labels', async ({page, admin, staff, photo}) => {
  const captureStep = name =>
    captureScreen(page, `inventory-${name}`, {hasPhotos: false});
  const {saw, drill, hoist} = await createInventory(admin, photo);
  const asset = await createAsset(admin, photo);
  await createLoan(admin, {asset, borrower: staff, photo});
  await signInUser(page, admin);
  await waitUntilSynced(page);

  await openStocktakes(page);
  await captureStep('stocktakes-empty');
  await pressButton(page, 'Start a stocktake');
  await captureStep('stocktake-scope');
  await chooseOption(page, 'Leeds Depot');
  await scanTags(page, [saw, hoist]);
  await captureStep('stocktake-scanning');
  await pressButton(page, 'Review');
  await captureStep('stocktake-result');
  await pressButton(page, 'Finish');
  await page.getByRole('button', {name: '1 not found'}).waitFor();
  await captureStep('stocktakes');
  await pressButton(page, 'Back');

  await startTransfer(page);
  await scanTags(page, [saw, drill]);
  await captureStep('transfer-scanning');
  await pressButton(page, 'Continue with 2');
  await pressButton(page, 'Site: Choose');
  await chooseOption(page, 'York Yard');
  await captureStep('transfer-destination');
  await pressButton(page, 'Move 2 items');

  await openTab(page, 'Assets');
  await pressButton(page, 'Asset list options');
  await pressRow(page, 'Print QR labels');
  await page.getByRole('switch', {name: 'My first sheet is part used'}).click();
  await captureStep('labels');
  await admin.sendRequest('PATCH /organisation', {isStatusPublic: true});
  await page.goto(`${API_URL}/a/${saw.id}`);
  await captureStep('label-page');
});
