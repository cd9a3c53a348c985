const {getText, openTab, pressButton, signInUser} = require('./support/app');
const {expect, test} = require('./support/fixtures');

test('an Admin sees the backup that the server took by itself', async ({
  page,
  admin,
}) => {
  await signInUser(page, admin);
  await openTab(page, 'More');

  await pressButton(page, 'Backups');

  await expect(getText(page, /^Backed up$/)).toBeVisible({timeout: 90000});
  await expect(getText(page, /^Finished$/)).toBeVisible();
});
