const {readFile} = require('node:fs/promises');
const {listRecords} = require('./support/api');
const {
  fillField,
  getText,
  openTab,
  pressButton,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {chooseAnswer, chooseCsvFile} = require('./support/imports');
const {shareFile} = require('./support/reports');

test('an Admin imports an asset register after correcting a column', async ({
  page,
  admin,
}) => {
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await pressButton(page, 'Import from a spreadsheet');
  await chooseCsvFile(page, [
    'Kit,Tag,Template,Last Check',
    'Extension ladder,0042,Ladder check,03/04/2025',
  ]);
  await page.getByRole('button', {name: /^Kit\b/}).click();
  await page.getByRole('radio', {name: 'Name', exact: true}).click();
  await pressButton(page, 'Continue');
  await page.getByRole('radio', {name: '4 March'}).click();
  await expect(page.getByRole('radio', {name: '4 March'})).toBeChecked();
  await pressButton(page, 'Import 1 asset');
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', {name: '0042'})).toBeVisible();
  expect(await listRecords(admin, '/assets')).toMatchObject([
    {name: 'Extension ladder', lastCheckAt: '2025-03-04T12:00:00Z'},
  ]);
});

test('a corrected file keeps the chosen columns and statuses', async ({
  page,
  admin,
}) => {
  const buildRegister = lastCheck => [
    'Name,Template,Remark,Last Check',
    `Pallet truck,Ladder check,Red tagged,${lastCheck}`,
    'Stepladder,Ladder check,Spare,',
  ];
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await pressButton(page, 'Import from a spreadsheet');
  await chooseCsvFile(page, buildRegister('soon'));
  await page.getByRole('button', {name: /^Remark/}).click();
  await fillField(page.getByRole('dialog'), 'Search', 'Status');
  await page.getByRole('radio', {name: 'Status'}).click();
  await pressButton(page, 'Continue');
  await chooseAnswer(page, 'Spare', 'Can be used');
  await pressButton(page, 'Preview 2 rows');

  await chooseCsvFile(page, buildRegister(''), {
    buttonName: 'Choose corrected file',
  });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Preview 2 rows');
  await pressButton(page, 'Import 2 assets');
  await pressButton(page, 'Done');

  expect(await listRecords(admin, '/assets')).toMatchObject([
    {name: 'Pallet truck', status: 'out_of_service'},
    {name: 'Stepladder', status: 'available'},
  ]);
});

test('an invalid row is left out and shared, and a repeated row is merged', async ({
  page,
  admin,
}) => {
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await pressButton(page, 'Import from a spreadsheet');
  await chooseCsvFile(page, [
    'Name,Serial,Template,Last Check',
    'Drill,SN1001,Ladder check,',
    'Cordless drill,SN1001,Ladder check,',
    'Saw,,Ladder check,soon',
  ]);
  await pressButton(page, 'Continue');

  await chooseAnswer(page, 'Row 3', 'Same asset');
  await pressButton(page, 'Update preview');
  await page.getByRole('switch', {name: 'Leave out 1 row'}).click();
  await pressButton(page, 'Import 1 asset');
  await getText(page, 'Assets imported').waitFor();
  const file = await shareFile(page, /^Share the row to correct/);

  expect(await readFile(await file.path(), 'utf8')).toContain(
    '"Saw","","Ladder check","soon"',
  );
  expect(await listRecords(admin, '/assets')).toMatchObject([{name: 'Drill'}]);
});

test('a large import shows the server’s progress', async ({page, admin}) => {
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await pressButton(page, 'Import from a spreadsheet');
  await chooseCsvFile(page, [
    'Name,Template',
    ...Array(10000).fill('Stepladder,Ladder check'),
  ]);
  await pressButton(page, 'Continue');

  await pressButton(page, 'Import 10,000 assets');

  await expect(
    page.getByRole('progressbar', {name: 'Saving 10,000 rows'}),
  ).toHaveAttribute('aria-valuenow', /^[1-9]/);
});
