/** Drives the app in the preview as a user would. */
const {expect} = require('@playwright/test');

const CONTROLS_STORAGE_KEY = 'kitproof.controls';

const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

/** A closing sheet can hold a second match, on which `click` would fail without waiting. */
const pressOnlyMatch = async locator => {
  await expect(locator).toHaveCount(1);
  await locator.click();
};

const pressButton = (scope, name) => pressOnlyMatch(getButton(scope, name));

/** Presses a row or card, whose accessible name starts with `title` and continues with its subtitle. */
const pressRow = (scope, title) =>
  pressOnlyMatch(scope.getByRole('button', {name: new RegExp(`^${title}`)}));

const fillField = (scope, label, text) =>
  scope.getByLabel(label, {exact: true}).filter({visible: true}).fill(text);

const fillSearch = (scope, text) => scope.getByRole('searchbox').fill(text);

/** Screens below the top of the stack stay mounted, so only visible text counts. */
const getText = (scope, text) =>
  scope.getByText(text).filter({visible: true}).first();

const openTab = (page, name) => page.getByRole('tab', {name}).first().click();

/** Changes the simulated device; see dev/preview/controls.js for the keys. */
const setControls = (page, changes) =>
  page.evaluate(
    ([key, values]) => {
      localStorage.setItem(
        key,
        JSON.stringify({...JSON.parse(localStorage.getItem(key)), ...values}),
      );
      window.dispatchEvent(new Event('storage'));
    },
    [CONTROLS_STORAGE_KEY, changes],
  );

const openLink = (page, url) =>
  page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('kitproof:link', {detail})),
    url,
  );

/** Launches the app on a device that has no biometric sensor, unless `controls` says otherwise. */
const launchApp = async (page, controls) => {
  await page.goto('/preview/app');
  await setControls(page, {biometrics: 'unavailable', ...controls});
};

const submitCredentials = async (page, {email, password}) => {
  await fillField(page, 'Email address', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
};

const waitForHome = page => page.getByRole('tab', {name: 'Home'}).waitFor();

const signInUser = async (page, user) => {
  await launchApp(page);
  await submitCredentials(page, user);
  await waitForHome(page);
};

/** Presses `button` and answers the camera or document picker with `buffer`. */
const supplyFile = async (
  button,
  buffer,
  {name = 'photo.jpg', mimeType = 'image/jpeg'} = {},
) => {
  const [chooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await chooser.setFiles({name, mimeType, buffer});
};

const takePhoto = async (scope, photo) => {
  await supplyFile(getButton(scope, 'Take photo'), photo);
  await scope.getByRole('button', {name: /^Photo 1 of/}).waitFor();
};

/** Returns `getTapCount()`, which resolves to the number of pointer presses since this call. */
const startTapCounter = async page => {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, true);
  });
  return () => page.evaluate(() => window.tapCount);
};

module.exports = {
  CONTROLS_STORAGE_KEY,
  fillField,
  fillSearch,
  getButton,
  getText,
  launchApp,
  openLink,
  openTab,
  pressButton,
  pressRow,
  setControls,
  signInUser,
  startTapCounter,
  submitCredentials,
  supplyFile,
  takePhoto,
  waitForHome,
};
