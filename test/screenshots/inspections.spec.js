const {fillField, pressButton, setControls} = require('../e2e/support/app');
const {getItem, passAllItems} = require('../e2e/support/inspection');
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
  await pressButton(page, 'Continue');
  await page.getByRole('radio', {name: 'Poor'}).click();
  await captureScreen(page, 'check-condition');
  await pressButton(page, 'Submit check');
  await captureScreen(page, 'check-result');
  await pressButton(page, 'View asset');
  await page
    .getByRole('button', {name: /Power tool check.*Not yet sent/})
    .click();
  await captureScreen(page, 'check-detail');
});

test('a check away from the site', async ({page}) => {
  await signInDemoUser(page, 'staff');
  await setControls(page, {position: 'away'});
  await openDemoAsset(page, 'TW-003');
  await pressButton(page, 'Start check');
  await captureScreen(page, 'check-unverified');
  await getItem(page, 6).getByRole('textbox').fill('900');
  await getItem(page, 8).scrollIntoViewIfNeeded();
  await captureScreen(page, 'check-item-types');
  await pressButton(page, 'Close');
  await captureScreen(page, 'check-leave');
});
