const {readFile} = require('node:fs/promises');
const {createAsset, listRecords, uploadPhoto} = require('./support/api');
const {
  fillField,
  getButton,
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
  TYPE_NAME,
  attachPdf,
  createCertificate,
  getDate,
  getDayStart,
  requireCertificate,
} = require('./support/certificates');
const {expect, test} = require('./support/fixtures');
const {
  createLoan,
  prepareHandover,
  signAndConfirm,
} = require('./support/loans');
const {createInspection} = require('./support/reports');

const createDocumentedCertificate = async (admin, asset) =>
  createCertificate(admin, asset, {
    documentKeys: [await uploadPhoto(admin, REPORT, 'document')],
  });

test('in airplane mode an asset turns to Do not use at midnight, and cannot be lent', async ({
  page,
  admin,
  asset,
}) => {
  await createInspection(admin, asset);
  await createCertificate(admin, asset, {expiresOn: getDate(1)});
  await requireCertificate(admin, asset);
  await page.clock.install();
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await getText(page, /^Valid to/).waitFor();
  await setControls(page, {isAirplaneMode: true});
  await page.clock.pauseAt(getDayStart(2).valueOf() - 3000);
  await expect(getText(page, /^Its next check is due/)).toBeVisible();

  await page.clock.runFor(6000);
  await page.clock.resume();

  await expect(page.getByRole('alert')).toContainText(
    `Do not use${TYPE_NAME} expired on`,
  );
  await pressButton(page, 'Lend');
  await expect(
    getText(
      page,
      'Circular saw has an expired certificate, so it cannot be lent.',
    ),
  ).toBeVisible();
});

test('a Supervisor follows the suggestion on Home, and then adds the missing report', async ({
  page,
  admin,
  photo,
}) => {
  const asset = await createAsset(admin, photo, {category: 'Access platforms'});
  await signInUser(page, admin);
  await pressRow(page, 'Access platforms');
  await getText(page, '1 asset becomes Do not use when you save').waitFor();
  await pressButton(page, 'Save requirement');
  await getText(page, 'Requirement saved').waitFor();
  await openLink(page, `kitproof://assets/${asset.id}`);
  await getButton(page, 'Add report').first().click();
  await fillField(page, 'Examiner', 'Ian Rhodes');
  await attachPdf(page, REPORT.subarray(0, 100));
  await getText(page, /^This file is damaged/).waitFor();

  await attachPdf(page, REPORT);
  await getButton(page, 'Remove').waitFor();
  await pressButton(page, 'Save certificate');

  await expect(getText(page, /^Valid to/)).toBeVisible();
  expect(await listRecords(admin, '/certificates')).toMatchObject([
    {examinerName: 'Ian Rhodes', documentKeys: [expect.any(String)]},
  ]);
});

test('an examiner’s visit blocks only the asset with a dangerous defect', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await createAsset(admin, photo, {name: 'Web sling'});
  await requireCertificate(admin, asset);
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await pressButton(page, 'Asset list options');
  await pressRow(page, 'Record an examiner’s visit');
  await pressRow(page, 'Assets examined');
  await pressButton(page, 'Select all 2');
  await pressButton(page, 'Done');
  await pressRow(page, 'Type');
  await page.getByRole('radio', {name: TYPE_NAME}).click();
  await fillField(page, 'Examiner', 'Ian Rhodes');

  await pressRow(page, 'Web sling');
  await pressButton(page, 'Add a defect');
  await fillField(page, 'Defect 1', 'Cut webbing');
  await page.getByRole('radio', {name: 'Dangerous now'}).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save visit');

  await getText(page, '2 certificates saved').waitFor();
  expect(await listRecords(admin, '/assets?readiness=blocked')).toMatchObject([
    {name: 'Web sling'},
  ]);
});

test('a borrower opens the certificate in airplane mode', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  const {documentKeys} = await createDocumentedCertificate(admin, asset);
  await createLoan(admin, {asset, borrower: staff, photo});
  // The thumbnail is requested once the document is stored.
  const prefetch = page.waitForRequest(request =>
    request.url().endsWith(`${documentKeys[0]}?size=thumbnail`),
  );
  await signInUser(page, staff);
  await prefetch;
  await setControls(page, {isAirplaneMode: true});
  await openLink(page, `kitproof://assets/${asset.id}`);
  await pressRow(page, 'Thorough examination');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Open document 1 of 1');

  expect(await readFile(await (await download).path())).toEqual(REPORT);
});

test('Lend offers the certificate with the loan’s PDF', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await createInspection(admin, asset);
  await createDocumentedCertificate(admin, asset);
  await signInUser(page, admin);
  await prepareHandover(page, {asset, borrower: staff, photo});
  await signAndConfirm(page, 'Confirm loan');
  const fileNames = [];
  page.on('download', download => fileNames.push(download.suggestedFilename()));

  await pressButton(page, 'Share');

  await expect
    .poll(() => fileNames.toSorted())
    .toEqual([
      `kitproof-certificate-${asset.assetTag}-1.pdf`,
      `kitproof-loan-${asset.assetTag}.pdf`,
    ]);
});
