const {createAsset, listRecords} = require('./support/api');
const {
  fillField,
  getText,
  openLink,
  pressButton,
  setControls,
  signInUser,
  startTapCounter,
  takePhoto,
  waitForHome,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {
  expectStoredInspection,
  failItem,
  getItem,
  passAllItems,
  startInspection,
  submitInspection,
} = require('./support/inspection');
const {createIssue} = require('./support/issues');

test.beforeEach(({page, admin}) => signInUser(page, admin));

test('acceptance 3: a failed critical item opens an issue and takes the asset out of service', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await startInspection(page, asset);
  await passAllItems(page);
  await failItem(page, 2, {note: 'Guard sticks open', photo});

  await submitInspection(page, 'Poor');

  await expect(page.getByRole('heading', {name: 'Do not use'})).toBeVisible();
  await expectStoredInspection(admin, {result: 'fail'});
  await pressButton(page, 'View asset');
  await pressButton(page, 'Review');
  await expect(getText(page, 'Guard sticks open')).toBeVisible();
  await expect(getText(page, 'Out of service')).toBeVisible();
  expect(await listRecords(admin, '/assets')).toMatchObject([
    {status: 'out_of_service'},
  ]);
});

test('number, text and photo items are stored, with a decimal comma', async ({
  page,
  admin,
  photo,
}) => {
  await startInspection(
    page,
    await createAsset(admin, photo, {templateName: 'Tower scaffold check'}),
  );
  await passAllItems(page);
  await getItem(page, 6).getByRole('textbox').fill('1010,5');
  await getItem(page, 7).getByRole('textbox').fill('Bay 2');
  await takePhoto(getItem(page, 8), photo);

  await submitInspection(page);

  const passes = Array(5).fill({value: 'pass'});
  await expectStoredInspection(admin, {
    answers: [
      ...passes,
      {value: 1010.5},
      {value: 'Bay 2'},
      {photoKeys: [expect.any(String)]},
    ],
  });
});

test('a draft survives the app being killed', async ({page, asset, photo}) => {
  await startInspection(page, asset);
  await failItem(page, 1, {note: 'Casing cracked', photo});
  await getText(page, '1 of 7 answered').waitFor();
  await getItem(page, 1).locator('img').waitFor({state: 'attached'});

  await page.reload();
  await waitForHome(page);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await pressButton(page, 'Resume check');

  await expect(page.getByLabel('What is wrong?')).toHaveValue('Casing cracked');
  await expect(getText(page, '1 of 7 answered')).toBeVisible();
});

test('a failed check says "Do not use" if its asset was deleted during the check', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await startInspection(page, asset);
  await passAllItems(page);
  await failItem(page, 2, {note: 'Guard sticks open', photo});
  await admin.sendRequest(`DELETE /assets/${asset.id}`);
  // Asset detail, below the check, shows this once the tombstone is stored.
  await page.getByText('Not found').waitFor({state: 'attached'});
  await setControls(page, {isAirplaneMode: true});

  await submitInspection(page);

  await expect(page.getByRole('heading', {name: 'Do not use'})).toBeVisible();
});

test('an open check says when its asset is taken out of service', async ({
  page,
  admin,
  asset,
}) => {
  await startInspection(page, asset);

  await createIssue(admin, asset);

  await expect(
    getText(page, `${asset.assetTag} is out of service`),
  ).toBeVisible();
});

test('a check without a condition scrolls to the error', async ({
  page,
  asset,
}) => {
  await page.setViewportSize({width: 320, height: 640});
  await startInspection(page, asset);
  await passAllItems(page);

  await pressButton(page, 'Submit check');

  await expect(getText(page, 'Choose a condition.')).toBeInViewport();
});

test('a clean ten-item check takes 13 taps from Asset detail', async ({
  page,
  admin,
  photo,
}) => {
  const forklift = await createAsset(admin, photo, {
    templateName: 'Lift truck check',
  });
  const getTapCount = await startTapCounter(page);

  await startInspection(page, forklift);
  await passAllItems(page);
  await getItem(page, 10).getByRole('textbox').click();
  await page.keyboard.type('2140');
  await submitInspection(page);

  await expect(page.getByRole('heading', {name: 'Check passed'})).toBeVisible();
  expect(await getTapCount()).toBe(13);
});

test('a submitted check can be annotated', async ({page, admin, asset}) => {
  await startInspection(page, asset);
  await passAllItems(page);
  await submitInspection(page);
  await pressButton(page, 'View asset');
  await page.getByRole('button', {name: 'Power tool check Today'}).click();

  await pressButton(page, 'Add note: Notes');
  await fillField(page, 'Note', 'Blade changed afterwards');
  await pressButton(page, 'Save note');

  await expect
    .poll(() => listRecords(admin, '/annotations'))
    .toMatchObject([{text: 'Blade changed afterwards'}]);
});
