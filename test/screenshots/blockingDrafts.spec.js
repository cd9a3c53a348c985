const {signOutUser} = require('../e2e/support/accounts');
const {
  getButton,
  openLink,
  openTab,
  pressButton,
  pressRow,
  signInUser,
  submitCredentials,
} = require('../e2e/support/app');
const {failItem, startInspection} = require('../e2e/support/inspection');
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

test('a failed check that is left on a shared device', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await signInUser(page, staff);
  await startInspection(page, asset);
  await failItem(page, 1, {note: 'Casing is split', photo});
  await pressButton(page, 'Close');
  await captureScreen(page, 'unsubmitted-fault-exit');
  await pressRow(page, 'Finish it later');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await captureScreen(page, 'unsubmitted-fault-home');
  await signOutUser(page);
  await submitCredentials(page, admin);
  await getButton(page, 'Report it now').waitFor();
  await captureScreen(page, 'unsubmitted-fault-next-user');
});
