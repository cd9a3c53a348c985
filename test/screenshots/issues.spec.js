const {
  fillField,
  getButton,
  getText,
  openLink,
  openTab,
  pressButton,
  setControls,
  signInUser,
  takePhoto,
} = require('../e2e/support/app');
const {openIssueList} = require('../e2e/support/issues');
const {captureScreen, signInDemoUser, test} = require('./support');

test('issue list and detail', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openIssueList(page);
  await openTab(page, 'Resolved');
  await captureScreen(page, 'issues-resolved-list');
  await page.getByRole('searchbox').fill('crane');
  await captureScreen(page, 'issues-no-results');
  await openTab(page, 'Open');
  await captureScreen(page, 'issues-list');
  await getText(page, 'Guard sticks open').click();
  await captureScreen(page, 'issues-detail');
  await pressButton(page, 'Resolve');
  await captureScreen(page, 'issues-resolve');
});

test('no issues', async ({page, admin}) => {
  await signInUser(page, admin);
  await openIssueList(page);
  await captureScreen(page, 'issues-empty');
  await getButton(page, 'Report issue').first().click();
  await pressButton(page, 'Submit report');
  await captureScreen(page, 'issues-report-errors');
});

test('critical issue from report to re-check', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await pressButton(page, 'Report issue');
  await page.getByRole('radio', {name: /^Critical/}).click();
  await fillField(page, 'What is wrong?', 'Guard is cracked by the hinge');
  await takePhoto(page, photo);
  await captureScreen(page, 'issues-report');
  await pressButton(page, 'Close');
  await captureScreen(page, 'issues-report-leave', {hasPhotos: false});
  await pressButton(page.getByRole('dialog'), 'Close');
  await setControls(page, {isAirplaneMode: true});
  await pressButton(page, 'Submit report');
  await captureScreen(page, 'issues-unsent');
  await setControls(page, {isAirplaneMode: false});
  await pressButton(page, 'Acknowledge');
  await pressButton(page, 'Resolve');
  await fillField(page, 'What was done?', 'New guard fitted and tested');
  await pressButton(page, 'Resolve issue');
  await getButton(page, 'Run the re-check').waitFor();
  await captureScreen(page, 'issues-recheck');
  await pressButton(page, 'Back');
  await openTab(page, 'Issues');
  await captureScreen(page, 'issues-asset-tab');
});
