const {createAsset} = require('./support/api');
const {
  getText,
  openLink,
  pressButton,
  setControls,
  signInUser,
} = require('./support/app');
const {createAssignment} = require('./support/assignments');
const {expect, test} = require('./support/fixtures');
const {recordFailedInspection} = require('./support/inspection');
const {createIssue} = require('./support/issues');
const {createLoan} = require('./support/loans');

const getCard = (page, name) => page.getByRole('group', {name, exact: true});

test.describe('acceptance 12: Staff privacy', () => {
  test.beforeEach(({page, staff}) => signInUser(page, staff));

  test('Team performance is denied', async ({page, staff}) => {
    await openLink(page, 'kitproof://team-performance');

    await expect(getText(page, 'Access denied')).toBeVisible();
    await expect(
      staff.sendRequest(
        'GET /performance?startDate=2027-01-01&endDate=2027-01-31',
      ),
    ).rejects.toThrow('returned 403');
  });

  test('another user’s shifts are denied', async ({page, staff, admin}) => {
    await openLink(page, `kitproof://user-shifts/${admin.id}`);

    await expect(getText(page, 'Access denied')).toBeVisible();
    await expect(
      staff.sendRequest(`GET /shifts?userId=${admin.id}`),
    ).rejects.toThrow('returned 403');
  });
});

test('a count in Team performance opens exactly its records', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  const drill = await createAsset(admin, photo, {name: 'Hammer drill'});
  // The default period ends today.
  const dueInMs = 10000;
  await createAssignment(admin, asset, {assigneeUserId: staff.id}, dueInMs);
  await createAssignment(admin, drill, {assigneeUserId: admin.id}, dueInMs);
  await signInUser(page, admin);
  await openLink(page, 'kitproof://team-performance');
  await page.getByRole('button', {name: /^Sam Reed Completion 0%/}).click();

  await pressButton(page, 'Assigned: 1');

  await expect(page.getByRole('button', {name: /Power tool check/})).toHaveText(
    [/Circular saw/],
  );
});

test('Analytics opens the failed inspections that it counts', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await recordFailedInspection(page, asset, photo);
  await openLink(page, 'kitproof://analytics');

  await pressButton(page, 'Failed: 1');

  await expect(page.getByRole('button', {name: /Circular saw/})).toHaveText([
    /Failed/,
  ]);
});

test('a site’s bar opens the records of that site', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  const site = await admin.sendRequest('POST /sites', {
    name: 'York Yard',
    lat: 53.96,
    lng: -1.08,
  });
  await createIssue(
    admin,
    await createAsset(admin, photo, {name: 'Hammer drill', siteId: site.id}),
  );
  await createIssue(admin, asset);
  await signInUser(page, admin);
  await openLink(page, 'kitproof://analytics');
  await page.getByRole('radio', {name: 'Do not use'}).click();

  await pressButton(page, 'York Yard: 1 of 1 · 100%');

  await expect(page.getByRole('button', {name: /Do not use/})).toHaveText([
    /Hammer drill/,
  ]);
});

test('an idle asset with an unsent failure is listed as Do not use', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await page.route('**/inspections', route => route.abort());
  await recordFailedInspection(page, asset, photo);
  await openLink(page, 'kitproof://analytics');

  await pressButton(page, 'See all idle assets');

  await expect(page.getByRole('button', {name: /Circular saw/})).toHaveText([
    /Do not use/,
  ]);
});

test.describe('Asset detail', () => {
  test.beforeEach(async ({page, admin, staff, asset, photo}) => {
    await createLoan(admin, {asset, borrower: staff, photo});
    await signInUser(page, admin);
    await getText(page, asset.name).waitFor();
  });

  test('the charts have text alternatives', async ({page, asset}) => {
    await openLink(page, `kitproof://assets/${asset.id}`);

    await expect(
      getCard(page, 'Condition').getByRole('img'),
    ).toHaveAccessibleName(/4 of 5, Good$/);
    await expect(getCard(page, 'Usage').getByRole('img')).toHaveAccessibleName(
      /^Week of .* hours\.$/,
    );
  });

  test('the latest condition is shown offline', async ({page, asset}) => {
    await setControls(page, {isAirplaneMode: true});

    await openLink(page, `kitproof://assets/${asset.id}`);

    await expect(getCard(page, 'Condition')).toContainText(
      /4 of 5, Good.*when you are back online/,
    );
  });
});
