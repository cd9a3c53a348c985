const {
  getText,
  openTab,
  pressButton,
  signInUser,
} = require('../e2e/support/app');
const {chooseAnswer, chooseCsvFile} = require('../e2e/support/imports');
const {captureScreen, test} = require('./support');

const HEADER =
  'Plant No.,Description,Serial,Location,Status,Last Check,SWL,Issued to';
const REGISTER = [
  HEADER,
  ',ACCESS EQUIPMENT,,,,,,',
  'LD-014,Extension ladder,004417,Leeds Depot,In service,18/01/2026,150 kg,Dan',
  'LD-015,Stepladder,004502,Store room 2,Red tagged,,,',
  ',Roof ladder,,Store room 2,Spare,,,',
  'PW-001,Kärcher washer,,Van 3,In service,soon,,',
];
const REVISED_REGISTER = [
  HEADER,
  'LD-014,Extension ladder,004417,Bay 2,In service,19/02/2026,120 kg,Dan',
  ',Roof ladder,,Van 3,Spare,,,',
];

const chooseRegister = async (page, lines, encoding) => {
  await chooseCsvFile(page, lines, {name: 'Plant register.csv', encoding});
  await pressButton(page, 'Checklist: Choose');
  await page.getByRole('radio', {name: 'Ladder check'}).click();
};

test('asset import', async ({page, admin}) => {
  const captureStep = name =>
    captureScreen(page, `imports-${name}`, {hasPhotos: false});
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await pressButton(page, 'Import from a spreadsheet');
  await captureStep('file');
  await chooseRegister(page, REGISTER, 'latin1');
  await captureStep('defaults');
  await getText(page, 'Issued to').scrollIntoViewIfNeeded();
  await captureStep('columns');
  await pressButton(page, 'Continue');
  await getText(page, 'What does each status mean?').waitFor();
  await captureStep('values');
  await chooseAnswer(page, 'Spare', 'Can be used');
  await pressButton(page, 'Preview 4 rows');
  await getText(page, '1 problem to fix').waitFor();
  await captureStep('invalid-rows');
  await page.getByRole('switch', {name: 'Leave out 1 row'}).click();
  await getText(page, /^Preview$/).scrollIntoViewIfNeeded();
  await captureStep('review');
  await pressButton(page, 'Import 3 assets');
  await getText(page, 'Assets imported').waitFor();
  await captureStep('done');

  await pressButton(page, 'Done');
  await pressButton(page, 'Asset list options');
  await page.getByRole('button', {name: 'Import assets'}).click();
  await chooseRegister(page, REVISED_REGISTER);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Preview 2 rows');
  await chooseAnswer(page, 'Row 3', 'Same asset');
  await pressButton(page, 'Update preview');
  await getText(page, /^Preview$/).waitFor();
  await captureStep('duplicates');
  await getText(
    page,
    /^Location: from “Store room 2”/,
  ).scrollIntoViewIfNeeded();
  await captureStep('differences');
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
