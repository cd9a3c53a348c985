const {API_URL, listRecords} = require('../e2e/support/api');
const {
  fillField,
  getText,
  openLink,
  pressButton,
  pressRow,
  signInUser,
} = require('../e2e/support/app');
const {openShiftMenuItem} = require('../e2e/support/imports');
const {captureScreen, signInDemoUser, test} = require('./support');

test('rota', async ({page}) => {
  await signInDemoUser(page, 'admin');
  await openLink(page, 'kitproof://shifts');
  await getText(page, 'shifts in the week').waitFor();
  await captureScreen(page, 'shifts-week');
  await page.getByRole('radio', {name: 'Head count'}).click();
  await captureScreen(page, 'shifts-head-count');
  await pressButton(page, 'Filters');
  await captureScreen(page, 'shifts-filters');
  await pressButton(page, 'Show results');
  await page.getByRole('radio', {name: /^Thursday \d/}).click();
  await captureScreen(page, 'shifts-day');
  await page.getByRole('button', {name: /^Sam Reed/}).click();
  await captureScreen(page, 'shifts-form');
  await pressButton(page, 'Delete shift');
  await captureScreen(page, 'shifts-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add shift');
  await pressButton(page, 'Person: Choose');
  await page.getByRole('radio', {name: 'Dan Okafor'}).click();
  await pressButton(page, 'Save shift');
  await captureScreen(page, 'shifts-form-invalid');
});

test('own shifts', async ({page}) => {
  await signInDemoUser(page, 'staff');
  await openLink(page, 'kitproof://shifts');
  // The working set does not reach this far back, so the week comes from the server.
  for (let weekIndex = 0; weekIndex < 3; weekIndex++) {
    await pressButton(page, 'Previous week');
  }
  await page.getByRole('img', {name: 'Monday, 07:00–15:30'}).waitFor();
  await captureScreen(page, 'shifts-own-week');
  await page.getByRole('radio', {name: /^Sunday \d/}).click();
  await captureScreen(page, 'shifts-day-empty');
});

test('HR sync', async ({page, admin}) => {
  const [site] = await listRecords(admin, '/sites');
  const showResult = async lastResult => {
    const lastSyncAt = new Date().toISOString();
    const connection = {
      source: 'frappe',
      host: 'hr.example.co.uk',
      defaultSiteId: site.id,
      isHourly: true,
      lastSyncAt,
      lastResult,
    };
    await page.route('**/hr-connection', route =>
      route.fulfill({json: {connection}}),
    );
    await page.reload();
    await page.getByRole('tab', {name: 'Home'}).waitFor();
    await openShiftMenuItem(page, 'HR sync');
    await getText(page, 'Sync every hour').waitFor();
  };

  await signInUser(page, admin);
  await openLink(page, 'kitproof://shifts');
  await captureScreen(page, 'shifts-empty');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'shifts-menu');
  await pressRow(page, 'HR sync');
  await captureScreen(page, 'shifts-hr-empty');
  await pressButton(page, 'Connect HR system');
  await captureScreen(page, 'shifts-hr-form');
  await page.route('**/hr-connection/test', route =>
    route.fulfill({json: {shiftCount: 264, unmatchedPersonCount: 2}}),
  );
  await page.getByRole('radio', {name: 'CSV link'}).click();
  await fillField(
    page,
    'Web address',
    `${API_URL.replace('http:', 'https:')}/rota.csv`,
  );
  await pressButton(page, 'Test connection');
  await captureScreen(page, 'shifts-hr-form-tested');
  await showResult({
    shiftCount: 264,
    createdCount: 33,
    updatedCount: 2,
    removedCount: 1,
    unmatchedPersonCount: 2,
    unmatchedPeople: ['Joanna Kaye', 'Tom Ellis'],
    unmatchedSites: ['Hull Docks'],
  });
  await captureScreen(page, 'shifts-hr-result');
  await showResult({failureCode: 'hr_unauthorised'});
  await captureScreen(page, 'shifts-hr-failure');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'shifts-hr-menu');
  await pressButton(page, 'Disconnect');
  await captureScreen(page, 'shifts-hr-disconnect');
});

test("one person's shifts, opened by a link", async ({page, admin, staff}) => {
  await signInUser(page, admin);
  await openLink(page, `kitproof://user-shifts/${staff.id}`);
  await captureScreen(page, 'shifts-of-person');
});
