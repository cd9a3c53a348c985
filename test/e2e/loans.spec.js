const {createAsset, listRecords} = require('./support/api');
const {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressRow,
  setControls,
  signInUser,
  startTapCounter,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {passAllItems, submitInspection} = require('./support/inspection');
const {createIssue} = require('./support/issues');
const {
  addEquipment,
  chooseBorrower,
  createLoan,
  drawSignature,
  lendAsset,
  prepareHandover,
  pressAssetAction,
  recordCondition,
  returnAsset,
  signAndConfirm,
} = require('./support/loans');

const getAssetStatus = async (user, asset) =>
  (await user.sendRequest(`GET /assets/${asset.id}`)).status;

const listLoanValues = async (user, field) =>
  (await listRecords(user, '/loans')).map(loan => loan[field]);

const signInAndDisconnect = async (page, user, asset) => {
  await signInUser(page, user);
  await openTab(page, 'Assets');
  await getText(page, asset.name).waitFor();
  await setControls(page, {isAirplaneMode: true});
};

/** Runs `action` after the app has sent its first loan and before the server receives it. */
const interceptFirstLoan = (page, action) => {
  let hasRun = false;
  return page.route('**/loans', async route => {
    if (route.request().method() === 'POST' && !hasRun) {
      hasRun = true;
      await action();
    }
    await route.continue();
  });
};

const lendTwoAssets = async (page, {assets, borrower, photo}) => {
  await pressAssetAction(page, assets[0], 'Lend');
  await addEquipment(page, assets[1].name);
  await chooseBorrower(page, borrower.name);
  await pressButton(page, 'Continue');
  await recordCondition(page, assets[0], photo);
  await recordCondition(page, assets[1], photo);
  await signAndConfirm(page, 'Confirm loan');
};

test('acceptance 6: a signed loan puts the asset on loan, and a signed return makes it available', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await signInUser(page, admin);

  await lendAsset(page, {asset, borrower: staff, photo});
  await expect.poll(() => getAssetStatus(admin, asset)).toBe('on_loan');
  await returnAsset(page, {asset, photo});

  await expect
    .poll(() => listLoanValues(admin, 'status'))
    .toEqual(['returned']);
  expect(await getAssetStatus(admin, asset)).toBe('available');
});

test('acceptance 7: a blank or short signature blocks the loan with a message', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await prepareHandover(page, {asset, borrower: admin, photo});
  await pressButton(page, 'Continue');

  await pressButton(page, 'Confirm loan');
  await expect(getText(page, 'A signature is needed')).toBeVisible();
  await drawSignature(page, 9);
  await pressButton(page, 'Confirm loan');

  await expect(getText(page, 'too short for a signature')).toBeVisible();
  expect(await listRecords(admin, '/loans')).toEqual([]);
});

test('a refused step scrolls to its invalid field', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  const drill = await createAsset(admin, photo, {name: 'Combi drill'});
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Lend');
  await addEquipment(page, drill.name);
  await chooseBorrower(page, admin.name);
  await pressButton(page, 'Continue');
  await recordCondition(page, asset, photo);

  await pressButton(page, 'Continue');

  const drillCard = page.getByRole('group', {name: drill.name});
  await expect(getButton(drillCard, 'Take photo')).toBeInViewport();
});

test('lending one asset takes 9 taps and the signature stroke', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  const getTapCount = await startTapCounter(page);

  await lendAsset(page, {asset, borrower: staff, photo});

  expect(await getTapCount()).toBe(10);
});

test('two assets are lent under one signature', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  const drill = await createAsset(admin, photo, {name: 'Combi drill'});
  await signInUser(page, admin);

  await lendTwoAssets(page, {assets: [asset, drill], borrower: admin, photo});

  await expect
    .poll(() => listLoanValues(admin, 'status'))
    .toEqual(['active', 'active']);
  expect(new Set(await listLoanValues(admin, 'outSignatureKey')).size).toBe(1);
});

test('a partly refused handover names the item to keep back', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  const drill = await createAsset(admin, photo, {name: 'Combi drill'});
  await signInUser(page, admin);
  await interceptFirstLoan(page, () =>
    createLoan(admin, {asset, borrower: admin, photo}),
  );

  await lendTwoAssets(page, {assets: [asset, drill], borrower: staff, photo});

  await expect(getText(page, 'Keep 1 item back')).toBeVisible();
  await expect(
    getText(page, 'Someone else has just borrowed it.'),
  ).toBeVisible();
  await expect.poll(() => listLoanValues(staff, 'assetId')).toEqual([drill.id]);
});

test('an asset that goes out of service at the signature step cannot be lent', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await prepareHandover(page, {asset, borrower: admin, photo});
  await pressButton(page, 'Continue');
  await drawSignature(page);

  await createIssue(admin, asset);
  await getText(page, 'Do not hand it over').waitFor();
  await pressButton(page, 'Confirm loan');

  await expect(page.getByText('so it cannot be lent')).toHaveCount(2);
  expect(await listRecords(admin, '/loans')).toEqual([]);
});

test('an asset scored Unserviceable at the handover goes out of service and is not lent', async ({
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
  await pressButton(page, 'Take out of service');

  await expect(getText(page, 'No loan was recorded.')).toBeVisible();
  await expect.poll(() => getAssetStatus(admin, asset)).toBe('out_of_service');
});

test('an asset scored Unserviceable and then removed from the handover can still be reported', async ({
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

  await pressButton(page, 'Report it now');
  await pressButton(page, 'Take out of service');

  await expect.poll(() => getAssetStatus(admin, asset)).toBe('out_of_service');
});

test('an Unserviceable score in an unfinished handover blocks lending after a relaunch', async ({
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
  await getText(page, 'Do not use').waitFor();

  await page.reload();
  await getButton(page, 'Report it now').waitFor();
  await pressAssetAction(page, asset, 'Lend');

  await expect(getText(page, 'Circular saw cannot be lent')).toBeVisible();
});

test('a required inspection can be run from the first step, which then resumes', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Lend');

  await pressButton(page, 'Check now');
  await passAllItems(page);
  await submitInspection(page);
  await pressButton(page, 'Done');

  await expect(getText(page, 'Step 1 of 3')).toBeVisible();
});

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

test('a handover that is left unsigned keeps its borrower and photo', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await prepareHandover(page, {asset, borrower: admin, photo});

  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await page.getByRole('button', {name: /^Finish it later/}).click();
  await pressButton(page, 'Lend');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('button', {name: 'Photo 1 of 1'})).toBeVisible();
});

test('a handover whose asset was replaced does not resume under the first asset', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  const drill = await createAsset(admin, photo, {name: 'Combi drill'});
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Lend');
  await addEquipment(page, drill.name);
  await pressButton(page, `Remove ${asset.name}`);
  await pressButton(page, 'Close');
  await pressRow(page, 'Finish it later');

  await pressButton(page, 'Lend');

  await expect(getButton(page, `Remove ${asset.name}`)).toBeVisible();
  await expect(getButton(page, `Remove ${drill.name}`)).toHaveCount(0);
});
