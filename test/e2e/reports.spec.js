const fs = require('node:fs');
const {openTile} = require('./support/accounts');
const {
  getButton,
  getText,
  openLink,
  openTab,
  pressButton,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {createLoan} = require('./support/loans');
const {
  chooseCustomDates,
  comparePrintedHead,
  createInspection,
  pickDate,
  shareFile,
} = require('./support/reports');

const readText = async download =>
  fs.readFileSync(await download.path(), 'utf8');

const parseCsv = text => {
  const [header, ...rows] = text
    .trim()
    .split('\n')
    .map(line => line.split(','));
  return rows.map(cells =>
    Object.fromEntries(header.map((name, index) => [name, cells[index]])),
  );
};

test('acceptance 10: three inspections export as three CSV rows', async ({
  page,
  supervisor,
  staff,
  asset,
}) => {
  await createInspection(staff, asset);
  await createInspection(supervisor, asset);
  await createInspection(staff, asset, {lat: 50, locationReason: 'Off site'});
  await signInUser(page, supervisor);
  await openTile(page, 'Reports');
  await getText(page, '3 checks to export').waitFor();

  const download = await shareFile(page, 'Export CSV');

  const passedCheck = {asset: 'Circular saw', result: 'pass'};
  expect(parseCsv(await readText(download))).toMatchObject([
    {...passedCheck, user: 'Sam Reed', verified: 'true'},
    {...passedCheck, user: 'Priya Nair', verified: 'true'},
    {...passedCheck, user: 'Sam Reed', verified: 'false'},
  ]);
});

test('the register exports as a workbook, without a period', async ({
  page,
  admin,
  asset,
}) => {
  await createInspection(admin, asset);
  await signInUser(page, admin);
  await openTile(page, 'Reports');
  await page.getByRole('radio', {name: 'Asset register'}).click();
  await getText(page, '1 asset to export').waitFor();

  const download = await shareFile(page, 'Export Excel');

  expect(download.suggestedFilename()).toMatch(
    /^kitproof-assets-\d{4}-\d\d-\d\d\.xlsx$/,
  );
});

test('reports of unused features are not offered', async ({page, admin}) => {
  await signInUser(page, admin);

  await openTile(page, 'Reports');

  await getText(page, 'No checks to export').waitFor();
  await expect(
    page.getByRole('radio', {name: /^(Certificates|Qualifications)/}),
  ).toHaveCount(0);
});

test('an end date before the start date moves both', async ({page, admin}) => {
  await signInUser(page, admin);
  await openTile(page, 'Reports');
  await chooseCustomDates(page);
  await pickDate(page, 'To', '2024-03-05');

  const download = await shareFile(page, 'Export PDF');

  expect(download.suggestedFilename()).toBe(
    'kitproof-inspections-2024-03-05-to-2024-03-05.pdf',
  );
});

test('one tap on an asset shares its evidence pack', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${asset.id}`);

  const download = await shareFile(page, /^Share evidence pack/);

  expect(await readText(download)).toContain('Evidence pack: Circular saw');
});

test('Staff share their own loan', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  const loan = await createLoan(admin, {asset, borrower: staff, photo});
  await signInUser(page, staff);
  await openLink(page, `kitproof://loans/${loan.id}`);

  const download = await shareFile(page, 'Share as PDF');

  expect(await readText(download)).toContain('Loan record: Circular saw');
});

test('Staff are not offered the PDF of a colleague’s check', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  const inspection = await createInspection(admin, asset);
  await signInUser(page, staff);

  await openLink(page, `kitproof://inspections/${inspection.id}`);

  await expect(getText(page, 'Alex Morgan')).toBeVisible();
  await expect(getButton(page, 'Share as PDF')).toBeHidden();
});

test('the audit trail of an asset shows values before and after', async ({
  page,
  admin,
  asset,
}) => {
  await admin.sendRequest(`PATCH /assets/${asset.id}`, {intervalDays: 14});
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${asset.id}`);

  await openTab(page, 'Audit trail');

  await expect(
    getButton(page, /^Alex Morgan changed the regular check of Circular saw/),
  ).toContainText('Interval: every 7 days → every 14 days');
});

test('the audit trail is filtered by kind and person', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  await createInspection(staff, asset);
  await createInspection(admin, asset);
  await signInUser(page, admin);
  await openTile(page, 'Audit trail');

  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', {name: /^Checks/}).click();
  await page.getByRole('checkbox', {name: 'Sam Reed'}).click();
  await pressButton(page, 'Show results');

  await expect(getButton(page, /Circular saw/)).toHaveText([
    /Sam Reed submitted a check/,
  ]);
});

test('an earlier head matches today’s audit trail', async ({
  page,
  admin,
  asset,
}) => {
  const {headSequence, headHash} = await admin.sendRequest(
    'GET /audit-entries/verify',
  );
  await createInspection(admin, asset);
  await signInUser(page, admin);
  await openTile(page, 'Audit trail');

  await comparePrintedHead(page, headSequence, headHash.slice(0, 16));

  await expect(getText(page, 'The fingerprint matches')).toBeVisible();
});
