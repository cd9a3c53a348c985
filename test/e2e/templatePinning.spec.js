const {
  getText,
  openLink,
  pressButton,
  setControls,
  signInUser,
} = require('./support/app');
const {createAssignment} = require('./support/assignments');
const {expect, test} = require('./support/fixtures');
const {
  expectStoredInspection,
  getAnswer,
  getItem,
  leaveDraft,
  passAllItems,
  submitInspection,
} = require('./support/inspection');
const {appendItem} = require('./support/templates');

const NEW_ITEM_LABEL = 'Riving knife fitted';

let assignment;

const expectAssignment = (user, expectedFields) =>
  expect
    .poll(() => user.sendRequest(`GET /assignments/${assignment.id}`))
    .toMatchObject(expectedFields);

/** Adds an eighth item and renames the template, and waits until Assignment detail has pulled both. */
const editTemplate = async (page, admin) => {
  const path = `/templates/${assignment.templateId}`;
  await appendItem(
    admin,
    await admin.sendRequest(`GET ${path}`),
    NEW_ITEM_LABEL,
  );
  await admin.sendRequest(`PATCH ${path}`, {name: 'Revised check'});
  await page.getByText(/^Revised check/).waitFor({state: 'attached'});
};

test.beforeEach(async ({page, admin, staff, asset}) => {
  assignment = await createAssignment(admin, asset, {assigneeUserId: staff.id});
  await signInUser(page, staff);
  await openLink(page, `kitproof://assignments/${assignment.id}`);
  await getText(page, 'No, one-off').waitFor();
});

test('acceptance 9: an assignment in progress keeps its items when the template is edited', async ({
  page,
  admin,
}) => {
  await pressButton(page, 'Start check');
  await getAnswer(page, 1, 'Pass').click();
  await expectAssignment(admin, {status: 'in_progress'});
  await leaveDraft(page);

  await editTemplate(page, admin);

  await pressButton(page, 'Resume check');
  await expect(getText(page, '1 of 7 answered')).toBeVisible();
  await passAllItems(page);
  await submitInspection(page);
  await expectStoredInspection(admin, {
    assignmentId: assignment.id,
    templateVersion: 1,
    flags: [],
  });
});

test('an assignment that was closed unanswered opens the newest version', async ({
  page,
  admin,
}) => {
  await pressButton(page, 'Start check');
  await expectAssignment(admin, {status: 'in_progress'});
  await pressButton(page, 'Close');
  await editTemplate(page, admin);

  await pressButton(page, 'Start check');

  await expect(getItem(page, 8)).toContainText(NEW_ITEM_LABEL);
});

test('an assignment that a colleague started opens the newest version', async ({
  page,
  admin,
}) => {
  await admin.sendRequest(`POST /assignments/${assignment.id}/start`, {});
  await editTemplate(page, admin);

  await pressButton(page, 'Start check');

  await expect(getItem(page, 8)).toContainText(NEW_ITEM_LABEL);
});

test('a draft that is discarded offline releases its assignment after reconnecting', async ({
  page,
  admin,
}) => {
  await pressButton(page, 'Start check');
  await getAnswer(page, 1, 'Pass').click();
  await expectAssignment(admin, {status: 'in_progress'});
  await setControls(page, {isAirplaneMode: true});

  await leaveDraft(page, 'Discard');
  await getText(page, 'No, one-off').waitFor();
  await setControls(page, {isAirplaneMode: false});

  await expectAssignment(admin, {status: 'pending', startedBy: null});
});
