const {createAsset} = require('../e2e/support/api');
const {
  getText,
  openLink,
  openTab,
  pressButton,
  signInUser,
} = require('../e2e/support/app');
const {
  createBooking,
  fillNewBorrower,
  getInstantInHours,
} = require('../e2e/support/bookings');
const {
  createLoan,
  drawSignature,
  pressAssetAction,
  recordCondition,
} = require('../e2e/support/loans');
const {captureScreen, test} = require('./support');

const DETAILS = {
  name: 'Kofi Mensah',
  company: 'Pennine Roofing',
  phone: '07700 900123',
};

const scrollToText = (page, text) =>
  getText(page, text).evaluate(element =>
    element.scrollIntoView({block: 'center'}),
  );

test('bookings and outside borrowers', async ({
  page,
  admin,
  supervisor,
  staff,
  asset,
  photo,
}) => {
  const captureBookingScreen = name =>
    captureScreen(page, `bookings-${name}`, {hasPhotos: false});
  const drill = await createAsset(admin, photo, {name: 'Combi drill'});
  const spareSaw = await createAsset(admin, photo, {name: 'Cordless saw'});
  await createAsset(admin, photo, {name: 'Plunge saw'});
  const borrower = await supervisor.sendRequest('POST /borrowers', DETAILS);
  const loan = await createLoan(supervisor, {asset: drill, borrower, photo});
  await createBooking(supervisor, {
    assets: [asset],
    borrower: admin,
    dueHour: 40,
  });
  await createBooking(supervisor, {
    assets: [drill],
    borrower: staff,
    startHour: 30,
    dueHour: 60,
  });
  await createBooking(supervisor, {
    assets: [asset, drill],
    borrower,
    startHour: 96,
    dueHour: 130,
  });
  const loanRequest = await staff.sendRequest('POST /loan-requests', {
    assetIds: [asset.id, spareSaw.id],
    startAt: getInstantInHours(100),
    dueAt: getInstantInHours(104),
  });
  await signInUser(page, supervisor);

  await openTab(page, 'Loans');
  await openTab(page, 'Requests');
  await captureBookingScreen('requests');
  await pressButton(page, 'Timeline');
  await getText(page, 'Booked for Sam Reed').waitFor();
  await captureBookingScreen('timeline');
  await pressButton(page, 'Back');

  await openTab(page, 'More');
  await pressButton(page, 'People');
  await page
    .getByRole('button', {name: /Kofi Mensah.*Outside borrower/})
    .click();
  await captureBookingScreen('person');
  await openTab(page, 'Bookings');
  await captureBookingScreen('person-bookings');

  await openLink(page, `kitproof://loan-requests/${loanRequest.id}`);
  await getText(page, 'Plunge saw').waitFor();
  await captureBookingScreen('request-clash');

  await openLink(page, `kitproof://loans/${loan.id}`);
  await pressButton(page, 'Extend');
  await scrollToText(page, 'Extend anyway');
  await captureBookingScreen('extend');

  await openLink(page, `kitproof://assets/${asset.id}`);
  await scrollToText(page, 'Booked for Kofi Mensah');
  await captureBookingScreen('asset');
  await pressButton(page, 'Other dates: Bookings');
  await getText(page, 'Plunge saw').waitFor();
  await captureBookingScreen('form');
  await pressButton(page, 'Back');

  await pressAssetAction(page, asset, 'Lend');
  await fillNewBorrower(page, {...DETAILS, name: 'K Mensah'});
  await captureBookingScreen('new-borrower');
  await page.getByRole('button', {name: /Kofi Mensah.*07700/}).click();
  await scrollToText(page, 'Whoever booked it');
  await captureBookingScreen('override');
  await page.getByRole('switch', {name: /^Lend/}).click();
  await pressButton(page, 'Continue');
  await recordCondition(page, asset, photo);
  await pressButton(page, 'Continue');
  await drawSignature(page);
  await scrollToText(page, 'keeps your name');
  await captureBookingScreen('signature');
});
