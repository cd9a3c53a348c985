const {openTile} = require('./support/accounts');
const {
  fillField,
  getText,
  openLink,
  pressButton,
  pressRow,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {chooseRetentionPeriod, downloadExport} = require('./support/privacy');

test('a user exports their data from Settings', async ({page, staff}) => {
  await signInUser(page, staff);
  await openTile(page, 'Settings');

  const {user} = await downloadExport(page, 'Export my data');

  expect(user).toMatchObject({name: 'Sam Reed', email: staff.email});
});

test('an Admin erases a user who requested deletion', async ({
  page,
  otherPage,
  admin,
  staff,
}) => {
  await signInUser(otherPage, staff);
  await openTile(otherPage, 'Settings');
  await pressRow(otherPage, 'Request account deletion');
  await pressButton(otherPage, 'Send request');
  await getText(otherPage, 'Deletion requested').waitFor();
  await signInUser(page, admin);
  await pressRow(page, 'Notifications');
  await getText(page, 'New data request').click();

  await pressButton(page, 'Erase');
  await pressButton(page, 'Erase for good');

  await expect(getText(page, /^Former user \w{4}$/)).toBeVisible();
  await expect(page.getByText('Sam Reed')).toHaveCount(0);
  await expect(otherPage.getByLabel('Password', {exact: true})).toBeVisible();
});

test('a refusal is in view in a sheet that scrolls', async ({
  page,
  admin,
  staff,
}) => {
  const {id} = await staff.sendRequest('POST /data-requests', {});
  await admin.sendRequest('POST /data-requests', {
    userId: staff.id,
    kind: 'access',
  });
  await page.setViewportSize({width: 320, height: 568});
  await signInUser(page, admin);
  await openLink(page, `kitproof://data-requests/${id}`);
  await pressButton(page, 'Erase');

  await pressButton(page, 'Erase for good');

  await expect(page.getByRole('alert')).toBeInViewport({ratio: 1});
});

test('a user reads why their request was declined', async ({
  page,
  otherPage,
  admin,
  staff,
}) => {
  const {id} = await staff.sendRequest('POST /data-requests', {});
  await signInUser(page, admin);
  await openLink(page, `kitproof://data-requests/${id}`);

  await pressButton(page, 'Decline');
  await fillField(page, 'Reason for declining', 'Needed for a claim');
  await pressButton(page, 'Decline request');

  await signInUser(otherPage, staff);
  await openTile(otherPage, 'Settings');
  await pressRow(otherPage, 'Deletion request declined');
  await expect(getText(otherPage, 'Needed for a claim')).toBeVisible();
});

test('an Admin records a request and exports for a deactivated user', async ({
  page,
  admin,
  staff,
}) => {
  await admin.sendRequest(`PATCH /users/${staff.id}`, {active: false});
  await signInUser(page, admin);
  await openLink(page, 'kitproof://data-requests');
  await page.getByRole('button', {name: 'Record a request'}).first().click();
  await pressRow(page, 'Who asked');
  await page.getByRole('radio', {name: 'Sam Reed'}).click();
  await page.getByRole('radio', {name: 'Copy of data'}).click();
  await pressButton(page, 'Record request');
  await pressRow(page, 'Sam Reed');

  const {user} = await downloadExport(page, 'Export their data');

  expect(user.email).toBe(staff.email);
});

test('an Admin shortens the retention period', async ({page, admin}) => {
  await signInUser(page, admin);
  await openTile(page, 'Settings');
  await pressRow(page, 'Record retention');
  await chooseRetentionPeriod(page, '3 years');
  await getText(page, 'No record from before').waitFor();

  await pressButton(page, 'Save');
  await pressButton(page, 'Change to 3 years');

  await expect(
    page.getByRole('button', {name: 'Records are kept for 3 years'}),
  ).toBeVisible();
});

test("a sole Admin's deletion request says that it needs another admin", async ({
  page,
  admin,
}) => {
  await signInUser(page, admin);
  await openTile(page, 'Settings');
  await pressRow(page, 'Request account deletion');

  await pressButton(page, 'Save request');

  await expect(getText(page, 'It needs another admin')).toBeVisible();
});
