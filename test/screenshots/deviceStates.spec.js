const {
  fillField,
  getText,
  openTab,
  pressButton,
  setControls,
  signInUser,
  takePhoto,
} = require('../e2e/support/app');
const {
  getAnswer,
  getItem,
  passAllItems,
  startInspection,
  submitInspection,
} = require('../e2e/support/inspection');
const {refusePosts} = require('../e2e/support/offline');
const {captureScreen, test} = require('./support');

const NO_PHOTOS = {hasPhotos: false};

test('a server error, and then a refusal', async ({page, staff, asset}) => {
  await signInUser(page, staff);
  await refusePosts(page, '/inspections', {status: 500, code: 'server_error'});
  await startInspection(page, asset);
  await passAllItems(page);
  await submitInspection(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Sync: Work is not getting through');
  await captureScreen(page, 'sync-server-error', NO_PHOTOS);

  await pressButton(page, 'Back');
  await setControls(page, {backgroundTask: 'disabled', isAirplaneMode: true});
  await pressButton(page, 'Sync: Waiting for a signal');
  await captureScreen(page, 'sync-background-off', NO_PHOTOS);

  await pressButton(page, 'Back');
  await openTab(page, 'Checks');
  await openTab(page, 'Done');
  await pressButton(page, /Passed.*Not yet sent/);
  await captureScreen(page, 'record-unsent', NO_PHOTOS);
  await refusePosts(page, '/inspections');
  await setControls(page, {isAirplaneMode: false});
  await getText(page, 'The server refused it').waitFor();
  await captureScreen(page, 'record-refused', NO_PHOTOS);
});

test('approximate location, and a kill behind the camera', async ({
  page,
  staff,
  asset,
  photo,
}) => {
  await signInUser(page, staff);
  await setControls(page, {preciseLocationPermission: false});
  await startInspection(page, asset);
  await getText(page, 'Precise location is off').waitFor();
  await captureScreen(page, 'check-approximate-location', NO_PHOTOS);

  await setControls(page, {
    preciseLocationPermission: true,
    isKilledByCamera: true,
  });
  await getAnswer(page, 1, 'Fail').click();
  await fillField(page, 'What is wrong?', 'Guard sticks open');
  await takePhoto(getItem(page, 1), photo);
  await getText(page, 'Your photo and your work were kept').waitFor();
  await captureScreen(page, 'check-photo-recovered', NO_PHOTOS);
});
