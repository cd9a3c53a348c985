const moment = require('moment-timezone');
const {listRecords} = require('./support/api');
const {
  fillField,
  getButton,
  getText,
  openLink,
  openTab,
  pressButton,
  setControls,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {chooseCsvFile, openShiftMenuItem} = require('./support/imports');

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
  await openShiftMenuItem(page, 'Import rota');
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

test('the week view names each user with a shift', async ({
  page,
  admin,
  staff,
}) => {
  const [site] = await listRecords(admin, '/sites');
  const midday = moment.tz(site.timeZone).hour(12);
  await admin.sendRequest('POST /shifts', {
    userId: staff.id,
    siteId: site.id,
    start: midday,
    end: midday.clone().hour(16),
  });
  await signInUser(page, admin);

  await openLink(page, 'kitproof://shifts');

  await expect(
    page.getByRole('button', {name: /^Sam Reed, \w+ 12:/}),
  ).toBeVisible();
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

test('deleting an edited shift does not ask about the edits', async ({
  page,
  admin,
  staff,
}) => {
  await createCurrentShift(admin, staff);
  await signInUser(page, admin);
  await openLink(page, 'kitproof://shifts');
  await openTab(page, 'Day');
  await page.getByRole('button', {name: staff.name}).click();
  await pressButton(page, `Person: ${staff.name}`);
  await page.getByRole('radio', {name: admin.name}).click();

  await pressButton(page, 'Delete shift');
  await pressButton(page.getByRole('dialog'), 'Delete shift');

  await expect(getText(page, 'No shifts on this day')).toBeVisible();
});

test('a press on the week grid opens that day', async ({
  page,
  admin,
  staff,
}) => {
  await createCurrentShift(admin, staff);
  await signInUser(page, admin);
  await openLink(page, 'kitproof://shifts');
  await page.getByRole('radio', {name: 'Head count'}).click();

  // `force`, because the block passes the press to the calendar cell under it.
  await page.getByRole('img', {name: '1 person'}).first().click({force: true});

  await expect(page.getByRole('button', {name: staff.name})).toBeVisible();
});

test('a grid imports once its clock and shift code are explained', async ({
  page,
  admin,
  staff,
}) => {
  await signInUser(page, admin);
  await openShiftMenuItem(page, 'Import rota');
  await chooseCsvFile(page, [
    'Email,Site,18/01/2027,19/01/2027,20/01/2027',
    `${staff.email},Main yard,9-5,OFF,Early`,
  ]);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Preview 1 row');
  await fillField(page, '“Early”', '06:00-14:00');
  await page.getByRole('radio', {name: /^12-hour clock/}).click();
  await pressButton(page, 'Import 2 shifts');

  await expect(getText(page, 'Rota imported')).toBeVisible();
  expect(await listRecords(admin, '/shifts')).toMatchObject([
    {start: '2027-01-18T09:00:00Z', end: '2027-01-18T17:00:00Z'},
    {start: '2027-01-20T06:00:00Z', end: '2027-01-20T14:00:00Z'},
  ]);
});
