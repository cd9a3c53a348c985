const path = require('node:path');
const {emails, password} = require('../../dev/logins.json');
const {CACHE_DIRECTORY} = require('../../dev/scripts/environment');
const {fillSearch, openTab, signInUser} = require('../e2e/support/app');
const {expect, test} = require('../e2e/support/fixtures');
const {listSeriousViolations, listSmallTargets} = require('./accessibility');
const {scaleText} = require('./largeText');

const PHOTO_DELAY_MS = 1500;
const TRANSITION_DELAY_MS = 350;

/** @param {'admin' | 'supervisor' | 'staff'} role */
const signInDemoUser = (page, role) =>
  signInUser(page, {email: emails[role], password});

const openDemoAsset = async (page, assetTag) => {
  await openTab(page, 'Assets');
  await fillSearch(page, assetTag);
  await page.getByRole('button', {name: assetTag}).click();
};

const waitForPaint = page =>
  page.evaluate(
    () =>
      new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve)),
      ),
  );

/**
 * Saves the screen in both themes under .cache/screenshots/<viewport>. On the phone viewport
 * it also runs axe and checks the size of every control.
 * @param [options.hasPhotos] false skips the wait for photos to download
 */
const captureScreen = async (page, screenName, {hasPhotos = true} = {}) => {
  const viewportName = test.info().project.name;
  await page.waitForTimeout(hasPhotos ? PHOTO_DELAY_MS : TRANSITION_DELAY_MS);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    if (viewportName === 'large-text') {
      await scaleText(page);
    }
    await waitForPaint(page);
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
    expect.soft(await listSmallTargets(page), screenName).toEqual([]);
  }
};

module.exports = {captureScreen, openDemoAsset, signInDemoUser, test};
