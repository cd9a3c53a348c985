const {getButton, openLink, pressButton, supplyFile} = require('./app');

const chooseCsvFile = (
  page,
  lines,
  {buttonName = 'Choose file', name = 'import.csv', encoding} = {},
) =>
  supplyFile(
    getButton(page, buttonName),
    Buffer.from(lines.join('\r\n'), encoding),
    {
      name,
      mimeType: 'text/csv',
    },
  );

const chooseAnswer = (page, question, answer) =>
  page
    .getByRole('radiogroup', {name: question})
    .getByRole('radio', {name: answer})
    .click();

const openShiftMenuItem = async (page, name) => {
  await openLink(page, 'kitproof://shifts');
  await pressButton(page, 'More actions');
  await page.getByRole('button', {name}).click();
};

module.exports = {chooseAnswer, chooseCsvFile, openShiftMenuItem};
