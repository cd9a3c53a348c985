const {
  getText,
  openTab,
  pressButton,
  signInUser,
} = require('../e2e/support/app');
const {chooseCsvFile, openShiftMenuItem} = require('../e2e/support/imports');
const {captureScreen, test} = require('./support');

const REGISTER = [
  'Name,Asset Tag,Category,Serial,Location,Status,Last Check',
  'Extension ladder,LD-014,Access,004417,Leeds Depot,Ready,08/01/2026',
  'Stepladder,LD-015,Access,004502,Leeds Depot,Broken,',
  'Roof ladder,,Access,,Leeds Depot,Ready,',
];

test('asset import', async ({page, admin}) => {
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await pressButton(page, 'Import from a spreadsheet');
  await captureScreen(page, 'imports-file');
  await chooseCsvFile(page, REGISTER, {name: 'Plant register.csv'});
  await pressButton(page, 'Checklist: Choose');
  await page.getByRole('radio', {name: 'Ladder check'}).click();
  await captureScreen(page, 'imports-columns');
  await pressButton(page, 'Continue');
  await getText(page, 'Preview').waitFor();
  await captureScreen(page, 'imports-review');
  await pressButton(page, 'Import 3 assets');
  await getText(page, 'Assets imported').waitFor();
  await captureScreen(page, 'imports-done');
});

test('large import', async ({page, admin}) => {
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await pressButton(page, 'Import from a spreadsheet');
  await chooseCsvFile(page, [
    'Name,Template',
    ...Array(12000).fill('Stepladder,Ladder check'),
  ]);
  await pressButton(page, 'Continue');
  await getText(page, 'Preview').waitFor();
  await captureScreen(page, 'imports-review-large');
  await page.route('**/assets/import', () => {});
  await pressButton(page, 'Import 12,000 assets');
  await captureScreen(page, 'imports-progress');
});

test('rota with problems', async ({page, admin}) => {
  await signInUser(page, admin);
  await openShiftMenuItem(page, 'Import rota');
  await chooseCsvFile(
    page,
    [
      'Name,Site,Date,Start,End',
      'Tom Ellis,Leeds Depot,13/01/2027,7am,3pm',
      'Alex Morgan,Hull,14/01/2027,early,3pm',
    ],
    {name: 'January rota.csv'},
  );
  await pressButton(page, 'Continue');
  await getText(page, '3 problems to fix').waitFor();
  await captureScreen(page, 'imports-problems');
});
