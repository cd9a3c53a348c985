const {listRecords} = require('./support/api');
const {
  fillField,
  getText,
  openLink,
  pressButton,
  pressRow,
  setControls,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {startInspection} = require('./support/inspection');
const {
  chooseBorrower,
  createLoan,
  pressAssetAction,
  recordCondition,
  returnLoan,
  signAndConfirm,
} = require('./support/loans');

test('a stolen item is written off, then archived with its reason', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await createLoan(admin, {asset, borrower: staff, photo});
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${asset.id}`);

  await pressRow(page, staff.name);
  await pressRow(page, 'Lost, stolen or destroyed');
  await page.getByRole('radio', {name: 'Stolen'}).click();
  await fillField(page, 'What is known?', 'Taken from the van');
  await fillField(page, 'Crime reference', 'CR 1234');
  await pressButton(page, 'Close loan');
  await expect(getText(page, 'Crime reference CR 1234')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Archive asset');
  await page.getByRole('radio', {name: 'Stolen'}).click();
  await pressButton(page, 'Archive asset');

  await expect(getText(page, 'It was archived as stolen')).toBeVisible();
});

test('Staff report an asset missing from a check while offline, and it needs a re-check once found', async ({
  page,
  otherPage,
  admin,
  staff,
  asset,
}) => {
  await signInUser(page, staff);
  await signInUser(otherPage, admin);
  await startInspection(page, asset);
  await setControls(page, {isAirplaneMode: true});

  await pressButton(page, 'I cannot find it');
  await fillField(page, 'Where did you look?', 'Not in bay 2');
  await pressButton(page, 'Mark as missing');
  await expect(
    getText(page, 'If you find it, tell a supervisor'),
  ).toBeVisible();
  await setControls(page, {isAirplaneMode: false});
  await openLink(otherPage, `kitproof://assets/${asset.id}`);
  await expect(getText(otherPage, 'Not in bay 2')).toBeVisible();
  await pressAssetAction(otherPage, asset, 'Found');
  await pressButton(otherPage, 'Mark as found');

  await expect(getText(page, 'has not been re-checked yet')).toBeVisible();
});

test('a loan is passed to another borrower with one photo and two signatures', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  const loan = await createLoan(admin, {asset, borrower: admin, photo});
  await signInUser(page, admin);
  await openLink(page, `kitproof://loans/${loan.id}`);

  await pressRow(page, 'Pass to someone else');
  await recordCondition(page, asset, photo);
  await signAndConfirm(page, 'Confirm return');
  await chooseBorrower(page, staff.name);
  await pressButton(page, 'Continue');
  await signAndConfirm(page, 'Confirm loan');

  await page.getByRole('heading', {name: 'Loan recorded'}).waitFor();
  expect(await listRecords(admin, '/loans')).toMatchObject([
    {borrowerUserId: staff.id, status: 'active', hasConflict: false},
    {id: loan.id, status: 'returned'},
  ]);
});

test('a return with a lower score is on Home until it is reviewed', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  const loan = await createLoan(admin, {asset, borrower: staff, photo});
  await returnLoan(staff, {loan, photo, score: 2});
  await signInUser(page, admin);

  await pressButton(page, '1 return to review');
  await page.getByRole('button', {name: asset.assetTag}).click();
  await pressButton(page, 'Mark as reviewed');
  await getText(page, 'Return reviewed').waitFor();
  await pressButton(page, 'Back');

  await expect(getText(page, 'No returns to review')).toBeVisible();
});
