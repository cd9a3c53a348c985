const {createAsset, listRecords} = require('./support/api');
const {getButton, getText, pressButton, signInUser} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {createLoan, createLoanRequest} = require('./support/loans');

test('a Supervisor assigns every unassigned check at once', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await createAsset(admin, photo, {templateId: asset.templateId});
  await signInUser(page, admin);
  await pressButton(page, '2 unassigned checks');
  await pressButton(page, 'Assign all 2');
  await page.getByRole('button', {name: 'Assign to'}).click();
  await page.getByRole('radio', {name: staff.name}).click();

  await pressButton(page, 'Assign');

  await expect.poll(() => listRecords(staff, '/assignments')).toHaveLength(2);
});

test('Home leads a Supervisor to a waiting loan request', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  await createLoanRequest(staff, asset);
  await signInUser(page, admin);

  await pressButton(page, '1 loan request to review');

  await expect(page.getByRole('button', {name: 'Waiting'})).toBeVisible();
});

test('Home leads a Supervisor to a loan with a conflict', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await createLoan(admin, {asset, borrower: admin, photo});
  await createLoan(admin, {
    asset,
    borrower: staff,
    photo,
    recordedOffline: true,
  });
  await signInUser(page, admin);

  await pressButton(page, '1 loan to settle');

  await expect(page.getByRole('tab', {name: 'Out'})).toBeVisible();
  await expect(getText(page, /^To settle$/)).toBeVisible();
});

test('Home leads Staff to their approved request', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  const {id} = await createLoanRequest(staff, asset);
  await admin.sendRequest(`POST /loan-requests/${id}/approve`);
  await signInUser(page, staff);

  await page.getByRole('button', {name: asset.name}).click();

  await expect(getButton(page, 'Collect')).toBeVisible();
});
