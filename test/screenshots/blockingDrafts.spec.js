const {
  getButton,
  openLink,
  openTab,
  pressButton,
  signInUser,
} = require('../e2e/support/app');
const {createLoanRequest, pressAssetAction} = require('../e2e/support/loans');
const {captureScreen, test} = require('./support');

test('an unfinished critical report', async ({page, admin, staff, asset}) => {
  const {id} = await createLoanRequest(staff, asset);
  await admin.sendRequest(`POST /loan-requests/${id}/approve`);
  await signInUser(page, staff);
  await pressAssetAction(page, asset, 'Report issue');
  await page.getByRole('radio', {name: 'Critical'}).click();
  await pressButton(page, 'Close');
  await page.getByRole('button', {name: 'Finish it later'}).click();
  await getButton(page, 'Finish').waitFor();
  await captureScreen(page, 'unsubmitted-fault-asset');
  await pressButton(page, 'Back');
  await openTab(page, 'Assets');
  await captureScreen(page, 'unsubmitted-fault-list');
  await openLink(page, `kitproof://loan-requests/${id}`);
  await captureScreen(page, 'unsubmitted-fault-request');
});
