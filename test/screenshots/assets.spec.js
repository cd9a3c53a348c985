const {
  fillSearch,
  getText,
  openLink,
  openTab,
  pressButton,
  pressRow,
  setControls,
  signInUser,
} = require('../e2e/support/app');
const {createAssignment} = require('../e2e/support/assignments');
const {importAssets} = require('../e2e/support/categories');
const {createIssue} = require('../e2e/support/issues');
const {createInspection} = require('../e2e/support/reports');
const {
  captureScreen,
  openDemoAsset,
  signInDemoUser,
  test,
} = require('./support');

test('asset list and detail', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openTab(page, 'Assets');
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', {name: 'Leeds Depot'}).click();
  await captureScreen(page, 'assets-filters');
  await pressButton(page, 'Show results');
  await captureScreen(page, 'assets-list');
  await fillSearch(page, 'crane');
  await captureScreen(page, 'assets-no-results');
  await pressButton(page, 'Clear search');
  await page.getByRole('button', {name: 'PT-008'}).click();
  await captureScreen(page, 'assets-detail');
  await getText(page, 'Responsible team').scrollIntoViewIfNeeded();
  await captureScreen(page, 'assets-detail-end');
  await pressButton(page, 'View photos');
  await captureScreen(page, 'assets-photos');
  await pressButton(page, 'Close');
  await page.getByRole('tab', {name: 'Checks'}).last().click();
  await captureScreen(page, 'assets-checks-tab');
  await pressButton(page, 'Edit asset');
  await captureScreen(page, 'assets-edit');
  await pressRow(page, 'Checklist');
  await captureScreen(page, 'assets-edit-checklist', {hasPhotos: false});
});

test('an overdue asset, for Staff', async ({page}) => {
  await signInDemoUser(page, 'staff');
  await openDemoAsset(page, 'FL-002');
  await captureScreen(page, 'assets-overdue');
});

test('an asset in date, then repaired', async ({page, admin, asset}) => {
  await createInspection(admin, asset);
  await createIssue(admin, asset, {
    severity: 'medium',
    description: 'Cable sheath split',
  });
  await createAssignment(admin, asset, {assigneeUserId: admin.id});
  await signInUser(page, admin);
  await getText(page, /^In date$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'assets-home-counts');
  await openLink(page, `kitproof://assets/${asset.id}`);
  await captureScreen(page, 'assets-in-date');
  const issue = await createIssue(admin, asset);
  await admin.sendRequest(`POST /issues/${issue.id}/resolve`, {
    note: 'Guard replaced',
  });
  await getText(page, 'has not been re-checked').waitFor();
  await captureScreen(page, 'assets-repaired');
});

test('first asset', async ({page, admin}) => {
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await captureScreen(page, 'assets-empty');
  await pressButton(page, 'Add your first asset');
  await pressButton(page, 'Save asset');
  await captureScreen(page, 'assets-form-errors');
});

test('an imported asset', async ({page, admin, asset}) => {
  await importAssets(
    admin,
    asset,
    'Name,Tag\nPodium steps with a guard rail and locking castors,LD-030',
  );
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await page.getByRole('button', {name: 'LD-030'}).click();
  await captureScreen(page, 'assets-no-photos');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'assets-menu', {hasPhotos: false});
  await pressButton(page, 'Delete asset');
  await captureScreen(page, 'assets-delete');
  await pressButton(page, 'Cancel');
  await page.getByRole('tab', {name: 'Checks'}).last().click();
  await captureScreen(page, 'assets-checks-empty');
  await pressButton(page, 'Edit asset');
  await setControls(page, {cameraPermission: false});
  await pressButton(page, 'Take photo');
  await captureScreen(page, 'assets-form-camera-denied', {hasPhotos: false});
});

test('an archived asset', async ({page, admin, asset}) => {
  await createIssue(admin, asset, {severity: 'low'});
  await admin.sendRequest(`DELETE /assets/${asset.id}`);
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await captureScreen(page, 'assets-archived');
  await pressButton(page, 'Edit asset');
  await setControls(page, {isAirplaneMode: true});
  await pressButton(page, 'Save asset');
  await captureScreen(page, 'assets-form-offline');
  await setControls(page, {isAirplaneMode: false});
  await page.route(`**/assets/${asset.id}`, () => {});
  await pressButton(page, 'Save asset');
  await captureScreen(page, 'assets-form-saving');
});
