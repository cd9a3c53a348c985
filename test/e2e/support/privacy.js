const {readFile} = require('node:fs/promises');
const {pressRow} = require('./app');

const downloadExport = async (page, rowTitle) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressRow(page, rowTitle),
  ]);
  return JSON.parse(await readFile(await download.path(), 'utf8'));
};

const chooseRetentionPeriod = async (page, period) => {
  await pressRow(page, 'Keep records for');
  await page.getByRole('radio', {name: period, exact: true}).click();
};

module.exports = {chooseRetentionPeriod, downloadExport};
