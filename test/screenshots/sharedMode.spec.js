const {password} = require('../../dev/logins.json');
const {openTile} = require('../e2e/support/accounts');
const {
  fillField,
  getText,
  openTab,
  pressButton,
  pressRow,
  setControls,
} = require('../e2e/support/app');
const {
  INCORRECT_PIN,
  addRosterUsers,
  choosePin,
  enableSharedMode,
  switchUser,
  typePin,
  unlockWithPin,
} = require('../e2e/support/sharedMode');
const {captureScreen, signInDemoUser, test} = require('./support');

const FIRST_NAMES = ['Amara', 'Ben', 'Chloe', 'Dev', 'Ewa', 'Farid', 'Gwen'];
const LAST_NAMES = [
  'Bello',
  'Clarke',
  'Doyle',
  'Hart',
  'Iqbal',
  'Nowak',
  'Shaw',
];
const CREW = [
  {name: 'Aaron Price', teamNames: ['Leeds crew']},
  {name: 'Aaron Price', teamNames: ['York crew']},
  {name: 'Abi Stone', sessionId: null},
  {name: 'Aleksandra Wiśniewska-Featherstone'},
  ...FIRST_NAMES.flatMap(firstName =>
    LAST_NAMES.map(lastName => ({name: `${firstName} ${lastName}`})),
  ),
].map(user => ({role: 'staff', ...user}));

const captureState = (page, name) =>
  captureScreen(page, `shared-${name}`, {hasPhotos: false});

test('turning shared mode on and off', async ({page}) => {
  await signInDemoUser(page, 'admin');
  await openTile(page, 'Settings');
  const modeSwitch = page.getByRole('switch', {name: 'Shared mode'});
  await modeSwitch.click();
  await captureState(page, 'turn-on');
  await pressButton(page, 'Turn on shared mode');
  await getText(page, 'Choose a six-digit PIN').waitFor();
  await captureState(page, 'choose-pin');
  await typePin(page, '123456');
  await captureState(page, 'choose-pin-obvious');
  await choosePin(page);
  await captureState(page, 'settings');
  await modeSwitch.click();
  await captureState(page, 'turn-off');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await captureScreen(page, 'shared-home');
  await openTab(page, 'Assets');
  await captureScreen(page, 'shared-assets');
  await openTile(page, 'Teams');
  await captureState(page, 'admin-password');
});

test('the roster and its unlock screens', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await enableSharedMode(page);
  await setControls(page, {isAirplaneMode: true});
  await addRosterUsers(page, CREW);
  await page.reload();
  await getText(page, 'Tap your name').waitFor();
  await captureState(page, 'roster');
  await fillField(page, 'Find your name', 'Zed');
  await captureState(page, 'roster-no-match');
  await pressButton(page, 'I am not on the list');
  await captureState(page, 'join');
  await pressButton(page, 'Back to the list');
  await fillField(page, 'Find your name', 'Abi');
  await pressRow(page, 'Abi Stone');
  await captureState(page, 'session-ended');
  await pressButton(page, 'Back');
  await fillField(page, 'Find your name', 'Priya');
  await unlockWithPin(page, {name: 'Priya Nair'});
  await openTile(page, 'Settings');
  await pressRow(page, 'People on this device');
  await captureState(page, 'people');
  await pressButton(page, 'Remove Abi Stone');
  await captureState(page, 'people-remove');
  await pressButton(page, 'Remove');
  await pressButton(page, 'Back');
  await pressRow(page, 'Change PIN');
  await fillField(page, 'Password', password);
  await pressButton(page, 'Continue');
  await typePin(page);
  await typePin(page, '482');
  await captureState(page, 'change-pin');
  await switchUser(page);
  await pressRow(page, 'Aaron Price.*York');
  await typePin(page, INCORRECT_PIN);
  await getText(page, '4 tries left').waitFor();
  await captureState(page, 'pin-incorrect');
  await typePin(page, '482');
  await captureState(page, 'pin');
  await pressButton(page, 'Use my password');
  await captureState(page, 'password');
});
