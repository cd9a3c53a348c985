const moment = require('moment-timezone');
const {listRecords} = require('./support/api');
const {
  fillField,
  getText,
  openLink,
  openTab,
  pressButton,
  pressRow,
  setControls,
  signInUser,
} = require('./support/app');
const {
  REPORT,
  attachPdf,
  createCertificate,
  getDate,
  pickDate,
} = require('./support/certificates');
const {expect, test} = require('./support/fixtures');
const {chooseBorrower, pressAssetAction} = require('./support/loans');
const {
  TYPE_NAME,
  createQualification,
  requireQualification,
} = require('./support/qualifications');
const {createInspection, shareFile} = require('./support/reports');

const chooseOption = async (page, label, name) => {
  await pressRow(page, `${label}:`);
  await page.getByRole('radio', {name}).click();
};

test('a Supervisor records a card with its document', async ({
  page,
  admin,
  staff,
}) => {
  await signInUser(page, admin);
  await openLink(page, 'kitproof://certificates');
  await openTab(page, 'People');
  await pressButton(page, 'Add a qualification');
  await chooseOption(page, 'Person', staff.name);
  await chooseOption(page, 'Qualification', TYPE_NAME);
  await pickDate(page, 'Expiry date', getDate(20));
  await attachPdf(page, REPORT);

  await pressButton(page, 'Save qualification');

  await page.getByRole('heading', {name: 'In the next 30 days'}).waitFor();
  expect(await listRecords(staff, '/qualifications')).toMatchObject([
    {expiresOn: getDate(20), documentKeys: [expect.any(String)]},
  ]);
});

test('an offline phone refuses a borrower whose card has expired', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  await requireQualification(admin, asset);
  await createQualification(admin, staff, {expiresOn: getDate(-1)});
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Lend');
  await setControls(page, {isAirplaneMode: true});

  await chooseBorrower(page, /Sam Reed.*Not authorised/);
  await pressButton(page, 'Continue');

  await expect(
    getText(page, 'needs a qualification. Sam Reed’s IPAF PAL card expired'),
  ).toBeVisible();
  await expect(getText(page, 'Step 1 of 3')).toBeVisible();
});

test('voiding a card replaces its holder’s green banner', async ({
  page,
  otherPage,
  admin,
  staff,
  asset,
}) => {
  await createInspection(admin, asset);
  await requireQualification(admin, asset);
  const {id} = await createQualification(admin, staff);
  await signInUser(page, staff);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await getText(page, 'Your IPAF PAL card').waitFor();
  await signInUser(otherPage, admin);
  await openLink(otherPage, `kitproof://qualifications/${id}`);

  await pressButton(otherPage, 'Void');
  await fillField(otherPage, 'Reason', 'Withdrawn by the scheme');
  await pressButton(otherPage, 'Void qualification');

  await expect(
    getText(page, 'You are not authorised to use this'),
  ).toBeVisible();
});

test('the due list is shared as a PDF', async ({page, admin, asset}) => {
  await createCertificate(admin, asset, {expiresOn: getDate(10)});
  await signInUser(page, admin);
  await openLink(page, 'kitproof://certificates');
  await pressButton(page, 'Share list: In the next 30 days');

  const file = await shareFile(page, 'Share as PDF');

  expect(file.suggestedFilename()).toBe(
    `kitproof-certificates-due-by-${getDate(30)}.pdf`,
  );
});

test('an asset is shared as it stood at a chosen time', async ({
  page,
  admin,
  asset,
}) => {
  const instant = moment
    .tz(asset.createdAt, 'Europe/London')
    .startOf('minute')
    .add(1, 'minute');
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await pressRow(page, 'As it stood at');
  // The picker has whole minutes, and the first one after the asset was added must have passed.
  await page.waitForTimeout(Math.max(0, instant.diff() + 1000));
  await pickDate(page, 'Date and time', instant.format('YYYY-MM-DDTHH:mm'));

  const file = await shareFile(page, 'Share as PDF');

  expect(file.suggestedFilename()).toContain(
    instant.format('[at]-YYYY-MM-DD-HHmm[.pdf]'),
  );
});
