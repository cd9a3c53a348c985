const {pin: PIN} = require('../../../dev/logins.json');
const {openTile} = require('./accounts');
const {
  getText,
  pressButton,
  pressRow,
  submitCredentials,
  waitForHome,
} = require('./app');

const INCORRECT_PIN = '905172';
const KEYCHAIN_PREFIX = 'kitproof.keychain.';

const typePin = async (page, pin = PIN) => {
  await page.getByRole('img', {name: '0 of 6 digits entered'}).waitFor();
  for (const digit of pin) {
    await pressButton(page, digit);
  }
};

const choosePin = async page => {
  await typePin(page);
  await getText(page, 'Enter it again').waitFor();
  await typePin(page);
  await page.getByText('Enter it again').waitFor({state: 'detached'});
};

const switchUser = page => pressButton(page, 'Switch user');

/** Turns shared mode on as the signed-in user, and shows the roster. */
const enableSharedMode = async page => {
  await openTile(page, 'Settings');
  await page.getByRole('switch', {name: 'Shared mode'}).click();
  await pressButton(page, 'Turn on shared mode');
  await choosePin(page);
  await switchUser(page);
};

const enrolUser = async (page, user) => {
  await pressButton(page, 'I am not on the list');
  await submitCredentials(page, user);
  await choosePin(page);
  await waitForHome(page);
};

const unlockWithPin = async (page, {name}) => {
  await pressRow(page, name);
  await typePin(page);
  await page.getByText('Enter your PIN').waitFor({state: 'detached'});
};

/** Adds `users` to the stored roster with the PIN and tokens of its first user. It applies at the next launch. */
const addRosterUsers = (page, users) =>
  page.evaluate(
    ([prefix, newUsers]) => {
      const getItem = key => JSON.parse(localStorage.getItem(prefix + key));
      const setItem = (key, value) =>
        localStorage.setItem(prefix + key, JSON.stringify(value));
      const device = getItem('device');
      const [firstUser] = device.roster.users;
      const tokens = getItem(`session.${firstUser.id}`);
      for (const fields of newUsers) {
        const user = {id: crypto.randomUUID(), ...fields};
        device.roster.users.push({...firstUser, ...user});
        device.userIds.push(user.id);
        setItem(`lock.${user.id}`, getItem(`lock.${firstUser.id}`));
        setItem(`session.${user.id}`, {
          ...tokens,
          user: {...tokens.user, ...user},
        });
      }
      setItem('device', device);
    },
    [KEYCHAIN_PREFIX, users],
  );

module.exports = {
  INCORRECT_PIN,
  PIN,
  addRosterUsers,
  choosePin,
  enableSharedMode,
  enrolUser,
  switchUser,
  typePin,
  unlockWithPin,
};
