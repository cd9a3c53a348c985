const {listRecords} = require('./support/api');
const {
  fillField,
  getText,
  openTab,
  pressButton,
  setControls,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {lendAsset, listLoanValues, returnAsset} = require('./support/loans');

const signInAndDisconnect = async (page, user, asset) => {
  await signInUser(page, user);
  await openTab(page, 'Assets');
  await getText(page, asset.name).waitFor();
  await setControls(page, {isAirplaneMode: true});
};

test('a loan and its return made offline arrive as one returned loan', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInAndDisconnect(page, admin, asset);
  await lendAsset(page, {asset, borrower: admin, photo});
  await returnAsset(page, {asset, photo});

  await setControls(page, {isAirplaneMode: false});

  await expect
    .poll(() => listLoanValues(admin, 'status'))
    .toEqual(['returned']);
  const [loan] = await listRecords(admin, '/loans');
  expect(loan).toMatchObject({recordedOffline: true, hasConflict: false});
  await expect(() =>
    admin.sendRequest(`GET /media/${loan.returnSignatureKey}`),
  ).toPass();
});

test('a Supervisor settles an asset that two offline phones lent', async ({
  page,
  otherPage,
  admin,
  supervisor,
  staff,
  asset,
  photo,
}) => {
  await signInAndDisconnect(page, admin, asset);
  await signInAndDisconnect(otherPage, supervisor, asset);
  await lendAsset(page, {asset, borrower: admin, photo});
  await lendAsset(otherPage, {asset, borrower: staff, photo});
  await setControls(page, {isAirplaneMode: false});
  await setControls(otherPage, {isAirplaneMode: false});

  await pressButton(page, 'Back');
  await openTab(page, 'Loans');
  await page.getByRole('button', {name: 'To settle'}).first().click();
  await pressButton(page, 'Settle');
  await page.getByRole('radio', {name: staff.name}).click();
  await fillField(page, 'What happened?', 'It is in Sam’s van');
  await pressButton(page, 'Settle loan');

  await expect(getText(page, 'Loan settled')).toBeVisible();
  expect(await listRecords(admin, '/loans')).toMatchObject([
    {borrowerUserId: staff.id, status: 'active', hasConflict: false},
    {borrowerUserId: admin.id, status: 'returned', hasConflict: false},
  ]);
});
