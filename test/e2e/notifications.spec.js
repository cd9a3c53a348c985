const {
  getButton,
  getText,
  pressButton,
  setControls,
  signInUser,
} = require('./support/app');
const {createAssignment} = require('./support/assignments');
const {expect, test} = require('./support/fixtures');
const {
  listDisplayedTitles,
  listSystemNotifications,
  pressNotification,
  signInForPush,
} = require('./support/notifications');
const {createQualification} = require('./support/qualifications');

const OVERDUE_TITLE = 'Check overdue: Circular saw';
const DUE_IN_MS = 10000;
// Celery beat scans every 15 s.
const REMINDER_TIMEOUT_MS = 90000;

const getExpirySwitch = page =>
  page.getByRole('switch', {name: 'Certificates and cards'});

/** Resolves to a new assignment of `staff` once the device has scheduled its two reminders. */
const signInWithReminders = async ({page, admin, staff, asset}) => {
  const assignment = await createAssignment(admin, asset, {
    assigneeUserId: staff.id,
  });
  await signInUser(page, staff);
  await expect.poll(() => listSystemNotifications(page)).toHaveLength(2);
  return assignment;
};

test('acceptance 5: an undone assignment becomes overdue and its assignee gets one push', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  const pushedNotifications = await signInForPush(page, staff);

  const {id} = await createAssignment(
    admin,
    asset,
    {assigneeUserId: staff.id},
    DUE_IN_MS,
  );

  await expect
    .poll(() => pushedNotifications, {timeout: REMINDER_TIMEOUT_MS})
    .toMatchObject([
      {kind: 'assignment', refId: id},
      {kind: 'overdue', refId: id},
    ]);
  expect(await staff.sendRequest(`GET /assignments/${id}`)).toMatchObject({
    status: 'overdue',
  });
  await expect(getButton(page, 'Notifications, 2 unread')).toBeVisible();
  await expect(
    page.getByRole('button', {name: /Circular saw.*Overdue/}),
  ).toBeVisible();
  expect(await listDisplayedTitles(page)).toEqual([
    'New check: Circular saw',
    OVERDUE_TITLE,
  ]);
});

test('an overdue reminder appears in airplane mode', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  const {dueAt} = await signInWithReminders({page, admin, staff, asset});
  await setControls(page, {isAirplaneMode: true});

  await page.clock.setFixedTime(Date.parse(dueAt) + 1000);

  await expect.poll(() => listDisplayedTitles(page)).toContain(OVERDUE_TITLE);
});

test('a notification that launches the app opens its record', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  await signInForPush(page, staff);
  await createAssignment(admin, asset, {assigneeUserId: staff.id});

  await pressNotification(page, 'New check: Circular saw', {isColdStart: true});

  await expect(
    page.getByRole('heading', {name: 'Assigned check'}),
  ).toBeVisible();
});

test('opening a listed notification clears the unread badge', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  await createAssignment(admin, asset, {assigneeUserId: staff.id});
  await signInUser(page, staff);
  await pressButton(page, 'Notifications, 1 unread');

  await page.getByRole('button', {name: /^New check: Circular saw/}).click();

  await getButton(page, 'Start check').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a notification that is opened offline is read on the server after reconnection', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  await createAssignment(admin, asset, {assigneeUserId: staff.id});
  await signInUser(page, staff);
  await pressButton(page, 'Notifications, 1 unread');
  await setControls(page, {isAirplaneMode: true});
  await page.getByRole('button', {name: /^New check: Circular saw/}).click();
  await getButton(page, 'Start check').waitFor();

  await setControls(page, {isAirplaneMode: false});

  await expect
    .poll(() => staff.sendRequest('GET /notifications?isUnread=true'))
    .toMatchObject({results: []});
});

test('the notification of a reassigned check says that it has passed on', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  const {id} = await createAssignment(admin, asset, {assigneeUserId: staff.id});
  await admin.sendRequest(`PATCH /assignments/${id}`, {
    assigneeUserId: admin.id,
  });
  await signInUser(page, staff);
  await pressButton(page, 'Notifications');

  await page.getByRole('button', {name: /^New check: Circular saw/}).click();

  await expect(getText(page, 'Nothing for you to do')).toBeVisible();
});

test('turning a kind off in Settings cancels its scheduled reminder', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  await signInWithReminders({page, admin, staff, asset});
  await pressButton(page, 'Settings');

  await page.getByRole('switch', {name: 'Checks due soon'}).click();

  await expect
    .poll(() => listSystemNotifications(page))
    .toMatchObject([{title: OVERDUE_TITLE}]);
});

test('signing out removes the user’s reminders from the device', async ({
  page,
  admin,
  staff,
  asset,
}) => {
  await signInWithReminders({page, admin, staff, asset});
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');

  await pressButton(page.getByRole('dialog'), 'Sign out');

  await getText(page, 'Email address').waitFor();
  await expect.poll(() => listSystemNotifications(page)).toEqual([]);
});

test('Settings omits expiry reminders without certificates or qualifications', async ({
  page,
  admin,
}) => {
  await signInUser(page, admin);

  await pressButton(page, 'Settings');

  await page.getByRole('switch', {name: 'Weekly email'}).waitFor();
  await expect(getExpirySwitch(page)).toBeHidden();
});

test('Settings offers expiry reminders to the holder of a qualification', async ({
  page,
  admin,
  staff,
}) => {
  await createQualification(admin, staff);
  await signInUser(page, staff);

  await pressButton(page, 'Settings');

  await expect(getExpirySwitch(page)).toBeVisible();
});
