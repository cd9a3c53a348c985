const {
  fillField,
  getButton,
  getText,
  openLink,
  pressButton,
  setControls,
  signInUser,
  waitForHome,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {
  expectStoredInspection,
  leaveDraft,
  passAllItems,
  startInspection,
  submitInspection,
} = require('./support/inspection');

const REASON = 'At the customer’s site';

const answerUnderControls = async (page, asset, controls) => {
  await setControls(page, controls);
  await startInspection(page, asset);
  await passAllItems(page);
};

test.beforeEach(({page, admin}) => signInUser(page, admin));

test('acceptance 4: a check 2 km from the site needs a reason and is unverified', async ({
  page,
  admin,
  asset,
}) => {
  await answerUnderControls(page, asset, {position: 'away'});
  await pressButton(page, 'Submit check');
  await expect(
    getText(page, 'Say why you are checking it here.'),
  ).toBeInViewport();

  await fillField(page, 'Reason', REASON);
  await submitInspection(page);

  await expectStoredInspection(admin, {
    locationVerified: false,
    locationReason: REASON,
  });
});

test('a check answered 2 km away stays unverified after a relaunch on site', async ({
  page,
  admin,
  asset,
}) => {
  await answerUnderControls(page, asset, {position: 'away'});
  await fillField(page, 'Reason', REASON);
  await leaveDraft(page);
  await setControls(page, {position: 'leeds'});
  await page.reload();
  await waitForHome(page);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await pressButton(page, 'Resume check');

  await submitInspection(page);

  await expectStoredInspection(admin, {
    locationVerified: false,
    locationReason: REASON,
    distanceM: expect.closeTo(2000, -1),
  });
});

test('a check opened on site and answered elsewhere cannot be located again', async ({
  page,
  asset,
}) => {
  await startInspection(page, asset);
  await getText(page, 'Location verified').waitFor();
  await setControls(page, {position: 'york'});

  await passAllItems(page);

  await expect(
    getText(page, /You answered .* km from Leeds Depot/),
  ).toBeVisible();
  await expect(getButton(page, 'Check my location again')).toBeHidden();
});

test('a condition that is scored away from the site needs a reason', async ({
  page,
  asset,
}) => {
  await answerUnderControls(page, asset, {position: 'leeds'});
  await setControls(page, {position: 'away'});
  await page.getByRole('radio', {name: 'Good'}).click();
  await page.getByLabel('Reason', {exact: true}).waitFor();

  await pressButton(page, 'Submit check');

  await expect(
    getText(page, 'Say why you are checking it here.'),
  ).toBeInViewport();
});

test('a weak fix is improved after answering', async ({page, admin, asset}) => {
  await answerUnderControls(page, asset, {position: 'inaccurate'});
  await setControls(page, {position: 'leeds'});

  await pressButton(page, 'Check my location again');
  await submitInspection(page);

  await expectStoredInspection(admin, {locationVerified: true});
});

test('the reason for a denied permission is picked with one tap', async ({
  page,
  admin,
  asset,
}) => {
  await answerUnderControls(page, asset, {locationPermission: false});

  await pressButton(page, 'On site, location off');
  await submitInspection(page);

  await expectStoredInspection(admin, {
    locationVerified: false,
    locationReason: 'On site, location off',
  });
});
