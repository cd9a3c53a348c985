const {createAsset, listRecords} = require('./support/api');
const {getText, pressButton, pressRow, signInUser} = require('./support/app');
const {takeUnrelatedReturnPhoto} = require('./support/condition');
const {expect, test} = require('./support/fixtures');
const {
  failItem,
  passAllItems,
  startInspection,
  submitInspection,
} = require('./support/inspection');
const {
  createLoan,
  drawSignature,
  pressAssetAction,
  recordCondition,
  returnAsset,
  returnLoan,
  signAndConfirm,
} = require('./support/loans');

test('an asset that fails a check on loan warns its borrower, is returned and stays out of service', async ({
  page,
  otherPage,
  admin,
  staff,
  asset,
  photo,
}) => {
  await createLoan(admin, {asset, borrower: staff, photo});
  await signInUser(page, staff);
  await signInUser(otherPage, admin);

  await startInspection(otherPage, asset);
  await passAllItems(otherPage);
  await failItem(otherPage, 2, {note: 'Guard sticks open', photo});
  await submitInspection(otherPage);
  await expect(
    page.getByRole('button', {name: /with you.*Do not use/}),
  ).toBeVisible();
  await returnAsset(page, {asset, photo});

  await expect
    .poll(() => admin.sendRequest(`GET /assets/${asset.id}`))
    .toMatchObject({status: 'out_of_service', loanDueAt: null});
  await expect(getText(page, 'Keep it apart')).toBeVisible();
});

test('a lower score at the return offers a pre-filled issue', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await createLoan(admin, {asset, borrower: admin, photo});
  await signInUser(page, admin);
  await returnAsset(page, {asset, photo, conditionName: 'Poor'});

  await pressButton(page, 'Report issue');

  await expect(page.getByRole('textbox')).toHaveValue(
    'Circular saw came back worse. Lent as 4 of 5, Good. Returned as 2 of 5, Poor.',
  );
});

test('a return with a photo of another item is flagged', async ({
  page,
  admin,
}) => {
  const loan = await takeUnrelatedReturnPhoto(page, admin);

  await page.getByRole('radio', {name: 'Good'}).click();
  await signAndConfirm(page, 'Confirm return');

  await expect
    .poll(() => admin.sendRequest(`GET /loans/${loan.id}`))
    .toMatchObject({flags: ['photo_unrelated'], needsReview: true});
});

test('the issue offer ends once the issue is reported', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await createLoan(admin, {asset, borrower: admin, photo});
  await signInUser(page, admin);
  await returnAsset(page, {asset, photo, conditionName: 'Poor'});
  await pressButton(page, 'Report issue');
  await page.getByRole('radio', {name: 'Medium'}).click();

  await pressButton(page, 'Submit report');
  await pressButton(page, 'Back');

  await expect(
    getText(page, 'You have reported this as an issue.'),
  ).toBeVisible();
});

test('an item scored Unserviceable and then unticked leaves a warning', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  const drill = await createAsset(admin, photo, {name: 'Combi drill'});
  await createLoan(admin, {asset, borrower: admin, photo});
  await createLoan(admin, {asset: drill, borrower: admin, photo});
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Return');
  const drillCheckbox = page.getByRole('checkbox', {name: drill.name});
  await drillCheckbox.click();
  await recordCondition(page, drill, photo, 'Unserviceable');

  await drillCheckbox.click();

  await expect(
    getText(page, /You scored Combi drill .* Unserviceable/),
  ).toBeVisible();
});

test('an item scored Unserviceable can be reported when the return is left unsigned', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await createLoan(admin, {asset, borrower: admin, photo});
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Return');
  await recordCondition(page, asset, photo, 'Unserviceable');
  await pressButton(page, 'Close');

  await pressRow(page, 'Report it now');

  await expect(getText(page, 'Do not use')).toBeVisible();
  await expect
    .poll(() => admin.sendRequest(`GET /assets/${asset.id}`))
    .toMatchObject({status: 'out_of_service'});
});

test('an unsent return of an unserviceable item asks for a warning sign', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await createLoan(admin, {asset, borrower: admin, photo});
  await signInUser(page, admin);
  await page.route('**/return', route => route.abort());

  await returnAsset(page, {asset, photo, conditionName: 'Unserviceable'});

  await expect(page.getByRole('heading', {name: 'Do not use'})).toBeVisible();
  await expect(
    getText(page, 'Put a warning sign on it and tell your supervisor'),
  ).toBeVisible();
});

test('a Supervisor signs once for two items of an absent borrower', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  const drill = await createAsset(admin, photo, {name: 'Combi drill'});
  await createLoan(admin, {asset, borrower: staff, photo});
  await createLoan(admin, {asset: drill, borrower: staff, photo});
  await signInUser(page, admin);

  await pressAssetAction(page, asset, 'Return');
  await page.getByRole('checkbox', {name: drill.name}).click();
  await recordCondition(page, asset, photo);
  await recordCondition(page, drill, photo);
  await pressButton(page, 'Continue');
  await page.getByRole('switch', {name: 'The borrower is not here'}).click();
  await drawSignature(page);
  await pressButton(page, 'Confirm return');

  await expect
    .poll(() => listRecords(admin, '/loans'))
    .toMatchObject([{returnSignerId: admin.id}, {returnSignerId: admin.id}]);
});

test.describe('an unsigned Unserviceable score of a loan that another device returns', () => {
  let loan;

  test.beforeEach(async ({page, admin, staff, asset, photo}) => {
    loan = await createLoan(admin, {asset, borrower: staff, photo});
    await signInUser(page, staff);
    await pressAssetAction(page, asset, 'Return');
    await recordCondition(page, asset, photo, 'Unserviceable');
  });

  test('is reported from the open return', async ({
    page,
    admin,
    asset,
    photo,
  }) => {
    await returnLoan(admin, {loan, photo});

    await pressButton(page, 'Report it now');

    await expect
      .poll(() => admin.sendRequest(`GET /assets/${asset.id}`))
      .toMatchObject({status: 'out_of_service'});
  });

  test('is shown on Home if the return was left', async ({
    page,
    admin,
    photo,
  }) => {
    await pressButton(page, 'Close');
    await pressRow(page, 'Finish it later');
    await pressButton(page, 'Back');

    await returnLoan(admin, {loan, photo});

    await expect(
      getText(page, 'You found a fault on Circular saw'),
    ).toBeVisible();
  });
});

test('an additional item scored Unserviceable that another device returns leaves a warning', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  const drill = await createAsset(admin, photo, {name: 'Combi drill'});
  await createLoan(admin, {asset, borrower: admin, photo});
  const loan = await createLoan(admin, {asset: drill, borrower: admin, photo});
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Return');
  await page.getByRole('checkbox', {name: drill.name}).click();
  await recordCondition(page, drill, photo, 'Unserviceable');

  await returnLoan(admin, {loan, photo});

  await expect(
    getText(page, /You scored Combi drill .* Unserviceable/),
  ).toBeVisible();
});
