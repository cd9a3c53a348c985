const {
  getButton,
  getText,
  openTab,
  pressButton,
  setControls,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {createRecognisableAsset, photographItem} = require('./support/identify');
const {createIssue, openIssueList} = require('./support/issues');
const {pressAssetAction} = require('./support/loans');
const {scanBarcode} = require('./support/scanner');

const openIdentify = async (page, user) => {
  await signInUser(page, user);
  await openTab(page, 'Assets');
  await getText(page, 'Circular saw').waitFor();
  await pressButton(page, 'Identify');
};

const addByPhoto = async page => {
  await pressButton(page, 'Scan');
  await pressButton(page, 'No label? Identify by photo');
  await photographItem(page);
  await pressButton(page, 'Confirm');
};

const photographLookAlikes = async (page, admin) => {
  await createRecognisableAsset(page, admin, {assetTag: 'SAW-1'});
  await createRecognisableAsset(page, admin, {assetTag: 'SAW-2'});
  await openIdentify(page, admin);
  await photographItem(page);
};

const chooseSearchResult = page =>
  page.getByRole('button', {name: 'Circular saw'}).click();

test('acceptance 2: another view of an asset is matched, and confirming opens it', async ({
  page,
  admin,
  staff,
}) => {
  await createRecognisableAsset(page, admin);
  await openIdentify(page, staff);

  await photographItem(page);
  await expect(page.getByRole('radio', {name: 'Circular saw'})).toBeChecked();
  await expect(getText(page, 'Your photo')).toBeVisible();
  await expect(getText(page, 'On record')).toBeVisible();
  await pressButton(page, 'Confirm');

  await expect(getButton(page, 'Start check')).toBeVisible();
});

test('look-alikes need a choice before Confirm', async ({page, admin}) => {
  await photographLookAlikes(page, admin);

  await pressButton(page, 'Confirm');

  await expect(
    getText(page, 'Check the tag and choose the equipment'),
  ).toBeVisible();
  await expect(page.getByRole('radio', {checked: true})).toHaveCount(0);
});

test('scanning the label decides between look-alikes', async ({
  page,
  admin,
}) => {
  await photographLookAlikes(page, admin);

  await pressButton(page, 'Scan label');
  await scanBarcode(page, 'SAW-2');

  await getButton(page, 'Start check').waitFor();
  await expect(getText(page, 'SAW-2')).toBeVisible();
});

test('a blocked candidate is named beside the selected one', async ({
  page,
  admin,
}) => {
  await createRecognisableAsset(page, admin, {assetTag: 'SAW-1'});
  const similarAsset = await createRecognisableAsset(page, admin, {
    assetTag: 'SAW-2',
  });
  await createIssue(admin, similarAsset);
  await openIdentify(page, admin);
  await photographItem(page);

  await page.getByRole('radio', {name: 'SAW-1'}).click();

  await expect(
    getText(page, 'SAW-2 also matches, and must not be used'),
  ).toBeVisible();
  await expect(getText(page, 'Check that the tag says SAW-1.')).toBeVisible();
});

test('a matched asset that requires a reinspection says so', async ({
  page,
  admin,
}) => {
  const issue = await createIssue(
    admin,
    await createRecognisableAsset(page, admin),
  );
  await admin.sendRequest(`POST /issues/${issue.id}/resolve`, {
    note: 'Guard replaced',
  });
  await openIdentify(page, admin);

  await photographItem(page);

  await getButton(page, 'Confirm').waitFor();
  await expect(getText(page, 'has not been re-checked yet')).toBeVisible();
});

test('"None of these" leads to the manual search', async ({
  page,
  admin,
  staff,
}) => {
  await createRecognisableAsset(page, admin);
  await openIdentify(page, staff);
  await photographItem(page);

  await pressButton(page, 'None of these');
  await chooseSearchResult(page);

  await expect(getButton(page, 'Start check')).toBeVisible();
});

test('a Supervisor saves an unmatched photo as a reference', async ({
  page,
  admin,
  supervisor,
}) => {
  const asset = await createRecognisableAsset(page, admin);
  await openIdentify(page, supervisor);
  await photographItem(page, 2);
  await getText(page, 'No match for your photo').waitFor();
  await chooseSearchResult(page);
  await page.getByRole('switch', {name: 'Add to its photos on record'}).click();

  await pressButton(page, 'Confirm');

  await getButton(page, 'Start check').waitFor();
  const {photoKeys} = await admin.sendRequest(`GET /assets/${asset.id}`);
  expect(photoKeys).toHaveLength(2);
});

test('a denied camera permission offers settings and search', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await setControls(page, {cameraPermission: false});

  await pressButton(page, 'Identify');

  await expect(getButton(page, 'Open settings')).toBeVisible();
  await pressButton(page, 'Search instead');
  await expect(getText(page, asset.assetTag)).toBeVisible();
});

test('offline, Take photo says that it needs a signal', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await getText(page, asset.assetTag).waitFor();
  await setControls(page, {isAirplaneMode: true});
  await pressButton(page, 'Identify');

  await pressButton(page, 'Take photo');

  await expect(getText(page, 'Matching a photo needs a signal')).toBeVisible();
});

test('a response slower than 10 s falls back to the manual search', async ({
  page,
  admin,
  asset,
}) => {
  await openIdentify(page, admin);
  await page.route('**/recognise', () => {});

  await photographItem(page);

  await expect(getText(page, 'Matching took too long')).toBeVisible({
    timeout: 30000,
  });
  await expect(getText(page, asset.assetTag)).toBeVisible();
});

test('a Supervisor exports QR labels as a PDF', async ({
  page,
  supervisor,
  asset,
}) => {
  await signInUser(page, supervisor);
  await openTab(page, 'Assets');
  await getText(page, asset.assetTag).waitFor();
  await pressButton(page, 'Asset list options');
  await page.getByRole('button', {name: 'Print QR labels'}).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Create PDF'),
  ]);

  expect(download.suggestedFilename()).toBe('kitproof-labels-all.pdf');
});

test('Report issue picks its asset by camera', async ({page, admin}) => {
  const asset = await createRecognisableAsset(page, admin);
  await signInUser(page, admin);
  await openIssueList(page);
  await getButton(page, 'Report issue').first().click();

  await pressButton(page, 'Scan');
  await photographItem(page);
  await pressButton(page, 'Confirm');

  await expect(getButton(page, `Remove ${asset.name}`)).toBeVisible();
});

test('Lend adds an asset picked by camera', async ({page, admin, asset}) => {
  await createRecognisableAsset(page, admin, {name: 'Impact driver'});
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Lend');

  await addByPhoto(page);

  await expect(getButton(page, 'Remove Impact driver')).toBeVisible();
  await expect(getButton(page, 'Remove Circular saw')).toBeVisible();
});

test('Lend refuses an out-of-service asset picked by camera', async ({
  page,
  admin,
  asset,
}) => {
  const blockedAsset = await createRecognisableAsset(page, admin, {
    name: 'Impact driver',
  });
  await createIssue(admin, blockedAsset);
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Lend');

  await addByPhoto(page);

  await expect(
    getText(page, 'Impact driver is out of service, so it cannot be lent.'),
  ).toBeVisible();
});
