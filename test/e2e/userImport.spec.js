const {generateEmail, listRecords} = require('./support/api');
const {
  getText,
  openTab,
  pressButton,
  pressRow,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {chooseCsvFile} = require('./support/imports');

test('an Admin imports people, allows a promotion and confirms the invitation', async ({
  page,
  admin,
  staff,
}) => {
  await signInUser(page, admin);
  await openTab(page, 'More');
  await pressRow(page, 'People');
  await pressButton(page, 'Import people');
  await chooseCsvFile(page, [
    'Name,Email,Role',
    `Ola Nowak,${generateEmail()},Staff`,
    'Dan Price,,',
    `Sam Reed,${staff.email},Supervisor`,
  ]);
  await pressButton(page, 'Continue');
  await page.getByRole('switch', {name: 'Let this file raise roles'}).click();
  await pressButton(page, 'Import 3 people');
  await pressButton(page, 'Import and invite');
  await pressButton(page, 'Done');

  await expect(getText(page, 'Ola Nowak')).toBeVisible();
  expect(await listRecords(admin, '/users')).toMatchObject([
    {id: admin.id},
    {name: 'Dan Price', canSignIn: false},
    {name: 'Ola Nowak', status: 'invited'},
    {id: staff.id, role: 'supervisor'},
  ]);
});
