const fs = require('node:fs');
const path = require('node:path');
const {emails, password} = require('../../dev/logins.json');
const {CACHE_DIRECTORY} = require('../../dev/scripts/environment');
const {
  buildTestUser,
  createApiClient,
  listRecords,
} = require('../e2e/support/api');
const {
  getButton,
  getText,
  openTab,
  pressButton,
  setControls,
} = require('../e2e/support/app');
const {waitForEmbeddings} = require('../e2e/support/identify');
const {captureScreen, signInDemoUser, test} = require('./support');

/** Points the camera at a demo asset. A newly seeded database may not have its embeddings yet. */
const selectCameraSample = async (page, assetTag) => {
  const admin = buildTestUser(
    await createApiClient()('POST /auth/login', {
      email: emails.admin,
      password,
    }),
  );
  const [asset] = await listRecords(admin, `/assets?search=${assetTag}`);
  const cameraSample = `${asset.name} ${assetTag}.jpg`;
  const photo = fs.readFileSync(
    path.join(CACHE_DIRECTORY, 'samples', cameraSample),
  );
  await waitForEmbeddings(admin, photo, [asset.id]);
  await setControls(page, {cameraSample});
};

test('candidates', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await selectCameraSample(page, 'PT-008');
  await pressButton(page, 'Identify');
  await captureScreen(page, 'identify-capture');
  await pressButton(page, 'Take photo');
  await getButton(page, 'Confirm').waitFor();
  await captureScreen(page, 'identify-out-of-service');
  await selectCameraSample(page, 'FL-003');
  await pressButton(page, 'Retake');
  await page.getByRole('radio', {name: 'FL-002'}).waitFor();
  await captureScreen(page, 'identify-look-alikes');
  await pressButton(page, 'Scan label');
  await captureScreen(page, 'identify-scan-label');
  await pressButton(page, 'Back to matches');
  await page.getByRole('radio', {name: 'FL-002'}).click();
  await captureScreen(page, 'identify-selected-look-alike');
  await pressButton(page, 'None of these');
  await page.getByRole('button', {name: 'PT-044'}).click();
  await captureScreen(page, 'identify-manual-choice');
});

test('fallbacks and labels', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openTab(page, 'Assets');
  await setControls(page, {cameraPermission: false});
  await pressButton(page, 'Identify');
  await captureScreen(page, 'identify-permission-denied');
  await setControls(page, {
    cameraPermission: true,
    cameraSample: 'Circular saw PT-008.jpg',
  });
  await page.route('**/recognise', async route => {
    await captureScreen(page, 'identify-matching');
    await route.fulfill({json: []});
  });
  await pressButton(page, 'Take photo');
  await getText(page, 'Find equipment').waitFor();
  await captureScreen(page, 'identify-no-match');
  await pressButton(page, 'Close');
  await setControls(page, {isAirplaneMode: true});
  await pressButton(page, 'Identify');
  await captureScreen(page, 'identify-offline');
  await pressButton(page, 'Close');
  await setControls(page, {isAirplaneMode: false});
  await pressButton(page, 'Asset list options');
  await page.getByRole('button', {name: 'Print QR labels'}).click();
  await captureScreen(page, 'identify-labels');
});
