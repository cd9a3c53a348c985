const {
  fillField,
  getText,
  openLink,
  openTab,
  pressButton,
  pressRow,
  setControls,
  signInUser,
} = require('../e2e/support/app');
const {
  captureScreen,
  openDemoAsset,
  signInDemoUser,
  test,
} = require('./support');

const scrollToCard = (page, name) =>
  page
    .getByRole('group', {name, exact: true})
    .evaluate(card => card.scrollIntoView());

test('asset charts', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openDemoAsset(page, 'PT-008');
  await page.getByRole('img', {name: /of 5/}).first().waitFor();
  await scrollToCard(page, 'Condition');
  await captureScreen(page, 'insights-asset');
});

test('team performance', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openLink(page, 'kitproof://team-performance');
  await getText(page, 'Everyone').waitFor();
  await captureScreen(page, 'insights-people');
  await openTab(page, 'Teams');
  await captureScreen(page, 'insights-teams');
  await openTab(page, 'People');
  await fillField(page, 'Search by name', 'Zoe');
  await captureScreen(page, 'insights-people-no-results');
  await fillField(page, 'Search by name', 'Sam');
  await page.getByRole('button', {name: /^Sam Reed Completion/}).click();
  await captureScreen(page, 'insights-person');
  await page.getByRole('button', {name: /^Assigned: /}).click();
  await captureScreen(page, 'insights-records');
});

test('analytics', async ({page}) => {
  await signInDemoUser(page, 'supervisor');
  await openLink(page, 'kitproof://analytics');
  await getText(page, 'In-date checks').waitFor();
  await captureScreen(page, 'insights-analytics');
  await scrollToCard(page, 'Sites compared');
  await captureScreen(page, 'insights-analytics-sites');
  await scrollToCard(page, 'Checks each week');
  await captureScreen(page, 'insights-analytics-checks');
  await scrollToCard(page, 'Time out of service');
  await captureScreen(page, 'insights-analytics-issues');
  await pressButton(page, 'See the full list');
  await captureScreen(page, 'insights-outages');
  await pressButton(page, 'Back');
  await scrollToCard(page, 'Utilisation');
  await captureScreen(page, 'insights-analytics-loans');
  await pressButton(page, 'See all idle assets');
  await captureScreen(page, 'insights-idle');
  await setControls(page, {isAirplaneMode: true});
  await page
    .getByRole('button', {name: /Available/})
    .first()
    .click();
  await getText(page, 'back online').waitFor();
  await scrollToCard(page, 'Condition');
  await captureScreen(page, 'insights-asset-offline');
});

test('new organisation', async ({page, admin}) => {
  await signInUser(page, admin);
  await openLink(page, 'kitproof://team-performance');
  await getText(page, 'No data').waitFor();
  await captureScreen(page, 'insights-people-empty');
  await openTab(page, 'Teams');
  await captureScreen(page, 'insights-teams-empty');
  await openTab(page, 'People');
  await pressRow(page, 'Everyone');
  await captureScreen(page, 'insights-person-empty');
  await pressButton(page, 'Assigned: 0');
  await captureScreen(page, 'insights-records-empty');
  await openLink(page, 'kitproof://analytics');
  await getText(page, 'In-date checks').waitFor();
  await captureScreen(page, 'insights-analytics-empty');
});
