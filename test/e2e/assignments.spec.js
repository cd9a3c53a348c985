const {createAsset, createMember, listRecords} = require('./support/api');
const {
  fillField,
  getText,
  openLink,
  openTab,
  pressButton,
  signInUser,
} = require('./support/app');
const {createAssignment} = require('./support/assignments');
const {expect, test} = require('./support/fixtures');
const {
  failItem,
  passAllItems,
  submitInspection,
} = require('./support/inspection');
const {pressNotification, signInForPush} = require('./support/notifications');
const {dropNextResponse} = require('./support/offline');

const chooseAssignee = async (page, name) => {
  await pressButton(page, /^Assign to(?! someone)/);
  await page.getByRole('radio', {name}).click();
};

const openAssignmentForm = async (page, asset) => {
  await openLink(page, `kitproof://assets/${asset.id}`);
  await pressButton(page, 'More actions');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Assign a check'})
    .click();
};

const expectAssignment = (user, {id}, expectedFields) =>
  expect
    .poll(() => user.sendRequest(`GET /assignments/${id}`))
    .toMatchObject(expectedFields);

test('the next check is scheduled after an assignment, a failure, its resolution and a passed re-check', async ({
  page: staffPage,
  otherPage: supervisorPage,
  supervisor,
  staff,
  asset,
  photo,
}) => {
  await signInForPush(staffPage, staff);
  await signInForPush(supervisorPage, supervisor);

  await test.step('the Supervisor assigns the check', async () => {
    await pressButton(supervisorPage, '1 unassigned check');
    await pressButton(
      supervisorPage,
      /Circular saw.*Power tool check.*Unassigned/,
    );
    await pressButton(supervisorPage, 'Assign to someone');
    await chooseAssignee(supervisorPage, 'Sam Reed');
    await pressButton(supervisorPage, 'Save');
  });

  await test.step('the assignee is notified and fails it', async () => {
    await pressNotification(staffPage, 'New check: Circular saw');
    await pressButton(staffPage, 'Start check');
    await passAllItems(staffPage);
    await failItem(staffPage, 2, {note: 'Guard sticks open', photo});
    await submitInspection(staffPage, 'Poor');
    await pressButton(staffPage, 'Done');
  });

  await test.step('the Supervisor is notified and resolves the issue', async () => {
    await pressNotification(supervisorPage, 'Out of service: Circular saw');
    await pressButton(supervisorPage, 'Resolve');
    await fillField(supervisorPage, 'What was done?', 'Guard replaced');
    await pressButton(supervisorPage, 'Resolve issue');
  });

  await test.step('the assignee passes the re-check', async () => {
    await pressButton(staffPage, /Circular saw.*Power tool check.*Due/);
    await pressButton(staffPage, 'Start check');
    await passAllItems(staffPage);
    await submitInspection(staffPage);
    await expect(getText(staffPage, 'Everything is in date.')).toBeVisible();
  });

  await expect
    .poll(() => listRecords(staff, '/inspections?result=pass'))
    .toHaveLength(1);
  const nextAssignments = await listRecords(staff, '/assignments?isOpen=true');
  const [schedule] = (await staff.sendRequest(`GET /assets/${asset.id}`))
    .schedules;
  expect(schedule.dueReason).toBe('interval');
  expect(nextAssignments).toMatchObject([
    {isRecurring: true, assigneeUserId: staff.id, dueAt: schedule.nextDueAt},
  ]);
});

test('a Supervisor assigns several assets to a team', async ({
  page,
  admin,
  asset,
  photo,
}) => {
  const grinder = await createAsset(admin, photo, {name: 'Angle grinder'});
  const team = await admin.sendRequest('POST /teams', {name: 'Yard crew'});
  await signInUser(page, admin);
  await openTab(page, 'Checks');
  await page.getByRole('tab', {name: 'Upcoming'}).waitFor();
  await pressButton(page, 'Assign a check');
  await pressButton(page, 'Choose equipment');
  await page.getByRole('checkbox', {name: asset.name}).click();
  await page.getByRole('checkbox', {name: grinder.name}).click();
  await pressButton(page, 'Done');
  await chooseAssignee(page, 'Yard crew');

  await pressButton(page, 'Assign');

  await expect(getText(page, '2 checks assigned')).toBeVisible();
  expect(
    await listRecords(admin, `/assignments?teamId=${team.id}`),
  ).toHaveLength(2);
});

