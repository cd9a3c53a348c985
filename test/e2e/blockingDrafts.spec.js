const {signOutUser} = require('./support/accounts');
const {listRecords} = require('./support/api');
const {
  getButton,
  getText,
  openLink,
  openTab,
  pressButton,
  pressRow,
  signInUser,
  submitCredentials,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {failItem, startInspection} = require('./support/inspection');
const {
  createLoanRequest,
  prepareHandover,
  pressAssetAction,
} = require('./support/loans');

const WARNING = 'You found this fault but have not submitted it';
const REFUSAL = 'unfinished work on this device says it is unsafe';

const leaveDraft = async page => {
  await pressButton(page, 'Close');
  await page.getByRole('button', {name: 'Finish it later'}).click();
  await page.getByRole('tab', {name: 'Overview'}).waitFor();
};

const leaveCriticalReport = async (page, asset) => {
  await pressAssetAction(page, asset, 'Report issue');
  await page.getByRole('radio', {name: 'Critical'}).click();
  await leaveDraft(page);
};

test('an asset warns of its unfinished failed check', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await startInspection(page, asset);
  await failItem(page, 1, {note: 'Casing is split', photo});

  await leaveDraft(page);

  await expect(getText(page, WARNING)).toBeVisible();
});

test('the warning resumes an unfinished critical report', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await leaveCriticalReport(page, asset);

  await pressButton(page, 'Finish');

  await expect(page.getByRole('radio', {name: 'Critical'})).toBeChecked();
});

test('the asset list shows the asset as Do not use', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await leaveCriticalReport(page, asset);

  await pressButton(page, 'Back');
  await openTab(page, 'Assets');

  await expect(page.getByRole('button', {name: asset.name})).toContainText(
    /Do not use.*Fault not submitted/,
  );
});

test('an unfinished critical report prevents lending', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await leaveCriticalReport(page, asset);

  await pressButton(page, 'Lend');

  await expect(getText(page, REFUSAL)).toBeVisible();
});

test('an unfinished critical report prevents a collection', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  const {id} = await createLoanRequest(staff, asset);
  await admin.sendRequest(`POST /loan-requests/${id}/approve`);
  await signInUser(page, staff);
  await leaveCriticalReport(page, asset);
  await openLink(page, `kitproof://loan-requests/${id}`);
  await getButton(page, 'Cancel request').waitFor();

  await pressButton(page, 'Collect');

  await expect(getText(page, REFUSAL)).toBeVisible();
});

test('discarding the report allows lending again', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await leaveCriticalReport(page, asset);
  await pressButton(page, 'Finish');
  await pressButton(page, 'Close');

  await page.getByRole('button', {name: 'Discard'}).click();
  await getText(page, 'Available').waitFor();
  await pressButton(page, 'Lend');

  await expect(getText(page, 'Step 1 of 3')).toBeVisible();
});

test('an unfinished failed check stops an open handover', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Lend');
  await pressButton(page, 'Check now');
  await failItem(page, 1, {note: 'Casing is split', photo});
  await pressButton(page, 'Close');
  await page.getByRole('button', {name: 'Finish it later'}).click();
  await getButton(page, 'Finish').waitFor();

  await pressButton(page, 'Continue');

  await expect(getText(page, REFUSAL)).toBeVisible();
});

test('an Unserviceable score in a handover is on Home after the app is killed', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await prepareHandover(page, {
    asset,
    borrower: staff,
    photo,
    conditionName: 'Unserviceable',
  });
  await page
    .getByText('You found a fault on Circular saw')
    .first()
    .waitFor({state: 'attached'});

  await page.reload();

  await expect(
    getText(page, 'You found a fault on Circular saw'),
  ).toBeVisible();
});

test('leaving a failed check offers to report its fault', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await startInspection(page, asset);
  await failItem(page, 1, {note: 'Casing is split', photo});
  await pressButton(page, 'Close');

  await pressRow(page, 'Report it now');

  await expect
    .poll(() => listRecords(admin, '/issues'))
    .toMatchObject([
      {
        isBlocking: true,
        description: expect.stringContaining('Casing is split'),
      },
    ]);
});

test("the next user reports the fault in an earlier user's draft", async ({
  page,
  admin,
  staff,
  asset,
}) => {
  await signInUser(page, staff);
  await leaveCriticalReport(page, asset);
  await pressButton(page, 'Back');
  await signOutUser(page);
  await submitCredentials(page, admin);
  await getText(page, 'An earlier user of this device found a fault').waitFor();

  await pressButton(page, 'Report it now');

  await expect
    .poll(() => listRecords(admin, '/issues'))
    .toMatchObject([{isBlocking: true, reportedBy: admin.id}]);
});
