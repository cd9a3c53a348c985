const {listRecords} = require('./support/api');
const {
  getButton,
  getText,
  openLink,
  openTab,
  pressButton,
  setControls,
  signInUser,
  submitCredentials,
  waitForHome,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {
  passAllItems,
  recordFailedInspection,
  startInspection,
  submitInspection,
} = require('./support/inspection');
const {refusePosts, waitUntilSynced} = require('./support/offline');

const getAssetCard = page =>
  page.getByRole('button', {name: /^Circular saw .* PT-001 · Leeds Depot/});

const relaunchApp = async page => {
  await page.reload();
  await waitForHome(page);
};

test.beforeEach(async ({page, staff, asset}) => {
  await signInUser(page, staff);
  await waitUntilSynced(page);
  await openTab(page, 'Assets');
  await page
    .getByRole('button', {name: asset.assetTag})
    .locator('img')
    .waitFor({state: 'attached'});
});

test('acceptance 8: an offline check survives a restart and is stored once with its photo', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await setControls(page, {isAirplaneMode: true});
  await recordFailedInspection(page, asset, photo);
  await relaunchApp(page);
  await expect(
    getText(page, '1 check and 1 photo not yet sent.'),
  ).toBeVisible();

  await setControls(page, {isAirplaneMode: false});
  await waitUntilSynced(page);

  const inspections = await listRecords(admin, '/inspections');
  expect(inspections).toMatchObject([{result: 'fail', recordedOffline: true}]);
  const {url} = await admin.sendRequest(
    `GET /media/${inspections[0].answers[1].photoKeys[0]}`,
  );
  expect((await fetch(url)).headers.get('Content-Type')).toBe('image/jpeg');
});

test('a cold start offline shows assets, their thumbnails and the last sync time', async ({
  page,
}) => {
  await setControls(page, {isAirplaneMode: true});

  await relaunchApp(page);
  await openTab(page, 'Assets');

  await expect(getAssetCard(page).locator('img')).toBeAttached();
  await expect(getText(page, /^Offline\. Last synced/)).toBeVisible();
});

test('a failure on one device shows on another without a refresh', async ({
  page,
  otherPage,
  admin,
  asset,
  photo,
}) => {
  await signInUser(otherPage, admin);

  await recordFailedInspection(otherPage, asset, photo);

  await expect(getAssetCard(page)).toContainText('Out of service');
});

test('another user sees that a photo is still uploading', async ({
  page,
  otherPage,
  admin,
  asset,
  photo,
}) => {
  await page.route('**/media', route => route.abort());
  await recordFailedInspection(page, asset, photo);
  await signInUser(otherPage, admin);

  await openLink(otherPage, `kitproof://assets/${asset.id}`);
  await pressButton(otherPage, 'Review');

  await expect(getText(otherPage, 'Photo still uploading')).toBeVisible();
});

test('an unsent failure blocks the asset for the next user and is sent as its author', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await page.route('**/inspections', route => route.abort());
  await recordFailedInspection(page, asset, photo);
  await openTab(page, 'More');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await submitCredentials(page, admin);
  await getButton(page, /^Sync: (Sending|Work is not getting)/).waitFor();
  await openTab(page, 'Assets');

  await expect(getAssetCard(page)).toContainText('Out of service');
  await page.unrouteAll();
  await setControls(page, {isAirplaneMode: false});
  await expect
    .poll(() => listRecords(admin, '/inspections'))
    .toMatchObject([{userId: staff.id}]);
});

test("the next user reports a deactivated user's unsent failure", async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await setControls(page, {isAirplaneMode: true});
  await recordFailedInspection(page, asset, photo);
  await admin.sendRequest(`PATCH /users/${staff.id}`, {active: false});
  await setControls(page, {isAirplaneMode: false});

  await submitCredentials(page, admin);

  await expect
    .poll(() => admin.sendRequest(`GET /assets/${asset.id}`))
    .toMatchObject({status: 'out_of_service'});
});

test("offline, a colleague's pass with the condition Unserviceable does not show as passed", async ({
  page,
  otherPage,
  admin,
  asset,
}) => {
  await signInUser(otherPage, admin);
  await startInspection(otherPage, asset);
  await passAllItems(otherPage);
  await submitInspection(otherPage, 'Unserviceable');
  await getAssetCard(page).getByText('Out of service').waitFor();
  await setControls(page, {isAirplaneMode: true});

  await getAssetCard(page).click();

  await expect(
    page.getByRole('button', {name: /^Power tool check Today/}),
  ).toContainText('Unserviceable');
});

test('a refused failed check can be retried but not discarded', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await refusePosts(page, '/inspections');
  await recordFailedInspection(page, asset, photo);
  await openTab(page, 'Home');
  await pressButton(page, 'Sync: Needs your attention');
  await expect(getText(page, 'it cannot be discarded')).toBeVisible();
  await expect(getButton(page, 'Discard')).toHaveCount(0);

  await page.unrouteAll();
  await pressButton(page, 'Retry');

  await expect(getText(page, 'Nothing waiting')).toBeVisible();
  expect(await listRecords(admin, '/inspections')).toHaveLength(1);
});

test('a full disk is reported and keeps the answers', async ({page, asset}) => {
  await startInspection(page, asset);
  await passAllItems(page);
  await page.getByRole('radio', {name: 'Good'}).click();

  await setControls(page, {isStorageFull: true});
  await pressButton(page, 'Submit check');
  await expect(getText(page, 'Free up some storage')).toBeVisible();
  await setControls(page, {isStorageFull: false});
  await pressButton(page, 'Submit check');

  await expect(getText(page, '7 passed')).toBeVisible();
});
