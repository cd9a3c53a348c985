const {
  fillField,
  getText,
  openTab,
  pressButton,
  pressRow,
  signInUser,
} = require('../e2e/support/app');
const {createAssignment} = require('../e2e/support/assignments');
const {
  appendItem,
  createTemplate,
  dragRow,
  openEditor,
  openTemplate,
} = require('../e2e/support/templates');
const {captureScreen, signInDemoUser, test} = require('./support');

const openTemplates = async page => {
  await signInDemoUser(page, 'admin');
  await openTab(page, 'More');
  await pressButton(page, 'Templates');
};

test('template list, detail and editor', async ({page}) => {
  await openTemplates(page);
  await captureScreen(page, 'templates-list');
  await getText(page, 'Power tool check').click();
  await openTab(page, 'Preview');
  await captureScreen(page, 'templates-preview');
  await openTab(page, 'History');
  await captureScreen(page, 'templates-history');
  await pressButton(page, 'Edit template');
  await pressButton(page, 'Move item 1 down');
  await captureScreen(page, 'templates-editor');
  await dragRow(page, 0, 40);
  await captureScreen(page, 'templates-dragging', {hasPhotos: false});
  await page.mouse.up();
  await pressButton(page, 'Close');
  await captureScreen(page, 'templates-leave');
});

test('starter template', async ({page}) => {
  await openTemplates(page);
  await getText(page, 'Tower scaffold check').click();
  await captureScreen(page, 'templates-needs-review');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'templates-menu');
});

test('new template', async ({page}) => {
  await openTemplates(page);
  await openTab(page, 'Archived');
  await captureScreen(page, 'templates-archived-empty');
  await pressButton(page, 'New template');
  await captureScreen(page, 'templates-new');
  await pressButton(page, 'Save');
  await captureScreen(page, 'templates-new-errors', {hasPhotos: false});
  await pressButton(page, 'Add item');
  await fillField(page, 'What should be checked?', 'Tyre pressure');
  await page.getByRole('radio', {name: 'Number'}).click();
  await fillField(page, 'Minimum', '6');
  await fillField(page, 'Maximum', '4');
  await pressButton(page, 'Done');
  await captureScreen(page, 'templates-item');
  await fillField(page, 'Maximum', '8');
  await pressButton(page, 'Done');
  await pressButton(page, 'Close');
  await pressRow(page, 'Finish it later');
  await openTab(page, 'Active');
  await captureScreen(page, 'templates-unsaved', {hasPhotos: false});
  await page.getByRole('searchbox').fill('crane');
  await captureScreen(page, 'templates-no-results', {hasPhotos: false});
});

test('template conflict', async ({page, admin}) => {
  const template = await createTemplate(admin);
  await signInUser(page, admin);
  await openEditor(page, template);
  await pressButton(page, 'Move item 1 down');
  await appendItem(admin, template, 'Stops when the trigger is released');
  await pressButton(page, 'Save');
  await getText(page, 'There is a newer version').waitFor();
  await captureScreen(page, 'templates-conflict');
});

test('archiving a template', async ({page, admin, asset}) => {
  const template = await createTemplate(admin);
  await createAssignment(
    admin,
    {...asset, templateId: template.id},
    {assigneeUserId: admin.id},
  );
  await signInUser(page, admin);
  await openTemplate(page, template);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Archive');
  await captureScreen(page, 'templates-archive');
  await pressButton(page, 'Archive template');
  await captureScreen(page, 'templates-archived');
});
