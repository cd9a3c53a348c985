const path = require('node:path');
const {default: AxeBuilder} = require('@axe-core/playwright');
const {emails, password} = require('../../dev/logins.json');
const {CACHE_DIRECTORY} = require('../../dev/scripts/environment');
const {fillField, openTab, signInUser} = require('../e2e/support/app');
const {expect, test} = require('../e2e/support/fixtures');

const IMAGE_DECODE_DELAY_MS = 1500;

/** @param {'admin' | 'supervisor' | 'staff'} role */
const signInDemoUser = (page, role) =>
  signInUser(page, {email: emails[role], password});

const openDemoAsset = async (page, assetTag) => {
  await openTab(page, 'Assets');
  await fillField(page, 'Name, tag or serial number', assetTag);
  await page.getByRole('button', {name: assetTag}).click();
};

const listSeriousViolations = async page => {
  // A phone scrolls by touch, so a scroll region needs no keyboard focus.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};

/** Doubles all text, as a phone's largest text size does. The app's lower caps for badges and tabs are not simulated. */
const doubleTextSize = page =>
  page.evaluate(() => {
    const elements = [
      ...document.querySelectorAll(
        ':is([dir=auto], input, textarea):not([data-doubled])',
      ),
    ];
    for (const element of elements.filter(
      candidate => !candidate.closest('[aria-hidden=true]'),
    )) {
      const {fontSize, lineHeight} = window.getComputedStyle(element);
      element.dataset.doubled = '';
      element.style.fontSize = `${2 * parseFloat(fontSize)}px`;
      element.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
    }
  });

/** Saves the screen in both themes under .cache/screenshots/<viewport>, and runs axe on the phone viewport. */
const captureScreen = async (page, screenName) => {
  const viewportName = test.info().project.name;
  await page.waitForTimeout(IMAGE_DECODE_DELAY_MS);
  if (viewportName === 'large-text') {
    await doubleTextSize(page);
  }
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    await page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() => requestAnimationFrame(resolve)),
        ),
    );
    await page.screenshot({
      path: path.join(
        CACHE_DIRECTORY,
        'screenshots',
        viewportName,
        `${screenName}.${colorScheme}.png`,
      ),
    });
  }
  if (viewportName === 'phone') {
    expect.soft(await listSeriousViolations(page), screenName).toEqual([]);
  }
};

module.exports = {captureScreen, openDemoAsset, signInDemoUser, test};
