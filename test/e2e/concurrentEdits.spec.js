const {openTile} = require('./support/accounts');
const {listRecords} = require('./support/api');
const {
  fillField,
  getText,
  openLink,
  pressButton,
  pressRow,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');

// Without the socket's events, the device does not learn of the colleague's edit before the save.
test.beforeEach(({page}) => page.routeWebSocket('**/ws', () => {}));

test("an open person form keeps a colleague's change of role", async ({
  page,
  admin,
  supervisor,
}) => {
  await signInUser(page, admin);
  await openTile(page, 'People');
  await pressRow(page, supervisor.name);
  await pressButton(page, 'Edit person');
  await fillField(page, 'Full name', 'Priya Shah');
  await admin.sendRequest(`PATCH /users/${supervisor.id}`, {role: 'staff'});

  await pressButton(page, 'Save');

  await expect
    .poll(() => admin.sendRequest(`GET /users/${supervisor.id}`))
    .toMatchObject({name: 'Priya Shah', role: 'staff'});
});

test("an open asset form keeps a colleague's shorter interval", async ({
  page,
  admin,
  asset,
}) => {
  await signInUser(page, admin);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await pressButton(page, 'Edit asset');
  await fillField(page, 'Name', 'Mitre saw');
  await admin.sendRequest(`PATCH /assets/${asset.id}`, {intervalDays: 1});

  await pressButton(page, 'Save asset');

  await expect
    .poll(() => admin.sendRequest(`GET /assets/${asset.id}`))
    .toMatchObject({name: 'Mitre saw', intervalDays: 1});
});

test("a member added in an open team form joins a colleague's choice of members", async ({
  page,
  admin,
  supervisor,
  staff,
}) => {
  const team = await admin.sendRequest('POST /teams', {
    name: 'Night crew',
    memberIds: [staff.id],
  });
  await signInUser(page, admin);
  await openTile(page, 'Teams');
  await pressRow(page, team.name);
  await pressButton(page, 'Choose: Members');
  await page.getByRole('checkbox', {name: admin.name}).click();
  await pressButton(page, 'Done');
  await admin.sendRequest(`PATCH /teams/${team.id}`, {
    memberIds: [supervisor.id],
  });

  await pressButton(page, 'Save team');

  await getText(page, 'Night crew saved').waitFor();
  const members = await listRecords(admin, `/users?teamId=${team.id}`);
  expect(members.map(({name}) => name)).toEqual(['Alex Morgan', 'Priya Nair']);
});
