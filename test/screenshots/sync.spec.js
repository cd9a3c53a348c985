const {
  getText,
  pressButton,
  setControls,
  signInUser,
} = require('../e2e/support/app');
const {
  passAllItems,
  recordFailedInspection,
  startInspection,
  submitInspection,
} = require('../e2e/support/inspection');
const {refusePosts} = require('../e2e/support/offline');
const {SAW_PHOTO_FIXTURE} = require('./samples');
const {captureScreen, test} = require('./support');

test.use(SAW_PHOTO_FIXTURE);

test('a photo that is uploading', async ({page, staff, asset, photo}) => {
  await signInUser(page, staff);
  await page.route('**/media', () => {});
  await recordFailedInspection(page, asset, photo);
  await pressButton(page, 'Sync: Sending your work');
  await captureScreen(page, 'sync-sending');
});

test('a refused failed check', async ({page, staff, asset, photo}) => {
  await signInUser(page, staff);
  await refusePosts(page, '/inspections');
  await recordFailedInspection(page, asset, photo);
  await pressButton(page, 'Sync: Needs your attention');
  await getText(page, 'it cannot be discarded').waitFor();
  await captureScreen(page, 'sync-refused-failure');
});

test('sync screen', async ({page, staff, asset, photo}) => {
  await signInUser(page, staff);
  await pressButton(page, 'Sync: Up to date');
  await captureScreen(page, 'sync-empty');
  await refusePosts(page, '/inspections');
  await startInspection(page, asset);
  await passAllItems(page);
  await submitInspection(page);
  await pressButton(page, 'Done');
  await captureScreen(page, 'sync-home-refused');
  await setControls(page, {isAirplaneMode: true});
  await recordFailedInspection(page, asset, photo);
  await pressButton(page, 'Sync: Waiting for a signal');
  await captureScreen(page, 'sync-unsent');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'sync-discard');
});
