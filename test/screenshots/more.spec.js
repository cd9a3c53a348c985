const {openTab} = require('../e2e/support/app');
const {captureScreen, signInDemoUser, test} = require('./support');

for (const role of ['admin', 'staff']) {
  test(`More for ${role}`, async ({page}) => {
    await signInDemoUser(page, role);
    await openTab(page, 'More');
    await captureScreen(page, `more-${role}`);
  });
}
