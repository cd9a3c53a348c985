const {listRecords} = require('./support/api');
const {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  signInUser,
  waitForHome,
} = require('./support/app');
const {createAssignment} = require('./support/assignments');
const {expect, test} = require('./support/fixtures');
const {
  appendItem,
  createTemplate,
  dragRow,
  openEditor,
  openTemplate,
} = require('./support/templates');

const findTemplate = async (admin, name) =>
  (await listRecords(admin, '/templates')).find(
    template => template.name === name,
  );

const getLabels = async (admin, name = 'Saw check') =>
  (await findTemplate(admin, name)).items.map(item => item.label);

const saveTemplate = async (page, buttonName = 'Save') => {
  await pressButton(page, buttonName);
  await getText(page, /saved as version/).waitFor();
};

test.beforeEach(({page, admin}) => signInUser(page, admin));

test('an Admin creates a template with a critical item and a number range', async ({
  page,
  admin,
}) => {
  await openTab(page, 'More');
  await pressButton(page, 'Templates');
  await pressButton(page, 'New template');
  await page
    .getByRole('textbox', {name: 'Template name'})
    .fill('Compressor check');
  await pressButton(page, 'Add item');
  await fillField(page, 'What should be checked?', 'Hose is sound');
  await page.getByRole('switch', {name: 'Critical'}).click();
  await pressButton(page, 'Add another item');
  await fillField(page, 'What should be checked?', 'Pressure');
  await page.getByRole('radio', {name: 'Number'}).click();
  await fillField(page, 'Minimum', '2,5');
  await fillField(page, 'Maximum', '4');
  await fillField(page, 'Unit', 'bar');
  await pressButton(page, 'Done');

  await saveTemplate(page);

  expect((await findTemplate(admin, 'Compressor check')).items).toMatchObject([
    {label: 'Hose is sound', type: 'pass_fail', critical: true},
    {label: 'Pressure', type: 'number', min: 2.5, max: 4, unit: 'bar'},
  ]);
});

test('a move button reorders an item', async ({page, admin}) => {
  await openEditor(page, await createTemplate(admin));

  await pressButton(page, 'Move item 3 up');

  await saveTemplate(page);
  expect(await getLabels(admin)).toEqual(['Guard', 'Blade', 'Cable']);
});

test('dragging reorders an item', async ({page, admin}) => {
  await openEditor(page, await createTemplate(admin));

  await dragRow(page, 0, 110);
  await page.mouse.up();

  await saveTemplate(page);
  expect(await getLabels(admin)).toEqual(['Cable', 'Guard', 'Blade']);
});

test('dragging to the bottom edge scrolls to the end of the list', async ({
  page,
  admin,
}) => {
  const labels = Array.from(
    {length: 30},
    (_value, index) => `Bolt ${index + 1}`,
  );
  await openEditor(page, await createTemplate(admin, labels));

  await dragRow(page, 0, 450);
  await getText(page, /^30\. Bolt 1$/).waitFor();
  await page.mouse.up();

  await saveTemplate(page);
  expect((await getLabels(admin)).slice(-2)).toEqual(['Bolt 30', 'Bolt 1']);
});

test('the history shows a removed item', async ({page, admin}) => {
  await openEditor(page, await createTemplate(admin));
  await pressButton(page, 'Edit item 2: Cable');
  await pressButton(page, 'Remove item');
  await saveTemplate(page);

  await openTab(page, 'History');

  await expect(getText(page, /^CableRemoved/)).toBeVisible();
});

test('saving on top of a newer version keeps both sets of changes', async ({
  page,
  admin,
}) => {
  const template = await createTemplate(admin);
  await openEditor(page, template);
  await pressButton(page, 'Move item 1 down');
  await appendItem(admin, template, 'Trigger');
  await pressButton(page, 'Save');
  await getText(page, /^TriggerAdded/).waitFor();

  await saveTemplate(page, 'Save on top');

  expect(await getLabels(admin)).toEqual([
    'Cable',
    'Guard',
    'Blade',
    'Trigger',
  ]);
});

test('unsaved changes survive a restart', async ({page, admin}) => {
  const template = await createTemplate(admin);
  await openEditor(page, template);
  await pressButton(page, 'Move item 1 down');
  // The detail screen below the editor shows this once the draft is stored.
  await page.getByText('Continue editing').waitFor({state: 'attached'});

  await page.reload();

  await waitForHome(page);
  await openTemplate(page, template);
  await pressButton(page, 'Continue editing');
  await expect(getButton(page, 'Edit item 1: Cable')).toBeVisible();
});

test('a duplicate has the items of its source', async ({page, admin}) => {
  await openTemplate(page, await createTemplate(admin));
  await pressButton(page, 'More actions');

  await pressButton(page, 'Duplicate');

  await saveTemplate(page);
  expect(await getLabels(admin, 'Copy of Saw check')).toEqual([
    'Guard',
    'Cable',
    'Blade',
  ]);
});

test('archiving a template mentions its open check', async ({
  page,
  admin,
  asset,
}) => {
  const template = await createTemplate(admin);
  await createAssignment(
    admin,
    {...asset, templateId: template.id},
    {assigneeUserId: admin.id},
  );
  await openTemplate(page, template);
  await pressButton(page, 'More actions');

  await pressButton(page, 'Archive');

  await expect(page.getByText('1 open check uses it')).toBeVisible();
});

test('an archived template can be restored', async ({page, admin}) => {
  await openTemplate(page, await createTemplate(admin));
  await pressButton(page, 'More actions');
  await pressButton(page, 'Archive');
  await pressButton(page, 'Archive template');

  await pressButton(page, 'Restore template');

  await expect(getButton(page, 'Edit template')).toBeVisible();
});

test('a reviewed starter template no longer needs review', async ({
  page,
  admin,
}) => {
  await openTemplate(page, await findTemplate(admin, 'Ladder check'));
  await pressButton(page, 'Mark as reviewed');

  await pressButton(page, 'Confirm review');

  await expect(getText(page, 'Needs review')).toBeHidden();
});
