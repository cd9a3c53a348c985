const fs = require('node:fs');
const {API_URL, listRecords} = require('./support/api');
const {
  getText,
  openLink,
  openTab,
  pressButton,
  pressRow,
  setControls,
  signInUser,
  startTapCounter,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {startInspection} = require('./support/inspection');
const {
  chooseOption,
  createInventory,
  openStocktakes,
  scanTags,
  startStocktake,
  startTransfer,
} = require('./support/inventory');
const {waitUntilSynced} = require('./support/offline');
const {shareFile} = require('./support/reports');
const {scanLabel} = require('./support/scanner');

const MAX_TAP_COUNT = 7;

test('an offline move takes at most 7 taps, and the geofence follows at once', async ({
  page,
  admin,
  photo,
}) => {
  const {otherSite, saw, drill} = await createInventory(admin, photo);
  await signInUser(page, admin);
  await waitUntilSynced(page);
  await setControls(page, {isAirplaneMode: true});
  const getTapCount = await startTapCounter(page);

  await startTransfer(page);
  await scanTags(page, [drill]);
  await scanLabel(page, admin, saw);
  await pressButton(page, 'Continue with 2');
  await pressButton(page, 'Site: Choose');
  await chooseOption(page, 'York Yard');
  await pressButton(page, 'Bay 2');
  await pressButton(page, 'Move 2 items');

  await expect(
    getText(page, '2 items moved to York Yard, Bay 2'),
  ).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await startInspection(page, saw);
  await expect(getText(page, /km from York Yard/)).toBeVisible();
  await setControls(page, {isAirplaneMode: false});
  await expect
    .poll(() => admin.sendRequest(`GET /assets/${drill.id}`))
    .toMatchObject({siteId: otherSite.id, location: 'Bay 2'});
});

test('Staff count a site in at most 7 taps', async ({
  page,
  admin,
  staff,
  photo,
}) => {
  const {saw, drill, hoist} = await createInventory(admin, photo);
  await signInUser(page, staff);
  await waitUntilSynced(page);
  const getTapCount = await startTapCounter(page);

  await startStocktake(page, 'Leeds Depot');
  await scanTags(page, [saw, hoist]);
  await pressButton(page, 'Review');
  await pressButton(page, 'Finish');

  await expect(
    page.getByRole('button', {name: '1 not found 1 unexpected 1 found'}),
  ).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await pressRow(page, 'Leeds Depot');
  await expect(getText(page, `${drill.assetTag} · not seen yet`)).toBeVisible();
  await pressRow(page, hoist.name);
  await expect(getText(page, 'Stocktake · Leeds Depot')).toBeVisible();
});

test('an offline stocktake resumes after a restart, corrects the register and exports', async ({
  page,
  admin,
  photo,
}) => {
  const {saw, drill, hoist} = await createInventory(admin, photo);
  await signInUser(page, admin);
  await waitUntilSynced(page);
  await setControls(page, {isAirplaneMode: true});
  await startStocktake(page, 'Leeds Depot');
  await scanTags(page, [saw]);
  await pressButton(page, 'Review');
  await getText(page, 'not seen yet').waitFor();

  await page.reload();
  await pressRow(page, 'Leeds Depot');
  await scanTags(page, [hoist]);
  await pressButton(page, 'Review');
  await pressButton(page, 'Move here: Unexpected');
  await pressButton(page, 'Mark as missing: Not found');
  await pressButton(page, 'Mark as missing');
  await getText(page, `${drill.assetTag} · marked as missing`).waitFor();
  await pressButton(page, 'Finish');
  await setControls(page, {isAirplaneMode: false});
  await openStocktakes(page);
  await page.getByRole('button', {name: /1 not found.*2 found/}).click();
  const download = await shareFile(page, 'Export spreadsheet');

  expect(fs.readFileSync(await download.path(), 'utf8')).toContain(
    `"not_found","${drill.assetTag}"`,
  );
  expect(
    await listRecords(admin, `/assets?siteId=${saw.siteId}`),
  ).toMatchObject([
    {id: hoist.id, status: 'available'},
    {id: saw.id, status: 'available'},
    {id: drill.id, status: 'out_of_service'},
  ]);
});

test('a Supervisor prints one small label on a partly used sheet', async ({
  page,
  supervisor,
  asset,
}) => {
  await signInUser(page, supervisor);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Print QR label');
  await chooseOption(page, 'Small');
  await page.getByRole('switch', {name: 'My first sheet is part used'}).click();
  await chooseOption(page, '37');

  const [request, download] = await Promise.all([
    page.waitForRequest('**/assets/labels.pdf'),
    shareFile(page, 'Create PDF'),
  ]);

  expect(request.postDataJSON()).toEqual({
    assetIds: [asset.id],
    size: 'small',
    startPosition: 37,
  });
  expect(download.suggestedFilename()).toBe('kitproof-labels-selection.pdf');
});

test('the label page shows the readiness without JavaScript once an Admin allows it', async ({
  browser,
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await openTab(page, 'More');
  await pressRow(page, 'Settings');
  const setting = page.getByRole('switch', {name: 'Public status'});
  await setting.click();
  await pressButton(page, 'Turn on');
  await expect(setting).toBeChecked();

  const labelPage = await browser.newPage({javaScriptEnabled: false});
  await labelPage.goto(`${API_URL}/a/${asset.id}`);

  await expect(labelPage.getByText('Check first')).toBeVisible();
  await labelPage.close();
});
