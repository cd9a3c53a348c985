const {launchApp, pressButton} = require('../e2e/support/app');
const {captureScreen, test} = require('./support');

test('sign-in and registration', async ({page}) => {
  await launchApp(page);
  await captureScreen(page, 'auth-sign-in');
  await pressButton(page, 'Create organisation');
  await captureScreen(page, 'auth-create-organisation');
});
