const {listRecords} = require('./support/api');
const {
  getText,
  openLink,
  pressButton,
  setControls,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {passAllItems, submitInspection} = require('./support/inspection');
const {createIssue} = require('./support/issues');
const {createLoan, drawSignature, prepareHandover} = require('./support/loans');

const ADVISORY_ISSUE = {severity: 'medium', description: 'Cable sheath split'};

const getNotes = page => page.getByRole('group', {name: 'Before you sign'});

const confirmLoan = async page => {
  await drawSignature(page);
  await pressButton(page, 'Confirm loan');
  await page.getByRole('heading', {name: 'Loan recorded'}).waitFor();
};

test.describe('at the signature step of an asset that was never inspected', () => {
  test.beforeEach(async ({page, admin, staff, asset, photo}) => {
    await signInUser(page, admin);
    await prepareHandover(page, {asset, borrower: staff, photo});
    await pressButton(page, 'Continue');
    await getNotes(page).waitFor();
  });

  test('the restrictions above the signature are stored as shown', async ({
    page,
    admin,
    asset,
  }) => {
    await createIssue(admin, asset, ADVISORY_ISSUE);
    await getText(getNotes(page), 'open issue: “Cable sheath split”').waitFor();

    await confirmLoan(page);

    const [loan] = await listRecords(admin, '/loans');
    expect(loan.restrictions).toMatchObject([
      {code: 'never_inspected', wasShown: true},
      {code: 'open_issue', description: 'Cable sheath split', wasShown: true},
    ]);
  });

  test('a skipped inspection is assigned to the borrower', async ({
    page,
    staff,
    asset,
  }) => {
    await confirmLoan(page);

    expect(await listRecords(staff, '/assignments')).toMatchObject([
      {assetId: asset.id, assigneeUserId: staff.id},
    ]);
  });

  test('a new restriction clears the signature', async ({
    page,
    admin,
    asset,
  }) => {
    await drawSignature(page);
    await createIssue(admin, asset, ADVISORY_ISSUE);
    await getText(getNotes(page), 'Cable sheath split').waitFor();

    await pressButton(page, 'Confirm loan');

    await expect(getText(page, 'Read them, then sign again.')).toBeVisible();
    expect(await listRecords(admin, '/loans')).toEqual([]);
  });

  test('Check now returns to the step with the asset in date, offline too', async ({
    page,
  }) => {
    await setControls(page, {isAirplaneMode: true});

    await pressButton(page, 'Check now');
    await passAllItems(page);
    await submitInspection(page);
    await pressButton(page, 'Done');

    await expect(getText(page, 'Step 3 of 3')).toBeVisible();
    await expect(getText(page, 'In date')).toBeVisible();
    await expect(getNotes(page)).toHaveCount(0);
  });
});

test('the loan record marks a restriction that the device did not show', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  const {id} = await createLoan(admin, {asset, borrower: admin, photo});
  await signInUser(page, admin);

  await openLink(page, `kitproof://loans/${id}`);

  await expect(getText(page, 'Not shown before signing')).toBeVisible();
});
