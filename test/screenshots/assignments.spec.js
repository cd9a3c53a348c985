const {
  fillField,
  getText,
  openLink,
  openTab,
  pressButton,
  setControls,
  signInUser,
} = require('../e2e/support/app');
const {createAssignment} = require('../e2e/support/assignments');
const {
  getItem,
  passAllItems,
  submitInspection,
} = require('../e2e/support/inspection');
const {
  captureScreen,
  openDemoAsset,
  signInDemoUser,
  test,
} = require('./support');

test('Home and checks for Staff', async ({page}) => {
  await signInDemoUser(page, 'staff');
  await page.getByRole('heading', {name: 'Your checks'}).waitFor();
  await captureScreen(page, 'home-staff');
  await page.getByRole('button', {name: /^Notifications/}).click();
  await captureScreen(page, 'notifications');
  await pressButton(page, 'Back');
  await openTab(page, 'Checks');
  await captureScreen(page, 'checks-overdue');
  await openTab(page, 'Upcoming');
  await captureScreen(page, 'checks-upcoming');
  await fillField(page, 'Search by asset', 'Crane');
  await captureScreen(page, 'checks-no-results');
  await openTab(page, 'Done');
  await captureScreen(page, 'checks-done');
});

test('Home with an unfinished check, offline', async ({page}) => {
  await signInDemoUser(page, 'staff');
  await openDemoAsset(page, 'PT-044');
  await setControls(page, {isAirplaneMode: true});
  await pressButton(page, 'Start check');
  await getItem(page, 1).getByRole('radio', {name: 'Pass'}).click();
  await getItem(page, 2).getByRole('radio', {name: 'Fail'}).click();
  await fillField(page, 'What is wrong?', 'Guard is loose');
  await page.reload();
  await page.getByRole('heading', {name: 'Unfinished checks'}).waitFor();
  await captureScreen(page, 'home-unfinished');
  await openTab(page, 'Checks');
  await openTab(page, 'Done');
  await captureScreen(page, 'checks-done-offline');
});

test('Home, assigning and review for a Supervisor', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await page.getByRole('button', {name: /checks? to review$/}).waitFor();
  await captureScreen(page, 'home-supervisor');
  await openTab(page, 'Checks');
  await captureScreen(page, 'checks-everyone');
  await pressButton(page, 'Assign a check');
  await pressButton(page, 'Assign');
  await captureScreen(page, 'assignment-form');
  await page.getByRole('button', {name: /^Assign to/}).click();
  await captureScreen(page, 'assignment-assignee');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'To review');
  await captureScreen(page, 'checks-review');
  await page
    .getByRole('button', {name: /Failed/})
    .first()
    .click();
  await captureScreen(page, 'checks-review-detail');
});

test('changing an assignment', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openTab(page, 'Checks');
  await page.getByRole('button', {name: /LD-021.*check/}).click();
  await captureScreen(page, 'assignment-detail');
  await pressButton(page, 'Reschedule');
  await pressButton(page, 'Save');
  await captureScreen(page, 'assignment-reschedule');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Reassign');
  await captureScreen(page, 'assignment-reassign');
});

test('choosing the assets of an assignment', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openTab(page, 'Checks');
  await pressButton(page, 'Assign a check');
  await pressButton(page, 'Choose equipment');
  await page.getByRole('checkbox', {name: 'PT-008'}).click();
  await page.getByRole('checkbox', {name: 'PT-044'}).click();
  await captureScreen(page, 'assignment-assets');
  await pressButton(page, 'Done');
  await captureScreen(page, 'assignment-form-filled');
});

test('one-off checks, cancelled and done', async ({page, admin, asset}) => {
  const assignee = {assigneeUserId: admin.id};
  const cancelledAssignment = await createAssignment(admin, asset, assignee);
  const completedAssignment = await createAssignment(admin, asset, assignee);
  await signInUser(page, admin);
  await openLink(page, `kitproof://assignments/${cancelledAssignment.id}`);
  await pressButton(page, 'Cancel check');
  await captureScreen(page, 'assignment-cancel');
  await pressButton(page.getByRole('dialog'), 'Cancel check');
  await getText(page, /^Cancelled$/).waitFor();
  await captureScreen(page, 'assignment-cancelled', {hasPhotos: false});
  await openLink(page, `kitproof://assignments/${completedAssignment.id}`);
  await pressButton(page, 'Start check');
  await passAllItems(page);
  await submitInspection(page);
  await pressButton(page, 'Close');
  await captureScreen(page, 'assignment-done');
});

test('a new organisation', async ({page, admin}) => {
  await signInUser(page, admin);
  await page.getByRole('heading', {name: 'Getting set up'}).waitFor();
  await captureScreen(page, 'home-setup');
  await pressButton(page, 'Notifications');
  await captureScreen(page, 'notifications-empty');
  await pressButton(page, 'Back');
  await openTab(page, 'Checks');
  await captureScreen(page, 'checks-empty');
  await pressButton(page, 'To review');
  await captureScreen(page, 'checks-review-empty');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await setControls(page, {notificationsPermission: false});
  await pressButton(page, 'Settings');
  await page
    .getByRole('switch', {name: 'Weekly email'})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-settings');
});
