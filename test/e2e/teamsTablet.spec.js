const {openTile} = require('./support/accounts');
const {getText, pressButton, pressRow, signInUser} = require('./support/app');
const {expect, test} = require('./support/fixtures');

test.use({viewport: {width: 1180, height: 820}});

test('deleting the selected team shows the first remaining team', async ({
  page,
  admin,
  staff,
}) => {
  await admin.sendRequest('POST /teams', {
    name: 'Day crew',
    memberIds: [staff.id],
  });
  await admin.sendRequest('POST /teams', {name: 'Night crew', memberIds: []});
  await signInUser(page, admin);
  await openTile(page, 'Teams');
  await pressRow(page, 'Night crew');
  await pressButton(page, 'Edit team');
  await pressButton(page, 'Delete team');

  await pressButton(page.getByRole('dialog'), 'Delete team');

  await expect(getText(page, staff.email)).toBeVisible();
});
