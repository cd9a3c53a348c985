const fs = require('node:fs');
const path = require('node:path');
const {CACHE_DIRECTORY} = require('../../dev/scripts/environment');
const {
  fillField,
  getText,
  openLink,
  openTab,
  pressButton,
  setControls,
  signInUser,
} = require('../e2e/support/app');
const {
  addEquipment,
  chooseBorrower,
  createLoan,
  drawSignature,
  prepareHandover,
  recordCondition,
} = require('../e2e/support/loans');
const {
  captureScreen,
  openDemoAsset,
  signInDemoUser,
  test,
} = require('./support');

const recordDemoCondition = (page, name, assetTag, conditionName) =>
  recordCondition(
    page,
    {name},
    fs.readFileSync(
      path.join(CACHE_DIRECTORY, 'samples', `${name} ${assetTag}.jpg`),
    ),
    conditionName,
  );

const openItem = (page, name) =>
  page.getByRole('button', {name}).first().click();

test('the loan lists and records', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openTab(page, 'Loans');
  await captureScreen(page, 'loans-out');
  await openTab(page, 'Returned');
  await captureScreen(page, 'loans-returned');
  await openItem(page, 'LD-014');
  await getText(page, 'At return').waitFor();
  await getText(page, 'No notes yet.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'loans-record-returned');
});

test('an extended loan', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openDemoAsset(page, 'HN-101');
  await page
    .getByRole('tablist')
    .filter({hasText: 'Overview'})
    .getByRole('tab', {name: 'Loans'})
    .click();
  await captureScreen(page, 'loans-of-asset');
  await openItem(page, /Łukasz.*On loan/);
  await captureScreen(page, 'loans-record-open');
  await getText(page, 'No notes yet.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'loans-record-extended');
  await pressButton(page, 'Extend');
  await captureScreen(page, 'loans-extend');
});

test('a handover made offline', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openDemoAsset(page, 'PT-044');
  await pressButton(page, 'Lend');
  await addEquipment(page, 'Platform steps');
  await chooseBorrower(page, 'Sam Reed');
  await captureScreen(page, 'loans-lend-terms');
  await pressButton(page, 'Continue');
  await recordDemoCondition(page, 'Platform steps', 'LD-021', 'As new');
  await recordDemoCondition(page, 'Angle grinder 115 mm', 'PT-044', 'Good');
  await captureScreen(page, 'loans-lend-condition');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Confirm loan');
  await captureScreen(page, 'loans-lend-unsigned');
  await drawSignature(page);
  await captureScreen(page, 'loans-lend-signature');
  await setControls(page, {isAirplaneMode: true});
  await pressButton(page, 'Confirm loan');
  await captureScreen(page, 'loans-lend-result');
});

test('a return in worse condition made offline', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openDemoAsset(page, 'LF-005');
  await pressButton(page, 'Return');
  await captureScreen(page, 'loans-return-start');
  await recordDemoCondition(page, 'Chain hoist 1 t', 'LF-005', 'Poor');
  await getText(page, 'Returning anything else?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'loans-return-condition');
  await pressButton(page, 'Continue');
  await drawSignature(page);
  await captureScreen(page, 'loans-return-signature');
  await setControls(page, {isAirplaneMode: true});
  await pressButton(page, 'Confirm return');
  await captureScreen(page, 'loans-return-result');
});

test('a Supervisor reviews requests', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openTab(page, 'Loans');
  await openTab(page, 'Requests');
  await captureScreen(page, 'loans-requests');
  await openItem(page, 'Waiting');
  await captureScreen(page, 'loans-request');
  await pressButton(page, 'Decline');
  await captureScreen(page, 'loans-request-decline');
});

test('Staff request equipment', async ({page}) => {
  await signInDemoUser(page, 'staff');
  await openDemoAsset(page, 'PT-044');
  await captureScreen(page, 'loans-asset-actions');
  await pressButton(page, 'Request');
  await page.getByRole('radio', {name: 'Other date'}).click();
  await fillField(page, 'What is it for?', 'Cutting rebar in bay 2');
  await captureScreen(page, 'loans-request-form');
});

test('a conflict', async ({page, admin, staff, asset, photo}) => {
  await signInUser(page, admin);
  await openTab(page, 'Loans');
  await captureScreen(page, 'loans-empty');
  await createLoan(admin, {asset, borrower: admin, photo});
  const loan = await createLoan(admin, {
    asset,
    borrower: staff,
    photo,
    recordedOffline: true,
  });
  await openLink(page, `kitproof://loans/${loan.id}`);
  await captureScreen(page, 'loans-record-conflict');
  await pressButton(page, 'Settle');
  await captureScreen(page, 'loans-settle');
});

test('an unserviceable asset at the handover', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await prepareHandover(page, {
    asset,
    borrower: admin,
    photo,
    conditionName: 'Unserviceable',
  });
  await pressButton(page, 'Continue');
  await captureScreen(page, 'loans-lend-withdraw');
  await pressButton(page, 'Take out of service');
  await getText(page, 'No loan was recorded.').waitFor();
  await captureScreen(page, 'loans-lend-refused');
});
