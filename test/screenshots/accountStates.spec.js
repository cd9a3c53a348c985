const {openTile} = require('../e2e/support/accounts');
const {createMember, generateEmail} = require('../e2e/support/api');
const {
  getText,
  launchApp,
  pressButton,
  pressRow,
  signInUser,
  submitCredentials,
} = require('../e2e/support/app');
const {createAssignment} = require('../e2e/support/assignments');
const {captureScreen, test} = require('./support');

const captureState = (page, name) =>
  captureScreen(page, `accounts-${name}`, {hasPhotos: false});

test('namesakes', async ({page, admin, staff, asset}) => {
  const team = await admin.sendRequest('POST /teams', {name: 'Yard crew'});
  await createMember(admin, {name: staff.name, role: 'supervisor'});
  await createMember(admin, {name: staff.name, teamIds: [team.id]});
  await createAssignment(admin, asset, {assigneeUserId: staff.id});
  await signInUser(page, admin);
  await openTile(page, 'People');
  await captureState(page, 'namesakes');
  await page.getByRole('button', {name: staff.email}).click();
  await pressRow(page, 'Deactivate');
  await captureState(page, 'deactivate-with-checks');
  await pressButton(page, 'Reassign: 1 open check');
  await pressButton(page, /^Assign to/);
  await captureState(page, 'namesake-picker');
});

test('an invitation that was not sent', async ({page, admin}) => {
  await admin.sendRequest('POST /users', {
    name: 'Megan Hart',
    email: generateEmail(),
    role: 'staff',
  });
  // The test stack's SMTP server accepts every message.
  await page.route('**/sync?*', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      '"hasInvitationFailed":false',
      '"hasInvitationFailed":true',
    );
    await route.fulfill({response, body});
  });
  await signInUser(page, admin);
  await openTile(page, 'People');
  await pressRow(page, 'Megan Hart');
  await getText(page, 'could not be sent').waitFor();
  await captureState(page, 'invitation-not-sent');
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('a deactivated user signs in', async ({page, admin, staff}) => {
  await admin.sendRequest(`PATCH /users/${staff.id}`, {active: false});
  await launchApp(page);
  await submitCredentials(page, staff);
  await getText(page, 'has been deactivated').waitFor();
  await captureState(page, 'deactivated-sign-in');
});

test("a sole Admin's deletion request", async ({page, admin}) => {
  await signInUser(page, admin);
  await openTile(page, 'Settings');
  await pressRow(page, 'Request account deletion');
  await captureState(page, 'sole-admin-deletion');
});
