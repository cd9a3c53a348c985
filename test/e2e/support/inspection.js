const {expect} = require('@playwright/test');
const {listRecords} = require('./api');
const {
  fillField,
  openLink,
  pressButton,
  pressRow,
  takePhoto,
} = require('./app');

const getItem = (page, number) =>
  page.getByRole('group', {name: `Item ${number}`, exact: true});

const startInspection = async (page, asset) => {
  await openLink(page, `kitproof://assets/${asset.id}`);
  // The screen that is being left may have a Start check button too.
  await page.getByRole('tab', {name: 'Overview'}).waitFor();
  await pressButton(page, 'Start check');
};

const getAnswer = (page, number, name) =>
  getItem(page, number).getByRole('radio', {name});

const passAllItems = async page => {
  await getItem(page, 1).waitFor();
  for (const button of await page.getByRole('radio', {name: 'Pass'}).all()) {
    await button.click();
  }
};

const failItem = async (page, number, {note, photo}) => {
  const item = getItem(page, number);
  await item.getByRole('radio', {name: 'Fail'}).click();
  await fillField(item, 'What is wrong?', note);
  await takePhoto(item, photo);
};

/** Answers N/A to every item, or with `isCriticalOnly` to every critical one. */
const skipItems = async (page, {note, isCriticalOnly = false}) => {
  await getItem(page, 1).waitFor();
  for (const item of await page.getByRole('group', {name: /^Item/}).all()) {
    const isCritical = await item
      .getByText('Critical', {exact: true})
      .isVisible();
    if (isCritical || !isCriticalOnly) {
      await item.getByRole('radio', {name: 'N/A'}).click();
    }
    if (isCritical) {
      await fillField(item, 'Why does it not apply?', note);
    }
  }
};

/** Closes a screen that has a draft, and chooses `action` in its prompt. */
const leaveDraft = async (page, action = 'Finish it later') => {
  await pressButton(page, 'Close');
  await pressRow(page, action);
  await page.getByRole('dialog').waitFor({state: 'hidden'});
};

const scoreAndSubmit = async (page, conditionName = 'Good') => {
  await page.getByRole('radio', {name: conditionName}).click();
  await pressButton(page, 'Submit check');
};

const submitInspection = async (page, conditionName) => {
  await scoreAndSubmit(page, conditionName);
  await page.getByRole('heading', {name: 'Check saved'}).waitFor();
};

const recordFailedInspection = async (page, asset, photo) => {
  await startInspection(page, asset);
  await passAllItems(page);
  await failItem(page, 2, {note: 'Guard sticks open', photo});
  await submitInspection(page, 'Poor');
  await pressButton(page, 'Done');
};

const expectStoredInspection = (user, expectedFields) =>
  expect
    .poll(() => listRecords(user, '/inspections'))
    .toMatchObject([expectedFields]);

module.exports = {
  expectStoredInspection,
  failItem,
  getAnswer,
  getItem,
  leaveDraft,
  passAllItems,
  recordFailedInspection,
  scoreAndSubmit,
  skipItems,
  startInspection,
  submitInspection,
};
