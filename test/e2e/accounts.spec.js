const {
  NEW_PASSWORD,
  openTile,
  submitNewPassword,
  waitForEmailedLink,
} = require('./support/accounts');
const {generateEmail, listRecords} = require('./support/api');
const {
  fillField,
  getButton,
  getText,
  launchApp,
  openLink,
  openTab,
  pressButton,
  signInUser,
  submitCredentials,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');

const fillUserForm = async (page, admin) => {
  const email = generateEmail();
  await signInUser(page, admin);
  await openTile(page, 'People');
  await pressButton(page, 'Add person');
  await fillField(page, 'Full name', 'Amara Bello');
  await fillField(page, 'Email address', email);
  return email;
};

test('an invited user goes from the email to Home', async ({
  page,
  otherPage,
  admin,
}) => {
  const email = await fillUserForm(page, admin);
  await pressButton(page, 'Add person');

  await otherPage.goto(await waitForEmailedLink(email));
  await submitNewPassword(otherPage);
  const appLink = await otherPage
    .getByRole('link', {name: 'Open Kitproof'})
    .getAttribute('href');
  await launchApp(otherPage);
  await fillField(otherPage, 'Password', NEW_PASSWORD);
  await openLink(otherPage, appLink);
  await expect(otherPage.getByLabel('Email address')).toHaveValue(email);
  await pressButton(otherPage, 'Sign in');

  await expect(getText(otherPage, 'No checks assigned')).toBeVisible();
});

test('a temporary password is replaced before Home opens', async ({
  page,
  otherPage,
  admin,
}) => {
  const email = await fillUserForm(page, admin);
  await page.getByRole('radio', {name: 'Give them a password'}).click();
  const password = await page.getByLabel('Temporary password').inputValue();
  await pressButton(page, 'Add person');
  await getText(page, 'Amara Bello saved').waitFor();

  await launchApp(otherPage);
  await submitCredentials(otherPage, {email, password});
  await submitNewPassword(otherPage);

  await expect(getText(otherPage, 'No checks assigned')).toBeVisible();
});

test('a relaunch asks for the temporary password again', async ({
  page,
  admin,
}) => {
  const credentials = {email: generateEmail(), password: 'first-day-in-yard'};
  await admin.sendRequest('POST /users', {
    name: 'Amara Bello',
    role: 'staff',
    email: credentials.email,
    temporaryPassword: credentials.password,
  });
  await launchApp(page);
  await submitCredentials(page, credentials);
  await getText(page, 'Choose your password').waitFor();

  await page.reload();
  await fillField(page, 'Temporary password', credentials.password);
  await submitNewPassword(page);

  await expect(getText(page, 'No checks assigned')).toBeVisible();
});

test('a forgotten password is reset by email', async ({page, admin}) => {
  await launchApp(page);
  await fillField(page, 'Email address', admin.email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send link');

  await page.goto(await waitForEmailedLink(admin.email));
  await submitNewPassword(page);
  await getText(page, 'Password changed').waitFor();
  await signInUser(page, {email: admin.email, password: NEW_PASSWORD});

  await expect(getButton(page, 'Add your first asset')).toBeVisible();
});

test('a password change signs out only the other devices', async ({
  page,
  otherPage,
  admin,
}) => {
  await signInUser(otherPage, admin);
  await signInUser(page, admin);
  await openTile(page, 'Settings');
  await pressButton(page, 'Change password');

  await fillField(page, 'Current password', admin.password);
  await submitNewPassword(page);

  await expect(getText(otherPage, 'You have been signed out')).toBeVisible();
  await page.getByRole('button', {name: 'Alex Morgan'}).click();
  await pressButton(page, 'Save');
  await expect(getText(page, 'Profile saved')).toBeVisible();
});

test('deactivation signs the user out at once', async ({
  page,
  otherPage,
  admin,
  staff,
}) => {
  await signInUser(otherPage, staff);
  await signInUser(page, admin);
  await openTile(page, 'People');
  await page.getByRole('button', {name: 'Sam Reed'}).click();
  await page.getByRole('button', {name: 'Deactivate'}).click();

  await pressButton(page, 'Deactivate Sam Reed');

  await expect(getButton(page, 'Reactivate')).toBeVisible();
  await expect(getText(otherPage, 'You have been signed out')).toBeVisible();
});

test('a promotion shows the Admin tiles without a new sign-in', async ({
  page,
  admin,
  staff,
}) => {
  await signInUser(page, staff);
  await openTab(page, 'More');
  await expect(getButton(page, 'People')).toBeHidden();

  await admin.sendRequest(`PATCH /users/${staff.id}`, {role: 'admin'});

  await expect(getButton(page, 'People')).toBeVisible();
});

test('an Admin adds a site in another time zone', async ({page, admin}) => {
  await signInUser(page, admin);
  await openTile(page, 'Sites');
  await pressButton(page, 'Add site');
  await fillField(page, 'Site name', 'Cork Quay');
  await fillField(page, 'Latitude', '51.9');
  await fillField(page, 'Longitude', '-8.46');
  await pressButton(page, 'Time zone: London');
  await fillField(page, 'Search', 'dublin');
  await page.getByRole('radio', {name: 'Dublin'}).click();

  await pressButton(page, 'Save site');

  await expect(getText(page, '150 m radius · Dublin time')).toBeVisible();
});

test('an Admin adds a team with a member', async ({page, admin}) => {
  await signInUser(page, admin);
  await openTile(page, 'Teams');
  await pressButton(page, 'Add your first team');
  await fillField(page, 'Team name', 'Night crew');
  await pressButton(page, 'Choose: Members');
  await page.getByRole('checkbox', {name: 'Alex Morgan'}).click();
  await pressButton(page, 'Done');

  await pressButton(page, 'Save team');

  await expect(page.getByRole('button', {name: 'Night crew'})).toContainText(
    '1 person',
  );
});

test('deleting an edited team closes its form', async ({page, admin}) => {
  await admin.sendRequest('POST /teams', {name: 'Night crew'});
  await signInUser(page, admin);
  await openTile(page, 'Teams');
  await page.getByRole('button', {name: 'Night crew'}).click();
  await fillField(page, 'Team name', 'Day crew');

  await pressButton(page, 'Delete team');
  await pressButton(page.getByRole('dialog'), 'Delete team');

  await expect(getText(page, 'No teams yet')).toBeVisible();
  expect(await listRecords(admin, '/teams')).toEqual([]);
});
