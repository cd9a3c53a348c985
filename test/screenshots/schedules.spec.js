const {
  openLink,
  openTab,
  pressButton,
  pressRow,
  signInUser,
} = require('../e2e/support/app');
const {startInspection} = require('../e2e/support/inspection');
const {
  answerWithReading,
  createForklift,
  createReading,
} = require('../e2e/support/schedules');
const {captureScreen, test} = require('./support');

const WITHOUT_PHOTOS = {hasPhotos: false};

test('schedules', async ({page, admin, photo}) => {
  const {asset} = await createForklift(admin, photo);
  await signInUser(page, admin);
  await openTab(page, 'Checks');
  await openTab(page, 'Upcoming');
  await captureScreen(page, 'schedules-assignments');
  await openLink(page, `kitproof://assets/${asset.id}`);
  await captureScreen(page, 'schedules-asset');
  await pressButton(page, 'Edit: What it needs');
  await captureScreen(page, 'schedules-list', WITHOUT_PHOTOS);
  await pressRow(page, 'Service');
  await captureScreen(page, 'schedules-form', WITHOUT_PHOTOS);
});

test('meter readings', async ({page, admin, photo}) => {
  const {asset, weeklyTemplate: template} = await createForklift(admin, photo);
  await createReading(admin, {asset, template, reading: 1321});
  const flagged = await createReading(admin, {asset, template, reading: 132});
  await signInUser(page, admin);
  await openLink(page, `kitproof://inspections/${flagged.id}`);
  await captureScreen(page, 'meter-flagged');
  await pressButton(page, 'Accept: Meter reading');
  await captureScreen(page, 'meter-acceptance', WITHOUT_PHOTOS);
  await pressButton(page, 'Cancel');
  await startInspection(page, asset);
  await captureScreen(page, 'meter-inspection-choice', WITHOUT_PHOTOS);
  await pressRow(page.getByRole('dialog'), 'Pre-use check');
  await answerWithReading(page, '132');
  await captureScreen(page, 'meter-item', WITHOUT_PHOTOS);
  await pressButton(page, 'Submit check');
  await captureScreen(page, 'meter-confirmation', WITHOUT_PHOTOS);
});
