const moment = require('moment-timezone');
const {listRecords} = require('./support/api');
const {
  getButton,
  getText,
  openLink,
  openTab,
  pressButton,
  setControls,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {chooseCsvFile, openRotaMenuItem} = require('./support/imports');

const getInstant = hourOffset =>
  moment().add(hourOffset, 'hours').toISOString();

const createCurrentShift = async (admin, user) => {
  const [site] = await listRecords(admin, '/sites');
  return admin.sendRequest('POST /shifts', {
    userId: user.id,
    siteId: site.id,
    start: getInstant(-1),
    end: getInstant(2),
  });
};

test('an imported rota shows Staff only their own shift', async ({
  page,
  otherPage,
  admin,
  staff,
  supervisor,
}) => {
  await signInUser(page, admin);
  await openRotaMenuItem(page, 'Import rota');
  await chooseCsvFile(page, [
    'Email;Site;Start;End',
    ...[staff, supervisor].map(
      ({email}) => `${email};Leeds Depot;${getInstant(-1)};${getInstant(2)}`,
    ),
  ]);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import 2 shifts');
  await expect(getText(page, 'Rota imported')).toBeVisible();

  await signInUser(otherPage, staff);
  await otherPage.getByRole('button', {name: /^On shift/}).click();
  await openTab(otherPage, 'Day');

  await expect(getText(otherPage, '· 1 shift')).toBeVisible();
  await expect(getText(otherPage, 'Priya Nair')).toBeHidden();
});

test('Staff are denied another user’s shifts', async ({
  page,
  staff,
  supervisor,
}) => {
  await signInUser(page, staff);

  await openLink(page, `kitproof://user-shifts/${supervisor.id}`);

  await expect(getText(page, 'Access denied')).toBeVisible();
});

test('Staff see their shifts offline', async ({page, admin, staff}) => {
  await createCurrentShift(admin, staff);
  await signInUser(page, staff);
  const shiftCard = page.getByRole('button', {name: /^On shift/});
  await shiftCard.waitFor();

  await setControls(page, {isAirplaneMode: true});
  await shiftCard.click();
  await openTab(page, 'Day');

  await expect(getText(page, '· Leeds Depot')).toBeVisible();
});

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

test('an Admin adds a shift', async ({page, admin, staff}) => {
  await signInUser(page, admin);
  await openLink(page, 'kitproof://shifts');
  await openTab(page, 'Day');

  await pressButton(page, 'Add shift');
  await pressButton(page, 'Person: Choose');
  await page.getByRole('radio', {name: staff.name}).click();
  await pressButton(page, 'Save shift');

  await expect(
    page.getByRole('button', {name: /Sam Reed.*08:00–16:00/}),
  ).toBeVisible();
});

test('an Admin deletes a shift', async ({page, admin, staff}) => {
  await createCurrentShift(admin, staff);
  await signInUser(page, admin);
  await openLink(page, 'kitproof://shifts');
  await openTab(page, 'Day');

  await page.getByRole('button', {name: staff.name}).click();
  await pressButton(page, 'Delete shift');
  await getButton(page.getByRole('dialog'), 'Delete shift').click();

  await expect(getText(page, 'No shifts on this day')).toBeVisible();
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
