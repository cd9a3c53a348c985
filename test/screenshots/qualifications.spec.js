const {
  SITE,
  createAsset,
  createMember,
  uploadPhoto,
} = require('../e2e/support/api');
const {
  getText,
  openLink,
  openTab,
  pressButton,
  pressRow,
  signInUser,
} = require('../e2e/support/app');
const {
  createCertificate,
  getDate,
  requireCertificate,
} = require('../e2e/support/certificates');
const {createLoan, pressAssetAction} = require('../e2e/support/loans');
const {
  createQualification,
  requireQualification,
} = require('../e2e/support/qualifications');
const {createInspection} = require('../e2e/support/reports');
const {captureScreen, test} = require('./support');

const NO_PHOTOS = {hasPhotos: false};
// Each asset's name, its category and the days that its certificate has left.
const CERTIFIED_ASSETS = [
  ['Chain hoist 1 t', 'Hoists', -2],
  ['Bow shackle', 'Slings and shackles', 13],
  ['Web sling', 'Slings and shackles', 13],
  ['Forklift 2.5 t', 'Lift trucks', 75],
];

const createLift = (admin, photo) =>
  createAsset(admin, photo, {
    name: 'Scissor lift 8 m',
    category: 'Access platforms',
  });

test('the due list and a Supervisor’s qualification screens', async ({
  page,
  admin,
  staff,
  photo,
}) => {
  for (const [name, category, dayCount] of CERTIFIED_ASSETS) {
    const asset = await createAsset(admin, photo, {name, category});
    await createCertificate(admin, asset, {expiresOn: getDate(dayCount)});
    if (dayCount < 0) {
      await createLoan(admin, {asset, borrower: staff, photo});
    }
  }
  const lift = await createLift(admin, photo);
  await requireQualification(admin, lift);
  await requireCertificate(
    admin,
    await createAsset(admin, photo, {
      name: 'Rescue harness',
      category: 'Harnesses',
    }),
  );
  await admin.sendRequest('POST /sites', {...SITE, name: 'York Yard'});
  await createQualification(admin, admin);
  await createQualification(admin, staff, {
    expiresOn: getDate(-6),
    documentKeys: [await uploadPhoto(admin, photo, 'document')],
  });
  await createQualification(admin, staff, {
    typeName: 'PASMA card',
    expiresOn: getDate(19),
  });
  await createMember(admin);
  await signInUser(page, admin);

  await openLink(page, 'kitproof://certificates');
  await getText(page, 'with Sam Reed').waitFor();
  await captureScreen(page, 'due-certificates', NO_PHOTOS);
  await pressRow(page, 'Slings and shackles');
  await captureScreen(page, 'due-certificates-group', NO_PHOTOS);
  await pressButton(page, 'Back');
  await openTab(page, 'People');
  await captureScreen(page, 'due-qualifications', NO_PHOTOS);
  await page.getByRole('button', {name: /Sam Reed.*IPAF/}).click();
  await captureScreen(page, 'qualification-detail');
  await pressButton(page, 'Add renewal');
  await captureScreen(page, 'qualification-form', NO_PHOTOS);

  await openLink(page, `kitproof://assets/${lift.id}`);
  await getText(page, 'Your IPAF PAL card').waitFor();
  await captureScreen(page, 'qualification-requirement', NO_PHOTOS);
  await pressRow(page, 'As it stood at');
  await captureScreen(page, 'past-state', NO_PHOTOS);
  await pressButton(page, 'Cancel');
  await pressAssetAction(page, lift, 'Lend');
  await pressRow(page, 'Borrower:');
  await captureScreen(page, 'qualification-borrowers', NO_PHOTOS);
  await page.getByRole('radio', {name: staff.name}).click();
  await captureScreen(page, 'qualification-lend-refused', NO_PHOTOS);
});

test('a user who is not authorised', async ({page, admin, photo}) => {
  const lift = await createLift(admin, photo);
  await createInspection(admin, lift);
  await requireQualification(admin, lift);
  await createQualification(admin, admin, {expiresOn: getDate(-6)});
  await signInUser(page, admin);

  await openTab(page, 'More');
  await pressRow(page, 'Settings');
  await captureScreen(page, 'qualification-settings', NO_PHOTOS);
  await pressButton(page, 'Back');
  await pressRow(page, 'Categories');
  await pressRow(page, 'Access platforms');
  await captureScreen(page, 'qualification-category', NO_PHOTOS);
  await pressButton(page, 'Change: Who may use it');
  await captureScreen(page, 'qualification-category-editor', NO_PHOTOS);
  await pressButton(page, 'Cancel');
  await openLink(page, `kitproof://assets/${lift.id}`);
  await getText(page, 'You are not authorised to use this').waitFor();
  await captureScreen(page, 'qualification-unauthorised', NO_PHOTOS);
});