test('a retry after a lost response creates one assignment', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  await signInUser(page, admin);
  await openAssignmentForm(page, asset);
  await chooseAssignee(page, staff.name);
  await dropNextResponse(page, '**/assignments/bulk');
  await pressButton(page, 'Assign');
  await page.getByRole('alert').waitFor();

  await pressButton(page, 'Assign');

  await getText(page, 'Check assigned').waitFor();
  expect(await listRecords(staff, '/assignments')).toHaveLength(1);
});

test('a Supervisor assigns an unassigned check from Home', async ({
  page,
  supervisor,
  staff,
  asset,
}) => {
  await signInUser(page, supervisor);
  await pressButton(page, '1 unassigned check');
  await pressButton(page, /Circular saw.*Power tool check.*Unassigned/);
  await pressButton(page, 'Assign to someone');
  await chooseAssignee(page, 'Sam Reed');

  await pressButton(page, 'Save');

  await expect
    .poll(() => listRecords(staff, '/assignments'))
    .toMatchObject([{assetId: asset.id}]);
});

test('a Supervisor reschedules a check', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  const assignment = await createAssignment(admin, asset, {
    assigneeUserId: staff.id,
  });
  await signInUser(page, admin);
  await openLink(page, `kitproof://assignments/${assignment.id}`);
  await pressButton(page, 'Reschedule');
  await pressButton(page, /^Due/);
  await page
    .getByLabel('Date picker')
    .getByLabel('Due')
    .fill('2036-07-01T09:30');
  await pressButton(page, 'Confirm');

  await pressButton(page, 'Save');

  await expectAssignment(admin, assignment, {dueAt: '2036-07-01T08:30:00Z'});
});

test('a Supervisor cancels a check', async ({page, admin, staff, asset}) => {
  const assignment = await createAssignment(admin, asset, {
    assigneeUserId: staff.id,
  });
  await signInUser(page, admin);
  await openLink(page, `kitproof://assignments/${assignment.id}`);
  await pressButton(page, 'Cancel check');

  await pressButton(page.getByRole('dialog'), 'Cancel check');

  await expect(getText(page, /^Cancelled$/)).toBeVisible();
});

test('a team’s check shows who has started it', async ({
  page,
  admin,
  asset,
}) => {
  const team = await admin.sendRequest('POST /teams', {name: 'Yard crew'});
  const teamMember = await createMember(admin, {
    name: 'Megan Hart',
    teamIds: [team.id],
  });
  const assignment = await createAssignment(admin, asset, {teamId: team.id});
  await signInUser(
    page,
    await createMember(admin, {name: 'Sam Reed', teamIds: [team.id]}),
  );
  await openTab(page, 'Checks');

  await teamMember.sendRequest(`POST /assignments/${assignment.id}/start`, {});

  await expect(getText(page, /^Started by Megan Hart$/)).toBeVisible();
});

test('a search does not hide the overdue count on the Done tab', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  await createAssignment(admin, asset, {assigneeUserId: staff.id}, 1000);
  await signInUser(page, staff);
  await openTab(page, 'Checks');
  await fillField(page, 'Search by asset', 'crane');
  await getText(page, 'No matches').waitFor();

  await openTab(page, 'Done');

  await expect(page.getByRole('tab', {name: /^Overdue.*1/})).toBeVisible();
});

test('deactivating a person offers to reassign their checks', async ({
  page,
  admin,
  staff,
  supervisor,
  asset,
}) => {
  const assignment = await createAssignment(admin, asset, {
    assigneeUserId: staff.id,
  });
  await signInUser(page, admin);
  await openTab(page, 'More');
  await pressButton(page, 'People');
  await pressButton(page, /Sam Reed.*Staff/);
  await pressButton(page, /^Deactivate/);
  await pressButton(page, 'Reassign: 1 open check');
  await chooseAssignee(page, 'Priya Nair');

  await pressButton(page, 'Reassign checks');

  await expectAssignment(admin, assignment, {assigneeUserId: supervisor.id});
});

test('the check of a team whose last member is deactivated is listed as unassigned', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  const team = await admin.sendRequest('POST /teams', {
    name: 'Yard crew',
    memberIds: [staff.id],
  });
  await admin.sendRequest(`PATCH /assets/${asset.id}`, {
    responsibleTeamId: team.id,
  });
  await signInUser(page, admin);

  await admin.sendRequest(`PATCH /users/${staff.id}`, {active: false});

  await pressButton(page, '1 unassigned check');
  await expect(getText(page, 'Yard crew (no members)')).toBeVisible();
});
