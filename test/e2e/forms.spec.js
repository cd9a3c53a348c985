const {openTile} = require('./support/accounts');
const {
  fillField,
  getText,
  pressButton,
  signInUser,
  takePhoto,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');

test('a failed submission scrolls to the first invalid field', async ({
  page,
  admin,
  photo,
}) => {
  await signInUser(page, admin);
  await pressButton(page, 'Add your first asset');
  await takePhoto(page, photo);
  await fillField(page, 'Name', 'Circular saw');

  await pressButton(page, 'Save asset');

  await expect(getText(page, 'Choose one.')).toBeInViewport();
});

test('choosing a temporary password scrolls to its value', async ({
  page,
  admin,
}) => {
  await signInUser(page, admin);
  await openTile(page, 'People');
  await pressButton(page, 'Add person');

  await page.getByRole('radio', {name: 'Give them a password'}).click();

  await expect(getText(page, 'Note it down now')).toBeInViewport();
});
