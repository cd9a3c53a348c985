const {getButton, openLink, pressButton, supplyFile} = require('./app');

const chooseCsvFile = (
  page,
  lines,
  {buttonName = 'Choose file', name = 'import.csv'} = {},
) =>
  supplyFile(getButton(page, buttonName), Buffer.from(lines.join('\r\n')), {
    name,
    mimeType: 'text/csv',
  });

const openShiftMenuItem = async (page, name) => {
  await openLink(page, 'kitproof://shifts');
  await pressButton(page, 'More actions');
  await page.getByRole('button', {name}).click();
};

module.exports = {chooseCsvFile, openShiftMenuItem};
