const {listRecords, uploadPhoto} = require('../e2e/support/api');
const {
  fillField,
  getText,
  openLink,
  openTab,
  pressButton,
  pressRow,
  setControls,
  signInUser,
} = require('../e2e/support/app');
const {createIssue} = require('../e2e/support/issues');
const {
  addEquipment,
  chooseBorrower,
  createLoan,
  createLoanRequest,
  drawSignature,
  prepareHandover,
  pressAssetAction,
  recordCondition,
  returnAsset,
  returnLoan,
  signAndConfirm,
} = require('../e2e/support/loans');
const {readCameraSample, SAW_PHOTO_FIXTURE} = require('./samples');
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
    readCameraSample(name, assetTag),
    conditionName,
  );

const openItem = (page, name) =>
  page.getByRole('button', {name}).first().click();

/** Uploads the name of `signer` in italics as a signature, and resolves to its key. */
const uploadSignature = async (page, author, signer) => {
  const dataUrl = await page.evaluate(name => {
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d');
    context.font = 'italic 44px serif';
    context.textAlign = 'center';
    context.fillText(name, canvas.width / 2, 90);
    return canvas.toDataURL();
  }, signer.name);
  return uploadPhoto(
    author,
    Buffer.from(dataUrl.split(',')[1], 'base64'),
    'signature',
  );
};

test.use(SAW_PHOTO_FIXTURE);

test('the loan lists and records', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openTab(page, 'Loans');
  await captureScreen(page, 'loans-out');
  await openTab(page, 'Overdue');
  await captureScreen(page, 'loans-overdue');
  await fillField(page, 'Person, asset or tag', 'Crane');
  await captureScreen(page, 'loans-no-results');
  await fillField(page, 'Person, asset or tag', '');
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
  await drawSignature(page);
  await captureScreen(page, 'loans-lend-signature');
  await pressButton(page, 'Clear');
  await pressButton(page, 'Confirm loan');
  await captureScreen(page, 'loans-lend-unsigned');
  await drawSignature(page);
  await setControls(page, {isAirplaneMode: true});
  await pressButton(page, 'Confirm loan');
  await captureScreen(page, 'loans-lend-result');
  await openLink(page, 'kitproof://checks');
  await page.getByRole('tab', {name: 'Upcoming'}).waitFor();
  await openTab(page, 'Loans');
  await captureScreen(page, 'loans-out-unsent');
  await openItem(page, /PT-044.*Not yet sent/);
  await captureScreen(page, 'loans-record-unsent');
});

