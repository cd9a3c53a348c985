const {createAsset} = require('../e2e/support/api');
const {getButton, pressButton, signInUser} = require('../e2e/support/app');
const {createLoan, createLoanRequest} = require('../e2e/support/loans');
const {captureScreen, signInDemoUser, test} = require('./support');

test('work that waits for a Supervisor', async ({
  page,
  admin,
  supervisor,
  staff,
  asset,
  photo,
}) => {
  const requestedAsset = await createAsset(admin, photo, {
    templateId: asset.templateId,
  });
  await createLoanRequest(staff, requestedAsset);
  await createLoan(admin, {asset, borrower: admin, photo});
  await createLoan(admin, {
    asset,
    borrower: staff,
    photo,
    recordedOffline: true,
  });
  await signInUser(page, supervisor);
  await getButton(page, '1 loan to settle').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-loan-attention');
  await pressButton(page, '2 unassigned checks');
  await captureScreen(page, 'checks-unassigned');
  await pressButton(page, 'Assign all 2');
  await captureScreen(page, 'checks-assign-all');
});

test('Home filtered by site', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await pressButton(page, 'Site: All sites');
  await page.getByRole('radio', {name: /^York/}).click();
  await captureScreen(page, 'home-site');
  await pressButton(page, 'See all: Loans due back');
  await captureScreen(page, 'loans-site');
});
