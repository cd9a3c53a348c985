const {createAsset} = require('./support/api');
const {
  getButton,
  getText,
  openLink,
  openTab,
  pressButton,
  pressRow,
  setControls,
  signInUser,
} = require('./support/app');
const {DAY_MS} = require('./support/assignments');
const {expect, test} = require('./support/fixtures');
const {passAllItems, submitInspection} = require('./support/inspection');
const {createIssue} = require('./support/issues');
const {createInspection} = require('./support/reports');

const getAssetCards = page =>
  page.getByRole('button', {name: /(Circular saw|Chain hoist).*Available/});

test('the inspection that a new asset needs makes it In date', async ({
  page,
  staff,
  asset,
}) => {
  await signInUser(page, staff);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await getText(page, 'It has not passed its first check yet.').waitFor();

  await pressButton(page, 'Start');
  await passAllItems(page);
  await submitInspection(page);
  await pressButton(page, 'Done');

  await openLink(page, `kitproof://assets/${asset.id}`);
  await expect(getText(page, /^Its next check is due/)).toBeVisible();
});

test('Asset detail opens with the reason for Do not use', async ({
  page,
  staff,
  asset,
}) => {
  await createIssue(staff, asset);
  await signInUser(page, staff);

  await openLink(page, `kitproof://assets/${asset.id}`);

  await expect(page.getByRole('alert')).toContainText(
    'Do not useGuard is cracked. A supervisor must resolve this first.',
  );
});

test('a Supervisor opens a blocking issue from What it needs', async ({
  page,
  supervisor,
  asset,
}) => {
  await createIssue(supervisor, asset);
  await signInUser(page, supervisor);
  await openLink(page, `kitproof://assets/${asset.id}`);

  await pressButton(page, 'Review');

  await expect(getButton(page, /^Resolve/)).toBeVisible();
});

test('an asset turns to Check first offline when its schedule lapses', async ({
  page,
  staff,
  asset,
}) => {
  await createInspection(staff, asset);
  await page.clock.install();
  await signInUser(page, staff);
  await openTab(page, 'Assets');
  await getAssetCards(page).getByText('In date').waitFor();
  await setControls(page, {isAirplaneMode: true});

  await page.clock.fastForward(8 * DAY_MS);

  await expect(getAssetCards(page)).toContainText('Check first');
});

test.describe('with one asset in date and one never inspected', () => {
  test.beforeEach(async ({page, admin, asset, photo}) => {
    await createInspection(admin, asset);
    await createAsset(admin, photo, {name: 'Chain hoist'});
    await signInUser(page, admin);
  });

  test('the asset list is filtered by readiness', async ({page}) => {
    await openTab(page, 'Assets');

    await page.getByRole('radio', {name: 'In date 1'}).click();

    await expect(getAssetCards(page)).toHaveText([/Circular saw/]);
  });

  test('a count on Home opens the assets that it counts', async ({page}) => {
    await pressRow(page, 'Check first 1');

    await expect(getAssetCards(page)).toHaveText([/Chain hoist/]);
  });
});
