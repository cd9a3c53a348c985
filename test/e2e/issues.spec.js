const {createAsset, listRecords} = require('./support/api');
const {
  fillField,
  getButton,
  getText,
  openLink,
  openTab,
  pressButton,
  setControls,
  signInUser,
  takePhoto,
  waitForHome,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {leaveDraft} = require('./support/inspection');
const {createIssue, openIssueList} = require('./support/issues');

const openReportForm = async (page, asset) => {
  await openLink(page, `kitproof://assets/${asset.id}`);
  await page.getByRole('heading', {name: asset.name}).waitFor();
  await pressButton(page, 'Report issue');
};

const fillCriticalReport = async page => {
  await page.getByRole('radio', {name: /^Critical/}).click();
  await fillField(page, 'What is wrong?', 'Guard is cracked');
};

const fillResolution = async (page, issue) => {
  await openLink(page, `kitproof://issues/${issue.id}`);
  await pressButton(page, 'Resolve');
  await fillField(page, 'What was done?', 'Guard replaced');
};

test.describe('a critical issue reported offline', () => {
  test.beforeEach(async ({page, admin, asset, photo}) => {
    await signInUser(page, admin);
    await openReportForm(page, asset);
    await setControls(page, {isAirplaneMode: true});
    await fillCriticalReport(page);
    await takePhoto(page, photo);
    await pressButton(page, 'Submit report');
    await getText(page, '1 issue and 1 photo not yet sent').waitFor();
  });

  test('blocks the asset', async ({page}) => {
    await expect(
      page.getByRole('button', {name: /Circular saw.*Do not use/}),
    ).toBeVisible();
  });

  test('is listed as not yet sent', async ({page}) => {
    await pressButton(page, 'Back');
    await openTab(page, 'Issues');

    await expect(
      page.getByRole('button', {name: /Guard is cracked.*Not yet sent/}),
    ).toBeVisible();
  });

  test('is stored once, with its photo, after reconnecting', async ({
    page,
    admin,
  }) => {
    await setControls(page, {isAirplaneMode: false});

    await expect(async () => {
      const issues = await listRecords(admin, '/issues');
      expect(issues).toMatchObject([
        {description: 'Guard is cracked', isBlocking: true},
      ]);
      const {url} = await admin.sendRequest(
        `GET /media/${issues[0].photoKeys[0]}`,
      );
      expect((await fetch(url)).status).toBe(200);
    }).toPass();
  });
});

test('an unfinished report survives a restart', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await openReportForm(page, asset);
  await fillCriticalReport(page);
  await pressButton(page, 'Close');
  await getText(page, 'Finish it later').click();
  await getButton(page, 'Report issue').waitFor();

  await page.reload();

  await waitForHome(page);
  await openReportForm(page, asset);
  await expect(page.getByLabel('What is wrong?')).toHaveValue(
    'Guard is cracked',
  );
});

test('acknowledging an issue records who did it', async ({
  page,
  admin,
  asset,
}) => {
  const issue = await createIssue(admin, asset);
  await signInUser(page, admin);
  await openLink(page, `kitproof://issues/${issue.id}`);

  await pressButton(page, 'Acknowledge');

  await getText(page, 'Issue acknowledged').waitFor();
  expect(await listRecords(admin, '/issues')).toMatchObject([
    {status: 'acknowledged', acknowledgedBy: admin.id},
  ]);
});

test('resolving the last blocking issue offers the re-check', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  const issue = await createIssue(admin, asset);
  await signInUser(page, admin);
  await fillResolution(page, issue);
  await takePhoto(page, photo);

  await pressButton(page, 'Resolve issue');

  await pressButton(page, 'Run the re-check');
  await expect(getText(page, '1. Casing free from cracks')).toBeVisible();
  expect(await listRecords(admin, '/issues')).toMatchObject([
    {
      resolutionNote: 'Guard replaced',
      resolutionPhotoKeys: [expect.any(String)],
    },
  ]);
});

test('a due re-check stays visible when leaving the Overview tab', async ({
  page,
  admin,
  asset,
}) => {
  const issue = await createIssue(admin, asset);
  await admin.sendRequest(`POST /issues/${issue.id}/resolve`, {
    note: 'Guard replaced',
  });
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${asset.id}`);

  await openTab(page, 'Issues');

  await expect(getText(page, `${asset.assetTag} · Check first`)).toBeVisible();
});

test('no re-check is offered while another issue blocks the asset', async ({
  page,
  admin,
  asset,
}) => {
  const issue = await createIssue(admin, asset);
  await createIssue(admin, asset, {description: 'Cable is split'});
  await signInUser(page, admin);
  await fillResolution(page, issue);

  await pressButton(page, 'Resolve issue');

  await expect(getText(page, 'Still out of service')).toBeVisible();
  await expect(getButton(page, 'Run the re-check')).toBeHidden();
});

test('open issues are found by words of the asset and the description', async ({
  page,
  admin,
  asset,
}) => {
  await createIssue(admin, asset);
  await createIssue(admin, asset, {description: 'Cable is split'});
  await signInUser(page, admin);
  await openIssueList(page);

  await fillField(page, 'Asset, tag or fault', 'saw cable');

  await expect(page.getByRole('button', {name: /Circular saw/})).toHaveText([
    /Cable is split/,
  ]);
});

test.describe('an unfinished report whose asset was changed', () => {
  let grinder;

  test.beforeEach(async ({page, admin, asset, photo}) => {
    grinder = await createAsset(admin, photo, {name: 'Angle grinder'});
    await signInUser(page, admin);
    await openReportForm(page, asset);
    await fillField(page, 'What is wrong?', 'Disc is chipped');
    await pressButton(page, 'Remove Circular saw');
    await pressButton(page, 'Choose equipment');
    await page.getByRole('radio', {name: 'Angle grinder'}).click();
    await page.getByRole('dialog').waitFor({state: 'hidden'});
    await leaveDraft(page);
  });

  test('is not opened from the first asset', async ({page}) => {
    await pressButton(page, 'Report issue');

    await expect(page.getByLabel('What is wrong?')).toHaveValue('');
  });

  test('is resumed from the second asset', async ({page}) => {
    await getButton(page, 'Report issue').waitFor();

    await openReportForm(page, grinder);

    await expect(page.getByLabel('What is wrong?')).toHaveValue(
      'Disc is chipped',
    );
  });
});

test('Staff are not offered Resolve', async ({page, admin, staff, asset}) => {
  const issue = await createIssue(admin, asset);
  await signInUser(page, staff);

  await openLink(page, `kitproof://issues/${issue.id}`);

  await getText(page, 'Waiting for a supervisor').waitFor();
  await expect(getButton(page, 'Resolve')).toBeHidden();
});
