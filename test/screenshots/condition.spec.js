const {
  getButton,
  getText,
  pressButton,
  setControls,
  supplyFile,
  takePhoto,
} = require('../e2e/support/app');
const {
  openConditionStep,
  renderCasePhoto,
} = require('../e2e/support/condition');
const {captureScreen, test} = require('./support');

test.beforeEach(({page, admin}) => openConditionStep(page, admin));

test('a retake and its suggestions', async ({page}) => {
  await captureScreen(page, 'condition-no-photo');
  await takePhoto(page, await renderCasePhoto(page, {filter: 'blur(8px)'}));
  await getButton(page, 'Retake').waitFor();
  await captureScreen(page, 'condition-retake');
  await supplyFile(
    getButton(page, 'Retake'),
    await renderCasePhoto(page, {angle: 0.1, rustRadius: 60}),
  );
  await getText(page, '3 of 5, Fair').waitFor();
  await captureScreen(page, 'condition-suggested');
  await takePhoto(page, await renderCasePhoto(page, {rustRadius: 146}));
  await getText(page, '1 of 5, Unserviceable').waitFor();
  await captureScreen(page, 'condition-unserviceable');
  await page.getByRole('radio', {name: 'Poor'}).click();
  await captureScreen(page, 'condition-overridden');
});

test('no suggestion arrives', async ({page}) => {
  // A handler that never answers leaves the request pending until the app's timeout.
  await page.route('**/assess', () => {});
  await takePhoto(page, await renderCasePhoto(page));
  await captureScreen(page, 'condition-pending');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'condition-timeout');
  await setControls(page, {isAirplaneMode: true});
  await pressButton(page, 'Submit check');
  await captureScreen(page, 'condition-offline');
});
