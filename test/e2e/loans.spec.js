const {createAsset, getAssetStatus, listRecords} = require('./support/api');
const {
  getButton,
  getText,
  pressButton,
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
  listLoanValues,
  prepareHandover,
  pressAssetAction,
  recordCondition,
  returnAsset,
  signAndConfirm,
} = require('./support/loans');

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