test('a handover with restrictions', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await createIssue(admin, asset, {
    severity: 'medium',
    description: 'Side handle is missing',
  });
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Lend');
  await chooseBorrower(page, staff.name);
  await captureScreen(page, 'loans-lend-terms-restricted');
  await pressButton(page, 'Continue');
  await recordCondition(page, asset, photo);
  await pressButton(page, 'Continue');
  await drawSignature(page);
  await captureScreen(page, 'loans-lend-signature-restricted');
  await createIssue(admin, asset, {
    severity: 'low',
    description: 'Case catch is broken',
  });
  await getText(page, 'Read them, then sign again.').waitFor();
  await captureScreen(page, 'loans-lend-signature-invalidated');
  await drawSignature(page);
  await pressButton(page, 'Confirm loan');
  await getText(page, 'Loan recorded').waitFor();
  await captureScreen(page, 'loans-lend-result-restricted');
  const [loan] = await listRecords(admin, '/loans');
  await openLink(page, `kitproof://loans/${loan.id}`);
  await getText(page, 'Case catch is broken').scrollIntoViewIfNeeded();
  await captureScreen(page, 'loans-record-restricted');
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

test('a return that another device signs first', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  const loan = await createLoan(admin, {asset, borrower: staff, photo});
  await signInUser(page, staff);
  await pressAssetAction(page, asset, 'Return');
  await recordCondition(page, asset, photo, 'Unserviceable');
  await returnLoan(admin, {loan, photo});
  await getText(page, 'Already back').waitFor();
  await captureScreen(page, 'loans-return-closed', {hasPhotos: false});
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await captureScreen(page, 'home-unreported-score', {hasPhotos: false});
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

test('Staff follow a request', async ({page, admin, staff, asset}) => {
  const {id} = await createLoanRequest(staff, asset);
  await admin.sendRequest(`POST /loan-requests/${id}/approve`);
  await signInUser(page, staff);
  await openLink(page, `kitproof://loan-requests/${id}`);
  await captureScreen(page, 'loans-request-approved');
  await pressButton(page, 'Collect');
  await captureScreen(page, 'loans-collect');
  await createIssue(admin, asset);
  await getText(page, 'Do not take it').waitFor();
  await captureScreen(page, 'loans-collect-unsafe');
  await pressButton(page, 'Close');
  await captureScreen(page, 'loans-request-unsafe');
  await pressButton(page, 'Cancel request');
  await captureScreen(page, 'loans-request-cancel');
  await pressButton(page.getByRole('dialog'), 'Cancel request');
  await getText(page, 'Request cancelled').waitFor();
  await captureScreen(page, 'loans-request-cancelled', {hasPhotos: false});
});

test('an incomplete handover', async ({page, admin, asset}) => {
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Lend');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'loans-lend-terms-invalid');
  await chooseBorrower(page, admin.name);
  await pressButton(page, 'Close');
  await captureScreen(page, 'loans-lend-leave');
  await pressRow(page, 'Finish it later');
  await pressButton(page, 'Lend');
  await captureScreen(page, 'loans-lend-resumed');
  await pressButton(page, 'Continue');
  await setControls(page, {cameraPermission: false});
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'loans-lend-camera-denied');
});

test('a handover that waits for the server', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await prepareHandover(page, {asset, borrower: admin, photo});
  await page.route('**/loans', () => {});
  await signAndConfirm(page, 'Confirm loan');
  await getText(page, 'One moment').waitFor();
  await captureScreen(page, 'loans-lend-waiting', {hasPhotos: false});
});

test('an asset that becomes unsafe on loan', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  const {id} = await createLoan(admin, {
    asset,
    borrower: staff,
    photo,
    outSignatureKey: await uploadSignature(page, admin, staff),
  });
  await createIssue(admin, asset);
  await signInUser(page, staff);
  await pressRow(page, 'Notifications, ');
  await captureScreen(page, 'notifications-urgent');
  await openLink(page, `kitproof://loans/${id}`);
  await captureScreen(page, 'loans-record-unsafe');
  await setControls(page, {isAirplaneMode: true});
  await returnAsset(page, {asset, photo, conditionName: 'Unserviceable'});
  await captureScreen(page, 'loans-return-unsafe');
});

test('a conflict', async ({page, admin, staff, asset, photo}) => {
  await signInUser(page, admin);
  await openTab(page, 'Loans');
  await captureScreen(page, 'loans-empty');
  await createLoan(admin, {
    asset,
    borrower: admin,
    photo,
    outSignatureKey: await uploadSignature(page, admin, admin),
  });
  const loan = await createLoan(admin, {
    asset,
    borrower: staff,
    photo,
    outSignatureKey: await uploadSignature(page, admin, staff),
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
  await pressButton(page, 'Back');
  await pressButton(page, `Remove ${asset.name}`);
  await captureScreen(page, 'loans-lend-removed');
  await pressButton(page, 'Close');
  await captureScreen(page, 'loans-lend-leave-unsafe');
  await pressButton(page.getByRole('dialog'), 'Close');
  await addEquipment(page, asset.name);
  await pressButton(page, 'Continue');
  await getText(page, 'Step 2 of 3').waitFor();
  await pressButton(page, 'Continue');
  await captureScreen(page, 'loans-lend-withdraw');
  await pressButton(page, 'Take out of service');
  await getText(page, 'No loan was recorded.').waitFor();
  await captureScreen(page, 'loans-lend-refused');
});
