const fs = require('node:fs');
const path = require('node:path');
const {CACHE_DIRECTORY} = require('../../../dev/scripts/environment');
const {
  fillField,
  launchApp,
  openTab,
  pressButton,
  submitCredentials,
  waitForHome,
} = require('./app');
const {expect} = require('./fixtures');

const MAIL_DIRECTORY = path.join(CACHE_DIRECTORY, 'mail/new');
const NEW_PASSWORD = 'staple-ladder-lantern';

const findEmail = recipient =>
  fs
    .readdirSync(MAIL_DIRECTORY)
    .map(fileName =>
      fs.readFileSync(path.join(MAIL_DIRECTORY, fileName), 'utf8'),
    )
    .find(message => message.includes(`To: ${recipient}`));

/** Returns the link in the email that the test stack's SMTP server receives for `recipient`. */
const waitForEmailedLink = async recipient => {
  await expect.poll(() => findEmail(recipient), {timeout: 90000}).toBeDefined();
  return findEmail(recipient).match(/^http\S+/m)[0];
};

const submitNewPassword = async (page, password = NEW_PASSWORD) => {
  await fillField(page, 'New password', password);
  await fillField(page, 'New password again', password);
  await pressButton(page, 'Save password');
};

const openTile = async (page, name) => {
  await openTab(page, 'More');
  await pressButton(page, name);
};

const signInWithLock = async (page, user) => {
  await launchApp(page, {biometrics: 'succeeded'});
  await submitCredentials(page, user);
  await pressButton(page, 'Use Face ID');
  await waitForHome(page);
};

const signOutUser = async page => {
  await openTile(page, 'Settings');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
};

module.exports = {
  NEW_PASSWORD,
  openTile,
  signInWithLock,
  signOutUser,
  submitNewPassword,
  waitForEmailedLink,
};
