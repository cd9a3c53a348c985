const {createAsset} = require('./support/api');
const {
  getText,
  openTab,
  pressButton,
  pressRow,
  setControls,
  signInUser,
} = require('./support/app');
const {createAssignment} = require('./support/assignments');
const {expect, test} = require('./support/fixtures');
const {
  getItem,
  passAllItems,
  startInspection,
  submitInspection,
} = require('./support/inspection');
const {createIssue} = require('./support/issues');

test('Home marks a due check whose asset is out of service', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  await createIssue(admin, asset);
  await createAssignment(admin, asset, {assigneeUserId: staff.id});

  await signInUser(page, staff);

  await expect(
    page.getByRole('button', {
      name: /Circular saw.*Power tool check.*Do not use/,
    }),
  ).toBeVisible();
});

test('a Supervisor’s Home names the checklist of an asset that has several', async ({
  page,
  admin,
  photo,
}) => {
  await createAsset(admin, photo, {
    name: 'Forklift',
    category: 'Lift trucks',
    templateId: undefined,
    intervalDays: undefined,
  });

  await signInUser(page, admin);

  await expect(
    page.getByRole('button', {name: /Forklift.*Plant service · Unassigned/}),
  ).toBeVisible();
});

test.describe('an assigned check done offline', () => {
  test.beforeEach(async ({page, admin, staff, asset}) => {
    await createAssignment(admin, asset, {assigneeUserId: staff.id});
    await signInUser(page, staff);
    await pressRow(page, 'Circular saw');
    await setControls(page, {isAirplaneMode: true});
    await pressButton(page, 'Start check');
    await passAllItems(page);
    await submitInspection(page);
    await pressButton(page, 'Done');
  });

  test('is removed from Home', async ({page}) => {
    await expect(getText(page, 'No checks assigned')).toBeVisible();
  });

  test('becomes the last check of its asset', async ({page}) => {
    await openTab(page, 'Assets');

    await expect(getText(page, 'Checked today')).toBeVisible();
  });

  test('is listed in Done as not yet sent', async ({page}) => {
    await openTab(page, 'Checks');
    await openTab(page, 'Done');

    await expect(
      page.getByRole('button', {name: /Circular saw.*Passed.*Not yet sent/}),
    ).toBeVisible();
  });
});

test('Home resumes an unfinished check', async ({page, staff, asset}) => {
  await signInUser(page, staff);
  await startInspection(page, asset);
  await getItem(page, 1).getByRole('radio', {name: 'Pass'}).click();
  await getItem(page, 2).getByRole('radio', {name: 'Pass'}).click();
  await pressButton(page, 'Close');
  await pressRow(page, 'Finish it later');
  await pressButton(page, 'Back');

  await pressButton(page, /Circular saw.*2 of \d+ answered/);

  await expect(
    getItem(page, 2).getByRole('radio', {name: 'Pass'}),
  ).toBeChecked();
});
