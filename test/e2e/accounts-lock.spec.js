const {openTile, signInWithLock} = require('./support/accounts');
const {
  fillField,
  getButton,
  getText,
  pressButton,
  setControls,
  waitForHome,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');

const getHomeTab = page => page.getByRole('tab', {name: 'Home'});

const recordPrompts = page => {
  const prompts = [];
  page.on('console', message => {
    if (message.text().startsWith('Biometric prompt')) {
      prompts.push(message.text());
    }
  });
  return prompts;
};

const setVisibility = (page, value) =>
  page.evaluate(visibilityState => {
    Object.defineProperty(document, 'visibilityState', {
      value: visibilityState,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

const suspendApp = async (page, minuteCount) => {
  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + minuteCount * 60000);
  await setVisibility(page, 'visible');
};

const unlockWithPassword = async (page, {password}) => {
  await fillField(page, 'Password', password);
  await pressButton(page, 'Unlock');
};

test('acceptance 11: a failed face prompt at relaunch offers the password', async ({
  page,
  admin,
}) => {
  await signInWithLock(page, admin);
  await setControls(page, {biometrics: 'failed'});
  const prompts = recordPrompts(page);

  await page.reload();

  await expect(page.getByLabel('Password', {exact: true})).toBeVisible();
  await expect(page.getByText('Alex')).toHaveCount(0);
  expect(prompts).toEqual(['Biometric prompt: Unlock Kitproof']);
});

test('one successful prompt opens Home at relaunch', async ({page, admin}) => {
  await signInWithLock(page, admin);
  const prompts = recordPrompts(page);

  await page.reload();

  await waitForHome(page);
  expect(prompts).toHaveLength(1);
});

test('the password unlocks in airplane mode', async ({page, admin}) => {
  await signInWithLock(page, admin);
  await setControls(page, {biometrics: 'locked_out', isAirplaneMode: true});
  await page.reload();

  await unlockWithPassword(page, admin);

  await expect(getHomeTab(page)).toBeVisible();
});

test('five minutes in the background hide an open sheet and keep typed text', async ({
  page,
  admin,
}) => {
  await signInWithLock(page, admin);
  await openTile(page, 'Teams');
  await pressButton(page, 'Add team');
  await fillField(page, 'Team name', 'Night crew');
  await pressButton(page, 'Choose: Members');
  await setControls(page, {biometrics: 'cancelled'});

  await suspendApp(page, 5.1);

  await expect(getText(page, 'Kitproof is locked')).toBeVisible();
  await expect(getButton(page, 'Done')).toBeHidden();
  await unlockWithPassword(page, admin);
  await pressButton(page, 'Done');
  await expect(page.getByLabel('Team name')).toHaveValue('Night crew');
});

test('four minutes in the background do not lock', async ({page, admin}) => {
  await signInWithLock(page, admin);
  const prompts = recordPrompts(page);

  await suspendApp(page, 4);

  await openTile(page, 'Teams');
  expect(prompts).toEqual([]);
});

test('the lock can be turned off in Settings', async ({page, admin}) => {
  await signInWithLock(page, admin);
  await openTile(page, 'Settings');
  const lockSwitch = page.getByRole('switch', {name: 'Unlock with Face ID'});

  await lockSwitch.click();

  await expect(lockSwitch).not.toBeChecked();
  await setControls(page, {biometrics: 'failed'});
  await page.reload();
  await expect(getHomeTab(page)).toBeVisible();
});

test('a sign-out that cannot be stored is reported on the lock screen', async ({
  page,
  admin,
}) => {
  await signInWithLock(page, admin);
  await setControls(page, {biometrics: 'cancelled', isStorageFull: true});
  await page.reload();

  await getText(page, 'Not you, or forgot your password?').click();
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(getText(page, 'You are still signed in')).toBeVisible();
});
