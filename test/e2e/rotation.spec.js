const {openTile} = require('./support/accounts');
const {
  fillField,
  fillSearch,
  getButton,
  openLink,
  openTab,
  pressButton,
  pressRow,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');

// A small tablet has two panes in landscape and one in portrait.
const LANDSCAPE = {width: 1133, height: 744};
const PORTRAIT = {width: 744, height: 1133};

test.use({viewport: LANDSCAPE});

const selectAsset = async (page, asset) => {
  await openTab(page, 'Assets');
  await fillSearch(page, 'saw');
  await pressRow(page, asset.name);
};

test('rotation keeps the selected record open', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await selectAsset(page, asset);

  await page.setViewportSize(PORTRAIT);

  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(getButton(page, 'Start check')).toBeVisible();
});

test('Back after rotation returns to the list with its search', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await selectAsset(page, asset);
  await page.setViewportSize(PORTRAIT);

  await pressButton(page, 'Back');

  await expect(page.getByRole('searchbox')).toHaveValue('saw');
});

test('rotation keeps text typed in a sheet of the detail pane', async ({
  page,
  admin,
  staff,
}) => {
  await staff.sendRequest('POST /data-requests', {});
  await signInUser(page, admin);
  await openLink(page, 'kitproof://data-requests');
  await pressRow(page, 'Sam Reed');
  await pressButton(page, 'Decline');
  await fillField(page, 'Reason for declining', 'Needed for a claim');

  await page.setViewportSize(PORTRAIT);

  await page.getByText('Data requests').waitFor({state: 'hidden'});
  await expect(page.getByLabel('Reason for declining')).toHaveValue(
    'Needed for a claim',
  );
});

test('rotation keeps text typed in a form', async ({page, admin}) => {
  await signInUser(page, admin);
  await openTile(page, 'Teams');
  await pressButton(page, 'Add team');
  await fillField(page, 'Team name', 'Night crew');

  await page.setViewportSize(PORTRAIT);

  await expect(page.getByLabel('Team name')).toHaveValue('Night crew');
});
