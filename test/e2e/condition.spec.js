const {listRecords} = require('./support/api');
const {
  getButton,
  getText,
  pressButton,
  setControls,
  supplyFile,
  takePhoto,
} = require('./support/app');
const {openConditionStep, renderCasePhoto} = require('./support/condition');
const {expect, test} = require('./support/fixtures');

const getStoredCondition = async admin =>
  (await listRecords(admin, '/inspections'))[0]?.aiCondition;

test.beforeEach(({page, admin}) => openConditionStep(page, admin));

test('stores the suggestion and the score that replaces it', async ({
  page,
  admin,
}) => {
  await takePhoto(
    page,
    await renderCasePhoto(page, {angle: 0.1, rustRadius: 60}),
  );
  await expect(page.getByRole('radio', {name: 'Fair'})).toBeChecked();

  await page.getByRole('radio', {name: 'Poor'}).click();
  await pressButton(page, 'Submit check');

  await expect
    .poll(() => getStoredCondition(admin))
    .toEqual({
      score: 2,
      aiScore: 3,
      notes: expect.stringContaining(
        'A patch of possible rust in the centre of the photo.',
      ),
    });
});

test('assesses the retake of a dark photo', async ({page}) => {
  await takePhoto(
    page,
    await renderCasePhoto(page, {filter: 'brightness(0.1)'}),
  );
  await expect(getText(page, 'It is too dark')).toBeVisible();

  await supplyFile(
    getButton(page, 'Retake'),
    await renderCasePhoto(page, {angle: 0.1}),
  );

  await expect(page.getByRole('radio', {name: 'Good'})).toBeChecked();
});

test('stores "AI unavailable" with a score chosen offline', async ({
  page,
  admin,
}) => {
  await setControls(page, {isAirplaneMode: true});
  await takePhoto(page, await renderCasePhoto(page));
  await expect(getText(page, 'AI unavailable')).toBeVisible();

  await page.getByRole('radio', {name: 'Good'}).click();
  await pressButton(page, 'Submit check');
  await page.getByRole('heading', {name: 'Check saved'}).waitFor();
  await setControls(page, {isAirplaneMode: false});

  await expect
    .poll(() => getStoredCondition(admin))
    .toEqual({score: 4, aiScore: null, notes: 'AI unavailable'});
});
