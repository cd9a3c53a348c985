const {listRecords} = require('./support/api');
const {
  getText,
  openLink,
  openTab,
  pressButton,
  setControls,
  signInUser,
} = require('./support/app');
const {createAssignment, DAY_MS} = require('./support/assignments');
const {expect, test} = require('./support/fixtures');
const {
  expectStoredInspection,
  failItem,
  passAllItems,
  skipItems,
  startInspection,
  submitInspection,
} = require('./support/inspection');
const {blockAndRepairAsset} = require('./support/issues');
const {createTemplate} = require('./support/templates');

const getHeading = (page, name) => page.getByRole('heading', {name});

const expectReadiness = (user, asset, expectedReadiness) =>
  expect
    .poll(() => user.sendRequest(`GET /assets/${asset.id}`))
    .toMatchObject({readiness: expectedReadiness});

test.beforeEach(({page, admin}) => signInUser(page, admin));

test('a check with every item N/A is refused, and offers an issue report with its note', async ({
  page,
  asset,
}) => {
  await startInspection(page, asset);
  await skipItems(page, {note: 'Could not find it'});

  await pressButton(page, 'Submit check');
  await pressButton(page, 'Report issue');

  await expect(page.getByLabel('What is wrong?')).toHaveValue(
    'Could not find it',
  );
});

test.describe('a check with every critical item N/A', () => {
  test.beforeEach(async ({page, asset}) => {
    await startInspection(page, asset);
    await passAllItems(page);
    await skipItems(page, {note: 'No power here', isCriticalOnly: true});
    await submitInspection(page);
    await getHeading(page, 'Waiting for a supervisor').waitFor();
    await pressButton(page, 'Done');
    await openTab(page, 'Checks');
    await pressButton(page, 'To review');
    await pressButton(page, /Circular saw.*Incomplete/);
  });

  for (const [decision, expectedBadge, expectedReadiness] of [
    ['Accept', /^Accepted$/, 'ready'],
    ['Reject', /^Rejected$/, 'check_required'],
  ]) {
    test(`leaves its asset ${expectedReadiness} after ${decision}`, async ({
      page,
      admin,
      asset,
    }) => {
      await pressButton(page, decision);
      await pressButton(page, `${decision} check`);

      await getText(page, expectedBadge).waitFor();
      await expectReadiness(admin, asset, expectedReadiness);
    });
  }
});

test.describe('a non-critical item that is failed offline', () => {
  test.beforeEach(async ({page, asset, photo}) => {
    await startInspection(page, asset);
    await passAllItems(page);
    await setControls(page, {isAirplaneMode: true});
    await failItem(page, 6, {note: 'Full of sawdust', photo});
    await submitInspection(page);
    await pressButton(page, 'View asset');
  });

  test('is not a plain pass in the history', async ({page}) => {
    await expect(getText(page, 'Passed, 1 fault')).toBeVisible();
  });

  test('opens an issue that the server stores under the same id', async ({
    page,
  }) => {
    await openTab(page, 'Issues');
    await pressButton(page, /Full of sawdust.*Not yet sent/);

    await setControls(page, {isAirplaneMode: false});

    await pressButton(page, 'Acknowledge');
    await expect(getText(page, 'Issue acknowledged')).toBeVisible();
  });
});

test('a pass with another checklist leaves the re-check due', async ({
  page,
  admin,
  asset,
}) => {
  await blockAndRepairAsset(admin, asset);
  const {id: templateId} = await createTemplate(admin);
  const {id} = await createAssignment(
    admin,
    {...asset, templateId},
    {assigneeUserId: admin.id},
  );
  await openLink(page, `kitproof://assignments/${id}`);
  await pressButton(page, 'Start check');
  await passAllItems(page);

  await submitInspection(page);

  await expect(getHeading(page, 'Another check is needed')).toBeVisible();
});

test('an offline phone that is five minutes slow clears the re-check', async ({
  page,
  admin,
  asset,
}) => {
  await blockAndRepairAsset(admin, asset);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await getText(page, 'has not been re-checked').waitFor();
  await setControls(page, {isAirplaneMode: true});
  await page.clock.setSystemTime(Date.now() - 5 * 60 * 1000);
  await pressButton(page, 'Start check');
  await passAllItems(page);
  await submitInspection(page);
  await getText(page, 'Everything is in date.').waitFor();

  await setControls(page, {isAirplaneMode: false});

  await expectReadiness(admin, asset, 'ready');
});

test('a check started from the asset leaves open a one-off that is due in 20 days', async ({
  page,
  admin,
  asset,
}) => {
  const {id} = await createAssignment(
    admin,
    asset,
    {assigneeUserId: admin.id},
    20 * DAY_MS,
  );
  await openLink(page, `kitproof://assignments/${id}`);
  await getText(page, 'No, one-off').waitFor();
  await startInspection(page, asset);
  await passAllItems(page);

  await submitInspection(page);

  await expectStoredInspection(admin, {assignmentId: null});
  expect(await listRecords(admin, '/assignments?isOpen=true')).toContainEqual(
    expect.objectContaining({id}),
  );
});
