const {openTile} = require('./support/accounts');
const {generateEmail, listRecords} = require('./support/api');
const {
  fillField,
  getText,
  pressButton,
  signInUser,
  takePhoto,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {dropNextResponse} = require('./support/offline');
const {createTemplate, openTemplate} = require('./support/templates');

const submitWithoutResponse = async (page, submitLabel, path) => {
  await dropNextResponse(page, `**${path}`);
  await pressButton(page, submitLabel);
  await getText(page, 'This needs a signal').waitFor();
};

test('a corrected asset is stored once', async ({page, admin, photo}) => {
  await signInUser(page, admin);
  await pressButton(page, 'Add your first asset');
  await takePhoto(page, photo);
  await fillField(page, 'Name', 'Circlar saw');
  await pressButton(page, 'Checklist: Choose');
  await page.getByRole('radio', {name: 'Power tool check'}).click();
  await submitWithoutResponse(page, 'Save asset', '/assets');
  await fillField(page, 'Name', 'Circular saw');

  await pressButton(page, 'Save asset');

  await getText(page, 'Circular saw saved').waitFor();
  expect(await listRecords(admin, '/assets')).toMatchObject([
    {name: 'Circular saw'},
  ]);
});

test('a person with a corrected name and way of joining is stored once', async ({
  page,
  admin,
}) => {
  await signInUser(page, admin);
  await openTile(page, 'People');
  await pressButton(page, 'Add person');
  await fillField(page, 'Full name', 'Megan Hrat');
  await fillField(page, 'Email address', generateEmail());
  await submitWithoutResponse(page, 'Add person', '/users');
  await fillField(page, 'Full name', 'Megan Hart');
  await page.getByRole('radio', {name: 'Give them a password'}).click();

  await pressButton(page, 'Add person');

  await getText(page, 'Megan Hart saved').waitFor();
  expect(await listRecords(admin, '/users?role=staff')).toMatchObject([
    {name: 'Megan Hart', status: 'temporary_password'},
  ]);
});

test('a corrected template is stored once', async ({page, admin}) => {
  await signInUser(page, admin);
  await openTemplate(page, await createTemplate(admin));
  await pressButton(page, 'More actions');
  await pressButton(page, 'Duplicate');
  await submitWithoutResponse(page, 'Save', '/templates');
  await fillField(page, 'Template name', 'Copy for the yard');

  await pressButton(page, 'Save');

  await getText(page, 'Edit template').waitFor();
  const templates = await listRecords(admin, '/templates');
  expect(templates.filter(({name}) => name.startsWith('Copy'))).toMatchObject([
    {name: 'Copy for the yard'},
  ]);
});
