const {pressButton, setControls, signInUser} = require('../e2e/support/app');
const {
  failItem,
  passAllItems,
  startCheck,
  submitCheck,
} = require('../e2e/support/inspection');
const {refusePosts} = require('../e2e/support/offline');
const {captureScreen, test} = require('./support');

test('sync screen', async ({page, staff, asset, photo}) => {
  await signInUser(page, staff);
  await pressButton(page, 'Sync: Up to date');
  await captureScreen(page, 'sync-empty');
  await refusePosts(page, '/inspections');
  await startCheck(page, asset);
  await passAllItems(page);
  await submitCheck(page);
  await pressButton(page, 'Done');
  await captureScreen(page, 'sync-home-refused');
  await setControls(page, {isAirplaneMode: true});
  await startCheck(page, asset);
  await passAllItems(page);
  await failItem(page, 2, {note: 'Guard sticks open', photo});
  await submitCheck(page, 'Poor');
  await pressButton(page, 'Done');
  await pressButton(page, 'Sync: Waiting for a connection');
  await captureScreen(page, 'sync-unsent');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'sync-discard');
});
