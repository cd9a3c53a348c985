const {randomUUID} = require('node:crypto');
const {openLink, pressButton} = require('./app');

/** Creates "Saw check" with one pass/fail item for each of `labels`. */
const createTemplate = (admin, labels = ['Guard', 'Cable', 'Blade']) =>
  admin.sendRequest('POST /templates', {
    name: 'Saw check',
    items: labels.map(label => ({id: randomUUID(), label, type: 'pass_fail'})),
  });

const appendItem = (admin, template, label) =>
  admin.sendRequest(`PATCH /templates/${template.id}`, {
    items: [
      ...template.items,
      {id: randomUUID(), label, type: 'pass_fail', critical: true},
    ],
  });

const openTemplate = (page, template) =>
  openLink(page, `kitproof://templates/${template.id}`);

const openEditor = async (page, template) => {
  await openTemplate(page, template);
  await pressButton(page, 'Edit template');
};

/** Presses the drag handle of the row at `index` and moves it by `distance` without releasing it. */
const dragRow = async (page, index, distance) => {
  const handle = page.getByTestId('drag-handle').nth(index);
  await handle.hover();
  const {x, y, width, height} = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, {steps: 5});
};

module.exports = {
  appendItem,
  createTemplate,
  dragRow,
  openEditor,
  openTemplate,
};
