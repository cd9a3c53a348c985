const {listRecords} = require('./support/api');
const {getText, openTab, pressButton, signInUser} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {chooseCsvFile} = require('./support/imports');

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
  await page.getByRole('button', {name: /^Name/}).click();
  await page.getByRole('radio', {name: /^Kit/}).click();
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

test('the preview marks a broken asset as Do not use', async ({
  page,
  admin,
}) => {
  await signInUser(page, admin);
  await openTab(page, 'Assets');
  await pressButton(page, 'Import from a spreadsheet');
  await chooseCsvFile(page, [
    'Name,Template,Status',
    'Stepladder,Ladder check,Broken',
  ]);

  await pressButton(page, 'Continue');

  await expect(getText(page, /^Do not use$/)).toBeVisible();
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
