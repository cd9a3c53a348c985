const {fillField, openLink, pressButton, takePhoto} = require('./app');

const getItem = (page, number) =>
  page.getByRole('group', {name: `Item ${number}`, exact: true});

const startCheck = async (page, asset) => {
  await openLink(page, `kitproof://assets/${asset.id}`);
  // The screen that is being left may have a Start check button too.
  await page.getByRole('tab', {name: 'Overview'}).waitFor();
  await pressButton(page, 'Start check');
};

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

const submitCheck = async (page, conditionName = 'Good') => {
  await pressButton(page, 'Continue');
  await page.getByRole('radio', {name: conditionName}).click();
  await pressButton(page, 'Submit check');
  await page.getByRole('heading', {name: 'Check saved'}).waitFor();
};

const recordFailedCheck = async (page, asset, photo) => {
  await startCheck(page, asset);
  await passAllItems(page);
  await failItem(page, 2, {note: 'Guard sticks open', photo});
  await submitCheck(page, 'Poor');
  await pressButton(page, 'Done');
};

module.exports = {
  failItem,
  getItem,
  passAllItems,
  recordFailedCheck,
  startCheck,
  submitCheck,
};
