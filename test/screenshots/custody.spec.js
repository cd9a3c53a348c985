const {randomUUID} = require('node:crypto');
const {
  fillField,
  openLink,
  pressButton,
  pressRow,
  signInUser,
} = require('../e2e/support/app');
const {startInspection} = require('../e2e/support/inspection');
const {createLoan, returnLoan} = require('../e2e/support/loans');
const {captureScreen, test} = require('./support');

const WITHOUT_PHOTOS = {hasPhotos: false};

test('a review, a settlement and a write-off', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  const loan = await createLoan(admin, {asset, borrower: staff, photo});
  const lateLoan = await createLoan(admin, {
    asset,
    borrower: admin,
    photo,
    recordedOffline: true,
  });
  await returnLoan(admin, {loan: lateLoan, photo, score: 2});
  await signInUser(page, admin);
  await pressButton(page, '1 return to review');
  await captureScreen(page, 'custody-review-list', WITHOUT_PHOTOS);
  await page.getByRole('button', {name: asset.assetTag}).click();
  await captureScreen(page, 'custody-review');
  await openLink(page, `kitproof://assets/${asset.id}`);
  await captureScreen(page, 'custody-holder', WITHOUT_PHOTOS);
  await openLink(page, `kitproof://loans/${loan.id}`);
  await captureScreen(page, 'custody-open-loan', WITHOUT_PHOTOS);
  await pressButton(page, 'Settle');
  await captureScreen(page, 'custody-settle');
  await pressButton(page, 'Back');
  await pressRow(page, 'Lost, stolen or destroyed');
  await page.getByRole('radio', {name: 'Stolen'}).click();
  await fillField(page, 'What is known?', 'Taken from the van overnight');
  await captureScreen(page, 'custody-write-off', WITHOUT_PHOTOS);
  await pressButton(page, 'Close loan');
  await captureScreen(page, 'custody-written-off');
  await openLink(page, 'kitproof://analytics');
  await page
    .getByRole('heading', {name: 'Written off'})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'custody-analytics', WITHOUT_PHOTOS);
});

test('a missing asset', async ({page, admin, staff, asset}) => {
  await signInUser(page, admin);
  await startInspection(page, asset);
  await captureScreen(page, 'custody-inspection', WITHOUT_PHOTOS);
  await pressButton(page, 'I cannot find it');
  await captureScreen(page, 'custody-missing-report', WITHOUT_PHOTOS);
  await staff.sendRequest('POST /missing-reports', {
    clientId: randomUUID(),
    assetIds: [asset.id],
    note: 'Not in bay 2 or the van',
  });
  await pressButton(page, 'Mark as missing');
  await captureScreen(page, 'custody-missing');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Archive asset');
  await page.getByRole('radio', {name: 'Lost'}).click();
  await captureScreen(page, 'custody-archive', WITHOUT_PHOTOS);
});
