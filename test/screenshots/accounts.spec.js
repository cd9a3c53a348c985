const {openTile} = require('../e2e/support/accounts');
const {
  fillField,
  getButton,
  getText,
  pressButton,
  pressRow,
  setControls,
  signInUser,
} = require('../e2e/support/app');
const {captureScreen, signInDemoUser, test} = require('./support');

const captureRow = async (page, rowName, screenName) => {
  await pressRow(page, rowName);
  await captureScreen(page, screenName);
  await pressButton(page, 'Back');
};

/** On a phone the detail covers the list; on a tablet it does not. */
const openUser = async (page, name) => {
  if (await page.getByLabel('Name or email').isHidden()) {
    await pressButton(page, 'Back');
  }
  await pressRow(page, name);
};

/** On a phone a row opens its form; on a tablet it selects the record, whose pane has `editLabel`. */
const openForm = async (page, name, editLabel) => {
  const hasDetailPane = await getButton(page, editLabel).isVisible();
  await pressRow(page, name);
  if (hasDetailPane) {
    await pressButton(page, editLabel);
  }
};

test('people', async ({page}) => {
  await signInDemoUser(page, 'admin');
  await openTile(page, 'People');
  await getText(page, 'Amara Bello').waitFor();
  await captureScreen(page, 'accounts-people');
  await fillField(page, 'Name or email', 'Zebedee');
  await captureScreen(page, 'accounts-people-no-results');
  await pressButton(page, 'Clear search');
  await pressButton(page, 'Add person');
  await captureScreen(page, 'accounts-person-form');
  await page.getByRole('radio', {name: 'Give them a password'}).click();
  await getText(page, 'Note it down').scrollIntoViewIfNeeded();
  await captureScreen(page, 'accounts-person-form-password');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard changes');
  await pressRow(page, 'Amara Bello');
  await captureScreen(page, 'accounts-person-invited');
  await openUser(page, 'Colin Firbank');
  await captureScreen(page, 'accounts-person-deactivated');
  await openUser(page, 'Sam Reed');
  await captureRow(
    page,
    'Set a temporary password',
    'accounts-temporary-password',
  );
  await captureRow(page, 'Deactivate', 'accounts-deactivation');
});

test('sites and teams', async ({page}) => {
  await signInDemoUser(page, 'admin');
  await openTile(page, 'Teams');
  await captureScreen(page, 'accounts-teams');
  await openForm(page, 'Leeds crew', 'Edit team');
  await captureScreen(page, 'accounts-team-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sites');
  await captureScreen(page, 'accounts-sites');
  await openForm(page, 'Leeds Depot', 'Edit site');
  await captureScreen(page, 'accounts-site-form');
  await pressButton(page, 'Delete site');
  await pressButton(page.getByRole('dialog'), 'Delete site');
  await getText(page, 'so it has to stay').waitFor();
  await captureScreen(page, 'accounts-site-in-use');
});

test('no teams', async ({page, admin}) => {
  await signInUser(page, admin);
  await openTile(page, 'Teams');
  await getText(page, 'No teams yet').waitFor();
  await captureScreen(page, 'accounts-teams-empty');
});

test('settings', async ({page}) => {
  await signInDemoUser(page, 'admin');
  await setControls(page, {biometrics: 'succeeded'});
  await openTile(page, 'Settings');
  await captureRow(page, 'Aire Valley Plant', 'accounts-organisation');
  await captureScreen(page, 'accounts-settings');
  await captureRow(page, 'Alex Morgan', 'accounts-profile');
  await captureRow(page, 'Change password', 'accounts-change-password');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'accounts-sign-out');
});

test('saving a form', async ({page, admin}) => {
  await signInUser(page, admin);
  await openTile(page, 'Teams');
  await pressButton(page, 'Add team');
  await fillField(page, 'Team name', 'Night crew');
  await setControls(page, {isAirplaneMode: true});
  await pressButton(page, 'Save team');
  await captureScreen(page, 'accounts-form-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'accounts-form-discard');
  await pressButton(page, 'Keep editing');
  await setControls(page, {isAirplaneMode: false});
  await page.route('**/teams', async route => {
    await captureScreen(page, 'accounts-form-saving');
    await route.continue();
  });
  await pressButton(page, 'Save team');
  await getText(page, 'Night crew saved').waitFor();
  await captureScreen(page, 'accounts-form-saved', {hasPhotos: false});
});
