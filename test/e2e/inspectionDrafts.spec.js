const {createAsset} = require('./support/api');
const {
  getButton,
  getText,
  openLink,
  pressButton,
  setControls,
  signInUser,
} = require('./support/app');
const {DAY_MS} = require('./support/assignments');
const {expect, test} = require('./support/fixtures');
const {
  failItem,
  getAnswer,
  leaveDraft,
  passAllItems,
  startInspection,
  submitInspection,
} = require('./support/inspection');
const {blockAndRepairAsset, createIssue} = require('./support/issues');

test.beforeEach(async ({page, admin, asset}) => {
  await signInUser(page, admin);
  await startInspection(page, asset);
  await getAnswer(page, 1, 'Pass').click();
});

test('a draft that is three days old keeps only its failed answer', async ({
  page,
  photo,
}) => {
  await failItem(page, 6, {note: 'Full of sawdust', photo});
  await leaveDraft(page);
  await setControls(page, {isAirplaneMode: true});
  await page.clock.setSystemTime(Date.now() + 3 * DAY_MS);

  await pressButton(page, 'Resume check');

  await getText(page, 'over 12 hours ago').waitFor();
  await expect(getAnswer(page, 1, 'Pass')).not.toBeChecked();
  await expect(getAnswer(page, 6, 'Fail')).toBeChecked();
});

test('answers from before a fault and its repair are asked again', async ({
  page,
  admin,
  asset,
}) => {
  await leaveDraft(page);
  await blockAndRepairAsset(admin, asset);
  await getText(page, 'has not been re-checked').waitFor();

  await pressButton(page, 'Resume check');

  await getText(page, 'was repaired after you started').waitFor();
  await expect(getText(page, '0 of 7 answered')).toBeVisible();
});

test('an open check asks again when its asset is taken out of service', async ({
  page,
  admin,
  asset,
}) => {
  await createIssue(admin, asset);

  await expect(getText(page, '0 of 7 answered')).toBeVisible();
});

test.describe('a check that a link to another asset interrupted', () => {
  test.beforeEach(async ({page, admin, photo}) => {
    await startInspection(
      page,
      await createAsset(admin, photo, {name: 'Angle grinder'}),
    );
    await passAllItems(page);
    await submitInspection(page);
  });

  test('is shown again by Done', async ({page}) => {
    await pressButton(page, 'Done');

    await expect(getText(page, '1 of 7 answered')).toBeVisible();
  });

  test('returns to its own asset when it is discarded', async ({page}) => {
    await pressButton(page, 'Done');
    await getText(page, '1 of 7 answered').waitFor();

    await leaveDraft(page, 'Discard');

    await getButton(page, 'Start check').waitFor();
    await expect(
      page.getByRole('heading', {name: 'Circular saw'}),
    ).toBeVisible();
  });

  test('keeps its draft when a link to a tab closes it', async ({
    page,
    asset,
  }) => {
    await openLink(page, 'kitproof://checks');
    await page.getByRole('tab', {name: 'Upcoming'}).waitFor();

    await openLink(page, `kitproof://assets/${asset.id}`);

    await expect(getButton(page, 'Resume check')).toBeVisible();
  });
});
