const {createAsset} = require('./support/api');
const {
  getButton,
  getText,
  openTab,
  pressButton,
  pressRow,
  setControls,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {
  failItem,
  passAllItems,
  submitInspection,
} = require('./support/inspection');
const {createIssue} = require('./support/issues');
const {createTaggedAssets, startSiteRound} = require('./support/rounds');
const {
  cutLabel,
  scanBarcode,
  scanImage,
  scanLabel,
} = require('./support/scanner');

test('an archived asset’s label says Do not use', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await createAsset(admin, photo);
  const label = await cutLabel(admin, asset);
  await admin.sendRequest(`POST /assets/${asset.id}/archive`, {});
  await signInUser(page, admin);
  await pressButton(page, 'Identify');

  await scanImage(page, label);

  await expect(
    page.getByRole('alert').filter({hasText: 'Do not use'}),
  ).toContainText('archived');
});

test('a Supervisor links an unknown barcode, which opens its asset', async ({
  page,
  supervisor,
  asset,
}) => {
  await signInUser(page, supervisor);
  await pressButton(page, 'Identify');
  await scanBarcode(page, '5012345678900', 'EAN13');

  await pressButton(page, 'Link to an asset');
  await page.getByRole('radio', {name: asset.name}).click();
  await pressButton(page, 'Link code');

  await getButton(page, 'Start check').waitFor();
  expect(await supervisor.sendRequest(`GET /assets/${asset.id}`)).toMatchObject(
    {barcodes: ['5012345678900']},
  );
});

test('Lend refuses a blocked asset with its reason', async ({
  page,
  admin,
  asset,
}) => {
  const issue = await createIssue(admin, asset);
  await signInUser(page, admin);
  await getText(page, issue.description).waitFor();
  await openTab(page, 'Loans');
  await pressButton(page, 'Lend');

  await scanLabel(page, admin, asset);

  await expect(getText(page, `${asset.assetTag} was not added`)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(issue.description);
});

test('an offline round continues after a failure and a restart', async ({
  page,
  admin,
  staff,
  photo,
}) => {
  const [saw] = await createTaggedAssets(admin, photo, ['Saw', 'Drill']);
  await signInUser(page, staff);
  await startSiteRound(page, 2);
  await setControls(page, {isAirplaneMode: true});
  await scanLabel(page, admin, saw);
  await passAllItems(page);
  await failItem(page, 2, {note: 'Guard sticks open', photo});
  await submitInspection(page, 'Poor');
  await pressButton(page, 'Continue round');
  await getText(page, 'PT-1: Do not use').waitFor();

  await page.reload();
  await pressRow(page, 'Site round');

  await expect(getText(page, '1 to go')).toBeVisible();
  await expect(getText(page, 'PT-1: Do not use')).toBeVisible();
});
