const {createAsset, listRecords} = require('./support/api');
const {
  getText,
  openLink,
  pressButton,
  setControls,
  signInUser,
} = require('./support/app');
const {createBooking, fillNewBorrower} = require('./support/bookings');
const {expect, test} = require('./support/fixtures');
const {
  chooseBorrower,
  createLoan,
  drawSignature,
  pressAssetAction,
  recordCondition,
  signAndConfirm,
} = require('./support/loans');

const SHORT_BOOKING_MS = 20000;
const EXPIRY_TIMEOUT_MS = 60000;

test('a Supervisor lends to a new outside borrower with no signal', async ({
  page,
  supervisor,
  asset,
  photo,
}) => {
  const details = {
    name: 'Kofi Mensah',
    company: 'Pennine',
    phone: '07700 900123',
  };
  await signInUser(page, supervisor);
  await pressAssetAction(page, asset, 'Lend');
  await setControls(page, {isAirplaneMode: true});

  await fillNewBorrower(page, details);
  await pressButton(page, 'Add borrower');
  await pressButton(page, 'Continue');
  await recordCondition(page, asset, photo);
  await pressButton(page, 'Continue');
  await expect(getText(page, 'Aire Plant keeps your name')).toBeVisible();
  await drawSignature(page);
  await pressButton(page, 'Confirm loan');
  await getText(page, 'With Kofi Mensah').waitFor();
  await setControls(page, {isAirplaneMode: false});

  await expect
    .poll(() => listRecords(supervisor, '/loans?search=Mensah'))
    .toHaveLength(1);
  expect(await listRecords(supervisor, '/users?canSignIn=false')).toMatchObject(
    [details],
  );
});

test('Staff swap a booked asset for a free one of its category', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  const spareAsset = await createAsset(admin, photo, {name: 'Spare saw'});
  await createBooking(admin, {assets: [asset], borrower: admin, dueHour: 72});
  await signInUser(page, staff);

  await pressAssetAction(page, asset, 'Request');
  await page.getByRole('radio', {name: 'Later'}).click();
  await pressButton(page, `Swap for ${spareAsset.assetTag}`);
  await pressButton(page, 'Send request');

  await expect
    .poll(() => listRecords(staff, '/loan-requests'))
    .toMatchObject([{assetId: spareAsset.id, status: 'requested'}]);
});

test('lending into a booking needs an override, which tells its holder', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await createBooking(admin, {assets: [asset], borrower: staff});
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Lend');
  await chooseBorrower(page, admin.name);

  await pressButton(page, 'Continue');
  await expect(
    getText(page, 'is booked by someone else. Choose'),
  ).toBeVisible();
  await page.getByRole('switch', {name: /anyway/}).click();
  await pressButton(page, 'Continue');
  await recordCondition(page, asset, photo);
  await signAndConfirm(page, 'Confirm loan');

  await expect
    .poll(() => listRecords(staff, '/notifications'))
    .toContainEqual(
      expect.objectContaining({title: 'Booked equipment lent to someone else'}),
    );
});

test('Staff collect a booking of two assets with one signature', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  const drill = await createAsset(admin, photo, {name: 'Combi drill'});
  const {id} = await createBooking(admin, {
    assets: [asset, drill],
    borrower: staff,
  });
  await signInUser(page, staff);
  await openLink(page, `kitproof://loan-requests/${id}`);

  await pressButton(page, 'Collect');
  await recordCondition(page, asset, photo);
  await recordCondition(page, drill, photo);
  await signAndConfirm(page, 'Confirm loan');

  await expect
    .poll(() => listRecords(staff, '/loan-requests'))
    .toMatchObject([{status: 'fulfilled'}, {status: 'fulfilled'}]);
});

test('Staff finish a collection whose request expires meanwhile', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await signInUser(page, staff);
  await admin.sendRequest('POST /loan-requests', {
    assetId: asset.id,
    borrowerUserId: staff.id,
    dueAt: new Date(Date.now() + SHORT_BOOKING_MS).toISOString(),
  });
  await pressAssetAction(page, asset, 'Collect');
  await recordCondition(page, asset, photo);
  await expect
    .poll(() => listRecords(staff, '/loan-requests'), {
      timeout: EXPIRY_TIMEOUT_MS,
    })
    .toMatchObject([{status: 'expired'}]);

  await getText(page, 'The due time has passed').waitFor();
  await signAndConfirm(page, 'Confirm loan');

  await expect
    .poll(() => listRecords(staff, '/loan-requests'))
    .toMatchObject([{status: 'fulfilled'}]);
});

test('Collect says when a Supervisor has already handed the asset over', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await createBooking(admin, {assets: [asset], borrower: staff});
  await signInUser(page, staff);
  await pressAssetAction(page, asset, 'Collect');

  await createLoan(admin, {asset, borrower: staff, photo});

  await expect(getText(page, 'Already handed over')).toBeVisible();
});
