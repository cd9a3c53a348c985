const {
  fillField,
  getText,
  pressButton,
  pressRow,
  openTab,
  setControls,
  signInUser,
} = require('../e2e/support/app');
const {
  getItem,
  leaveDraft,
  passAllItems,
  skipItems,
  startInspection,
  submitInspection,
} = require('../e2e/support/inspection');
const {blockAndRepairAsset} = require('../e2e/support/issues');
const {
  captureScreen,
  openDemoAsset,
  signInDemoUser,
  test,
} = require('./support');

test('a failed check made offline', async ({page}) => {
  await signInDemoUser(page, 'staff');
  await openDemoAsset(page, 'PT-044');
  await pressButton(page, 'Start check');
  await setControls(page, {cameraSample: 'Angle grinder 115 mm PT-044.jpg'});
  await getItem(page, 1).getByRole('radio', {name: 'Pass'}).click();
  await getItem(page, 2).getByRole('radio', {name: 'Fail'}).click();
  await fillField(page, 'What is wrong?', 'Guard is loose and turns by hand');
  await pressButton(page, 'Take photo');
  await captureScreen(page, 'check-items');
  await setControls(page, {isAirplaneMode: true});
  await passAllItems(page);
  await getItem(page, 2).getByRole('radio', {name: 'Fail'}).click();
  await page.getByRole('radio', {name: 'Poor'}).click();
  await captureScreen(page, 'check-condition');
  await pressButton(page, 'Submit check');
  await captureScreen(page, 'check-result');
  await pressButton(page, 'View asset');
  await page
    .getByRole('button', {name: /Power tool check.*Not yet sent/})
    .click();
  await captureScreen(page, 'check-detail');
  await getText(page, 'Add note').scrollIntoViewIfNeeded();
  await captureScreen(page, 'check-detail-end', {hasPhotos: false});
});

test('a check away from the site', async ({page}) => {
  await signInDemoUser(page, 'staff');
  await setControls(page, {position: 'away'});
  await openDemoAsset(page, 'TW-003');
  await pressButton(page, 'Start check');
  await captureScreen(page, 'check-unverified');
  await getItem(page, 6).getByRole('textbox').fill('900');
  await getItem(page, 7).getByRole('checkbox', {name: 'N/A'}).click();
  await getItem(page, 8).scrollIntoViewIfNeeded();
  await captureScreen(page, 'check-item-types');
  await pressButton(page, 'Close');
  await captureScreen(page, 'check-leave');
  await pressRow(page, 'Finish it later');
  await setControls(page, {position: 'leeds'});
  await pressButton(page, 'Resume check');
  await captureScreen(page, 'check-resumed-unverified');
  await pressButton(page, 'Next unanswered item');
  await captureScreen(page, 'check-unanswered');
});

test('a pass with a failed non-critical item', async ({page}) => {
  await signInDemoUser(page, 'staff');
  await openDemoAsset(page, 'PT-044');
  await setControls(page, {
    isAirplaneMode: true,
    cameraSample: 'Angle grinder 115 mm PT-044.jpg',
  });
  await pressButton(page, 'Start check');
  await passAllItems(page);
  await getItem(page, 6).getByRole('radio', {name: 'Fail'}).click();
  await fillField(page, 'What is wrong?', 'Full of dust');
  await pressButton(page, 'Take photo');
  await submitInspection(page);
  await captureScreen(page, 'check-result-passed');
});

test('a pass on an asset that is out of service', async ({page}) => {
  await signInDemoUser(page, 'staff');
  await openDemoAsset(page, 'PT-008');
  await setControls(page, {isAirplaneMode: true});
  await pressButton(page, 'Start check');
  await captureScreen(page, 'check-out-of-service');
  await passAllItems(page);
  await submitInspection(page);
  await captureScreen(page, 'check-result-still-blocked', {hasPhotos: false});
});

test('skipped items, from the check to its review', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await startInspection(page, asset);
  await skipItems(page, {note: 'Could not get to it'});
  await pressButton(page, 'Submit check');
  await captureScreen(page, 'check-nothing-inspected', {hasPhotos: false});
  await pressButton(page, 'Change my answers');
  await getItem(page, 6).getByRole('radio', {name: 'Pass'}).click();
  await submitInspection(page);
  await captureScreen(page, 'check-result-incomplete', {hasPhotos: false});
  await pressButton(page, 'Done');
  await openTab(page, 'Checks');
  await pressButton(page, 'To review');
  await pressButton(page, /Circular saw.*Incomplete/);
  await captureScreen(page, 'check-review-incomplete');
  await pressButton(page, 'Reject');
  await captureScreen(page, 'check-review-reject', {hasPhotos: false});
});

test('a check that is resumed after a repair', async ({page, admin, asset}) => {
  await signInUser(page, admin);
  await startInspection(page, asset);
  await passAllItems(page);
  await leaveDraft(page);
  await blockAndRepairAsset(admin, asset);
  await getText(page, 'has not been re-checked').waitFor();
  await setControls(page, {locationPermission: false});
  await pressButton(page, 'Resume check');
  await captureScreen(page, 'check-restarted-location-denied', {
    hasPhotos: false,
  });
});
