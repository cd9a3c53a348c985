const {listRecords} = require('./support/api');
const {
  getText,
  openTab,
  pressButton,
  signInUser,
  startTapCounter,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {
  chooseBorrower,
  recordCondition,
  signAndConfirm,
} = require('./support/loans');
const {
  createTaggedAssets,
  startSiteRound,
  submitPass,
} = require('./support/rounds');
const {scanBarcode, scanLabel, waitForScanner} = require('./support/scanner');

// Of the starter template "Power tool check".
const ITEM_COUNT = 7;

test('a clean check takes N + 4 taps from Home to its result', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  await signInUser(page, staff);
  const getTapCount = await startTapCounter(page);

  await pressButton(page, 'Identify');
  await scanLabel(page, admin, asset);
  await pressButton(page, 'Start check');
  await submitPass(page);

  await page.getByRole('heading', {name: 'Check passed'}).waitFor();
  expect(await getTapCount()).toBe(ITEM_COUNT + 4);
  // One tap replaces both Done and Identify for the next asset.
  await pressButton(page, 'Scan next');
  await waitForScanner(page);
});

test('each further check in a round takes N + 2 taps', async ({
  page,
  admin,
  staff,
  photo,
}) => {
  const [saw, drill] = await createTaggedAssets(admin, photo, [
    'Saw',
    'Drill',
    'Grinder',
  ]);
  await signInUser(page, staff);
  await startSiteRound(page, 3);
  await scanLabel(page, admin, saw);
  await submitPass(page);
  const getTapCount = await startTapCounter(page);

  await scanLabel(page, admin, drill);
  await submitPass(page);

  await getText(page, 'PT-2: Check passed').waitFor();
  await waitForScanner(page);
  expect(await getTapCount()).toBe(ITEM_COUNT + 2);
});

test('lending five items with their photos takes 20 taps from Home', async ({
  page,
  admin,
  staff,
  photo,
}) => {
  const assets = await createTaggedAssets(admin, photo, [
    'Saw',
    'Drill',
    'Grinder',
    'Sander',
    'Planer',
  ]);
  await signInUser(page, admin);
  await getText(page, 'Checks due').waitFor();
  const getTapCount = await startTapCounter(page);

  await openTab(page, 'Loans');
  await pressButton(page, 'Lend');
  for (const {assetTag} of assets) {
    await scanBarcode(page, assetTag);
  }
  await scanLabel(page, admin, assets[0]);
  await getText(page, 'PT-1 is already in the list').waitFor();
  await pressButton(page, 'Continue with 5');
  await chooseBorrower(page, staff.name);
  await pressButton(page, 'Continue');
  for (const asset of assets) {
    await recordCondition(page, asset, photo);
  }
  await signAndConfirm(page, 'Confirm loan');
  await pressButton(page, 'Done');

  expect(await getTapCount()).toBe(20);
  await expect.poll(() => listRecords(admin, '/loans')).toHaveLength(5);
});
