const {openTile} = require('./support/accounts');
const {TEMPORARY_PASSWORD} = require('./support/api');
const {
  fillField,
  getButton,
  getText,
  openLink,
  pressButton,
  pressRow,
  setControls,
  signInUser,
  waitForHome,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {getAnswer, startInspection} = require('./support/inspection');
const {
  INCORRECT_PIN,
  choosePin,
  enableSharedMode,
  enrolUser,
  switchUser,
  typePin,
  unlockWithPin,
} = require('./support/sharedMode');

const submitPassword = async (page, {password}) => {
  await fillField(page, 'Password', password);
  await pressButton(page, 'Continue');
};

const getHeading = (page, name) => page.getByRole('heading', {name});

/** Moves the device's clock on by more than the idle timeout, and brings the app to the foreground. */
const resumeAfterIdleTimeout = async page => {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(nowMs + 3 * 60000);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', {bubbles: true})),
  );
};

test.beforeEach(async ({page, admin}) => {
  await signInUser(page, admin);
  await enableSharedMode(page);
});

test('the idle lock keeps a draft from a colleague and for its author, offline', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  await enrolUser(page, staff);
  await startInspection(page, asset);
  await getAnswer(page, 1, 'Pass').click();
  await setControls(page, {isAirplaneMode: true});

  await resumeAfterIdleTimeout(page);

  await unlockWithPin(page, admin);
  await waitForHome(page);
  await startInspection(page, asset);
  await expect(getAnswer(page, 1, 'Pass')).not.toBeChecked();
  await switchUser(page);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await unlockWithPin(page, staff);
  await pressButton(page, 'Resume check');
  await expect(getAnswer(page, 1, 'Pass')).toBeChecked();
});

test('an idle lock screen drops a typed password and a waiting link', async ({
  page,
  admin,
}) => {
  await openLink(page, 'kitproof://backups');
  await pressRow(page, admin.name);
  await pressButton(page, 'Use my password');
  await fillField(page, 'Password', admin.password);

  await resumeAfterIdleTimeout(page);

  await unlockWithPin(page, admin);
  await expect(getText(page, 'Add your first asset')).toBeVisible();
});

test('five incorrect PINs, across a restart, require the password and a new PIN', async ({
  page,
  admin,
}) => {
  await setControls(page, {isAirplaneMode: true});
  await pressRow(page, admin.name);
  for (let index = 0; index < 4; index++) {
    await typePin(page, INCORRECT_PIN);
  }
  await getText(page, 'One more try').waitFor();
  await page.reload();
  await pressRow(page, admin.name);

  await typePin(page, INCORRECT_PIN);

  await submitPassword(page, admin);
  await choosePin(page);
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('an Admin screen asks for the password after an unlock by PIN', async ({
  page,
  admin,
}) => {
  await unlockWithPin(page, admin);

  await openTile(page, 'Teams');

  await expect(getHeading(page, 'Confirm that it is you')).toBeVisible();
  await expect(getButton(page, 'Add team')).toHaveCount(0);
  await submitPassword(page, admin);
  await expect(getButton(page, 'Add team')).toBeVisible();
});

test("an Admin's action on another screen waits for the password", async ({
  page,
  admin,
}) => {
  await unlockWithPin(page, admin);
  await openTile(page, 'Settings');
  const statusSwitch = page.getByRole('switch', {name: 'Public status'});
  await statusSwitch.click();

  await pressButton(page, 'Turn on');

  await submitPassword(page, admin);
  await expect(statusSwitch).toBeChecked();
});

test('a locked device learns that a password has been replaced', async ({
  page,
  admin,
  staff,
}) => {
  await enrolUser(page, staff);
  await switchUser(page);
  await setControls(page, {isAirplaneMode: true});
  await admin.sendRequest(`POST /users/${staff.id}/temporary-password`, {
    temporaryPassword: TEMPORARY_PASSWORD,
  });

  await setControls(page, {isAirplaneMode: false});

  await expect(getText(page, 'Needs password and a signal')).toBeVisible();
});

test('turning shared mode off takes the password and keeps its user signed in', async ({
  page,
  admin,
}) => {
  await unlockWithPin(page, admin);
  await openTile(page, 'Settings');
  await page.getByRole('switch', {name: 'Shared mode'}).click();

  await pressButton(page, 'Turn off shared mode');
  await submitPassword(page, admin);

  await getButton(page, 'Sign out').waitFor();
  await page.reload();
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});
