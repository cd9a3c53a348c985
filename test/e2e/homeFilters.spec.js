const {createAsset} = require('./support/api');
const {
  fillSearch,
  getButton,
  getText,
  openTab,
  pressButton,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {createIssue} = require('./support/issues');
const {createLoan} = require('./support/loans');

const HOUR_MS = 60 * 60 * 1000;

test.describe('with Home filtered to a second site', () => {
  test.beforeEach(async ({page, admin, asset, photo}) => {
    const site = await admin.sendRequest('POST /sites', {
      name: 'York Yard',
      lat: 53.96,
      lng: -1.08,
    });
    await createIssue(
      admin,
      await createAsset(admin, photo, {name: 'Hammer drill', siteId: site.id}),
    );
    await createLoan(admin, {asset, borrower: admin, photo});
    await createIssue(admin, asset);
    await signInUser(page, admin);
    await pressButton(page, 'Site: All sites');
    await page.getByRole('radio', {name: 'York Yard'}).click();
  });

  test('a count opens the records of that site', async ({page}) => {
    await pressButton(page, '1 Open issue');

    await expect(
      page.getByRole('button', {name: /Guard is cracked/}),
    ).toHaveText([/Hammer drill/]);
  });

  test('a blocked asset that the user holds at another site is shown', async ({
    page,
  }) => {
    await expect(page.getByRole('button', {name: /Circular saw/})).toHaveText([
      /with you.*Do not use/,
    ]);
  });

  test('the site is remembered after a relaunch', async ({page}) => {
    await getButton(page, 'Site: York Yard').waitFor();

    await page.reload();

    await expect(getButton(page, 'Site: York Yard')).toBeVisible();
  });
});

test('Home has no site filter with one site', async ({page, admin, asset}) => {
  await signInUser(page, admin);
  await getText(page, asset.name).waitFor();

  await expect(getButton(page, 'Site: All sites')).toBeHidden();
});

test('a link on Home clears an earlier search', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await pressButton(page, '1 unassigned check');
  await fillSearch(page, 'ladder');
  await openTab(page, 'Home');

  await pressButton(page, '1 unassigned check');

  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(getText(page, asset.name)).toBeVisible();
});

test('Home counts and opens an overdue loan', async ({
  page,
  admin,
  staff,
  asset,
  photo,
}) => {
  await createLoan(admin, {
    asset,
    borrower: staff,
    photo,
    outAt: new Date(Date.now() - 2 * HOUR_MS).toISOString(),
    dueAt: new Date(Date.now() - HOUR_MS).toISOString(),
    recordedOffline: true,
  });
  await signInUser(page, staff);

  await pressButton(page, '1 Loan overdue');

  await expect(
    page.getByRole('tab', {name: 'Overdue (1)', selected: true}),
  ).toBeVisible();
});

test('a new Admin sees the set-up steps', async ({page, admin}) => {
  await signInUser(page, admin);

  await expect(getButton(page, 'Invite your team')).toBeVisible();
});

test('the set-up step "Assign a check" lists the unassigned checks', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await getButton(page, '1 unassigned check').waitFor();

  await pressButton(page, 'Assign a check');

  await expect(page.getByRole('radio', {name: 'Unassigned'})).toBeChecked();
  await expect(getText(page, asset.name)).toBeVisible();
});
