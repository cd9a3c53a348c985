const {pressButton, signInUser} = require('../e2e/support/app');
const {SAW_PHOTO_FIXTURE} = require('./samples');
const {captureScreen, test} = require('./support');

/** The first page claims to be a third of the pull, and the next one never arrives. */
const suspendFirstPull = async page => {
  await page.route('**/sync?byScope=true&cursor=*', () => {});
  await page.route('**/sync?byScope=true', async route => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({
      response,
      json: {...body, hasMore: true, fullPullRowCount: 3 * body.changes.length},
    });
  });
};

test.use(SAW_PHOTO_FIXTURE);

test('first sync', async ({page, staff, asset}) => {
  await suspendFirstPull(page);
  await signInUser(page, staff);
  await page.getByText('You can start now').waitFor();
  await captureScreen(page, 'first-sync-home');
  await pressButton(page, 'Find equipment');
  await page.getByText(asset.name).waitFor();
  await captureScreen(page, 'first-sync-assets');
});
