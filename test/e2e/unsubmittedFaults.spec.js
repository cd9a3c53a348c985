const {getText, pressButton, signInUser} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {failItem, startCheck} = require('./support/inspection');
const {pressAssetAction} = require('./support/loans');

const WARNING = 'You found a fault on Circular saw but have not submitted it';

const leaveDraft = async page => {
  await pressButton(page, 'Close');
  await page.getByRole('button', {name: 'Finish it later'}).click();
  await page.getByRole('tab', {name: 'Overview'}).waitFor();
};

const leaveCriticalReport = async (page, asset) => {
  await pressAssetAction(page, asset, 'Report issue');
  await page.getByRole('radio', {name: 'Critical'}).click();
  await leaveDraft(page);
};

test('an asset warns of its unfinished failed check', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  await signInUser(page, admin);
  await startCheck(page, asset);
  await failItem(page, 1, {note: 'Casing is split', photo});

  await leaveDraft(page);

  await expect(getText(page, WARNING)).toBeVisible();
});

test('the warning resumes an unfinished critical report', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await leaveCriticalReport(page, asset);

  await pressButton(page, 'Finish');

  await expect(page.getByRole('radio', {name: 'Critical'})).toBeChecked();
});

test('a handover warns of an unfinished critical report', async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await leaveCriticalReport(page, asset);

  await pressButton(page, 'Lend');
  await page.getByRole('heading', {name: 'Lend equipment'}).waitFor();

  await expect(getText(page, WARNING)).toBeVisible();
});
