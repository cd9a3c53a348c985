const {
  getButton,
  getText,
  openLink,
  pressButton,
  setControls,
  supplyFile,
  takePhoto,
} = require('../e2e/support/app');
const {
  openConditionStep,
  renderCasePhoto,
  takeUnrelatedReturnPhoto,
} = require('../e2e/support/condition');
const {signAndConfirm} = require('../e2e/support/loans');
const {captureScreen, test} = require('./support');

test('a retake and its suggestions', async ({page, admin}) => {
  await openConditionStep(page, admin);
  await captureScreen(page, 'condition-no-photo');
  await takePhoto(page, await renderCasePhoto(page, {filter: 'blur(8px)'}));
  await getButton(page, 'Retake').waitFor();
  await captureScreen(page, 'condition-retake');
  await supplyFile(
    getButton(page, 'Retake'),
    await renderCasePhoto(page, {angle: 0.1, rustRadius: 60}),
  );
  await page.getByRole('img', {name: 'Possible rust'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'condition-suggested');
  await takePhoto(page, await renderCasePhoto(page, {rustRadius: 146}));
  await getText(page, '1 of 5, Unserviceable').waitFor();
  await captureScreen(page, 'condition-unserviceable');
  await page.getByRole('radio', {name: 'Poor'}).click();
  await captureScreen(page, 'condition-overridden');
});

test('no suggestion arrives', async ({page, admin}) => {
  await openConditionStep(page, admin);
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

test('a return with a photo of another item', async ({page, admin}) => {
  const loan = await takeUnrelatedReturnPhoto(page, admin);
  await captureScreen(page, 'condition-unrelated');
  await page.getByRole('radio', {name: 'Good'}).click();
  const response = page.waitForResponse(`**/loans/${loan.id}/return`);
  await signAndConfirm(page, 'Confirm return');
  await response;
  await openLink(page, `kitproof://loans/${loan.id}`);
  await getButton(page, 'Mark as reviewed').waitFor();
  await captureScreen(page, 'condition-unrelated-review');
});
