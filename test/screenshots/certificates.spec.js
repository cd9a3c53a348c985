const {createAsset, uploadPhoto} = require('../e2e/support/api');
const {
  fillField,
  getText,
  openLink,
  openTab,
  pressButton,
  pressRow,
  signInUser,
} = require('../e2e/support/app');
const {
  REPORT,
  attachPdf,
  createCertificate,
  getDate,
  pickDate,
} = require('../e2e/support/certificates');
const {captureScreen, test} = require('./support');

const NO_PHOTOS = {hasPhotos: false};

test('requirement, expiry, certificate and repair', async ({
  page,
  admin,
  photo,
}) => {
  const asset = await createAsset(admin, photo, {
    name: 'Scissor lift 8 m',
    category: 'Access platforms',
    templateName: 'Access platform check',
  });
  await createCertificate(admin, asset, {
    expiresOn: getDate(-2),
    examinerCompany: 'Pennine Inspection',
    reference: 'PI/20417',
    documentKeys: [await uploadPhoto(admin, REPORT, 'document')],
    defects: [{description: 'Worn chain', kind: 'timed', fixBy: getDate(12)}],
  });
  await signInUser(page, admin);
  await getText(page, 'Require certificates?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'certificate-suggestion', NO_PHOTOS);
  await pressRow(page, 'Access platforms');
  await captureScreen(page, 'certificate-requirement', NO_PHOTOS);
  await pressButton(page, 'Save requirement');
  await getText(page, 'Requirement saved').waitFor();
  await openLink(page, `kitproof://assets/${asset.id}`);
  await captureScreen(page, 'certificate-expired');
  await pressButton(page, 'More actions');
  await pressButton(page, 'All certificates');
  await captureScreen(page, 'certificate-history');
  await pressRow(page, 'Thorough examination');
  await captureScreen(page, 'certificate-detail');
  await pressRow(page, 'Worn chain');
  await captureScreen(page, 'certificate-defect', NO_PHOTOS);
  await pressButton(page, 'Resolve');
  await fillField(page, 'What was done?', 'Fitted a new chain');
  await pressButton(page, 'Add repair details');
  await fillField(page, 'Repaired by', 'Aire Hydraulics');
  await fillField(page, 'Cost (£)', '185.50');
  await attachPdf(page, REPORT);
  await captureScreen(page, 'certificate-repair-form');
  await pressButton(page, 'Resolve issue');
  await getText(page, '£185.50').scrollIntoViewIfNeeded();
  await captureScreen(page, 'certificate-repair');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add report');
  await captureScreen(page, 'certificate-form', NO_PHOTOS);
  await attachPdf(page, REPORT.subarray(0, 100));
  await pressButton(page, 'Add a defect');
  await page.getByRole('radio', {name: 'Repair by a date'}).click();
  await pickDate(page, 'Repair by', getDate(30));
  await captureScreen(page, 'certificate-form-defect');
});

test('examiner’s visit', async ({page, admin, photo}) => {
  for (const name of ['Bow shackle', 'Chain sling', 'Web sling']) {
    await createAsset(admin, photo, {name, category: 'Lifting accessories'});
  }
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await pressButton(page, 'Asset list options');
  await pressRow(page, 'Record an examiner’s visit');
  await pressRow(page, 'Assets examined');
  await pressButton(page, 'Select all 3');
  await captureScreen(page, 'certificate-visit-assets');
  await pressButton(page, 'Done');
  await pressRow(page, 'Web sling');
  await pressButton(page, 'Add a defect');
  await fillField(page, 'Defect 1', 'Cut webbing');
  await page.getByRole('radio', {name: 'Dangerous now'}).click();
  await captureScreen(page, 'certificate-visit-exception', NO_PHOTOS);
  await pressButton(page, 'Done');
  await captureScreen(page, 'certificate-visit', NO_PHOTOS);
});
