const {listRecords} = require('./support/api');
const {
  fillField,
  getButton,
  getText,
  openLink,
  openTab,
  pressButton,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {createIssue} = require('./support/issues');
const {
  createLoan,
  createLoanRequest,
  pressAssetAction,
  recordCondition,
  signAndConfirm,
} = require('./support/loans');

test('Staff request an asset and collect it once it is approved', async ({
  page,
  otherPage,
  admin,
  staff,
  asset,
  photo,
}) => {
  await signInUser(page, staff);
  await signInUser(otherPage, admin);

  await pressAssetAction(page, asset, 'Request');
  await pressButton(page, 'Send request');
  await openTab(otherPage, 'Loans');
  await openTab(otherPage, 'Requests');
  await otherPage.getByRole('button', {name: 'Waiting'}).click();
  await pressButton(otherPage, 'Approve');
  await pressButton(page, 'Collect');
  await recordCondition(page, asset, photo);
  await signAndConfirm(page, 'Confirm loan');

  await expect(getText(page, 'Loan recorded')).toBeVisible();
  await expect
    .poll(() => listRecords(staff, '/loans'))
    .toMatchObject([{issuedBy: admin.id}]);
});

test('a Supervisor declines a request with a reason', async ({
  page,
  supervisor,
  staff,
  asset,
}) => {
  const {id} = await createLoanRequest(staff, asset);
  await signInUser(page, supervisor);
  await openLink(page, `kitproof://loan-requests/${id}`);

  await pressButton(page, 'Decline');
  await fillField(page, 'Reason', 'Booked all week');
  await pressButton(page, 'Decline request');

  await expect(getText(page, 'Request declined')).toBeVisible();
  expect(await listRecords(staff, '/loan-requests')).toMatchObject([
    {status: 'declined', decisionReason: 'Booked all week'},
  ]);
});

test('an approved request is listed as Do not use once its asset is out of service', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  const {id} = await createLoanRequest(staff, asset);
  await admin.sendRequest(`POST /loan-requests/${id}/approve`);
  await signInUser(page, staff);
  await openTab(page, 'Loans');
  await openTab(page, 'Requests');

  await createIssue(admin, asset);

  await expect(
    page.getByRole('button', {name: /Sam Reed.*Do not use/}),
  ).toBeVisible();
});

test('opening a request marks its notification as read', async ({
  page,
  supervisor,
  staff,
  asset,
}) => {
  const {id} = await createLoanRequest(staff, asset);
  await signInUser(page, supervisor);
  await getButton(page, 'Notifications, 1 unread').waitFor();

  await openLink(page, `kitproof://loan-requests/${id}`);

  await expect
    .poll(() => listRecords(supervisor, '/notifications'))
    .toMatchObject([{refId: id, readAt: expect.any(String)}]);
});

test('Extend refuses a loan whose asset is out of service', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  const loan = await createLoan(admin, {asset, borrower: staff, photo});
  await createIssue(admin, asset);
  await signInUser(page, admin);
  await openLink(page, `kitproof://loans/${loan.id}`);
  await getText(page, 'Stop using it and return it.').waitFor();

  await pressButton(page, 'Extend');

  await expect(getText(page, 'so the loan cannot be extended')).toBeVisible();
});

test('an extension is listed on the loan beside the signed date', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  const {id} = await createLoan(admin, {asset, borrower: admin, photo});
  await signInUser(page, admin);
  await openLink(page, `kitproof://loans/${id}`);

  await pressButton(page, 'Extend');
  await pressButton(page, 'Extend loan');

  await expect(getText(page, 'Extended to')).toBeVisible();
  await expect(getText(page, 'Due date as signed')).toBeVisible();
});
