const {getText, openLink, signInUser} = require('../e2e/support/app');
const {captureScreen, test} = require('./support');

test('a screen that fails to render', async ({page, admin}) => {
  await signInUser(page, admin);
  // The screen throws on a response that lacks every required field.
  await page.route(/\/analytics\b/, route => route.fulfill({json: {}}));
  await openLink(page, 'kitproof://analytics');
  await getText(page, 'unsent work is saved').waitFor();
  await captureScreen(page, 'state-crashed', {hasPhotos: false});
});
