const {listRecords} = require('./support/api');
const {
  fillField,
  getText,
  openLink,
  pressButton,
  pressRow,
  setControls,
  signInUser,
} = require('./support/app');
const {expect, test} = require('./support/fixtures');
const {startInspection, submitInspection} = require('./support/inspection');
const {answerWithReading, createForklift} = require('./support/schedules');

test('an offline pass renews the shift schedule, and its reading makes the service due', async ({
  page,
  admin,
  staff,
  photo,
}) => {
  const {asset} = await createForklift(admin, photo);
  await signInUser(page, staff);
  await startInspection(page, asset);
  await getText(page, 'Last reading: 1,312 hours').waitFor();
  await setControls(page, {isAirplaneMode: true});

  await answerWithReading(page, '1321');
  await submitInspection(page);
  await pressButton(page, 'View asset');

  await expect(getText(page, /^Each shift · lasts until/)).toBeVisible();
  await expect(getText(page, 'Service: was due at 1,320 hours.')).toBeVisible();
});

test('a lower reading is confirmed with a note, and counts once it is accepted', async ({
  page,
  admin,
  photo,
}) => {
  const {asset} = await createForklift(admin, photo);
  await signInUser(page, admin);
  await startInspection(page, asset);
  await answerWithReading(page, '3');
  await page.getByRole('radio', {name: 'Good'}).click();
  await pressButton(page, 'Submit check');
  await fillField(page, 'Why is the reading different?', 'New meter fitted');
  await pressButton(page, 'Keep 3 hours');
  await expect.poll(() => listRecords(admin, '/inspections')).toHaveLength(3);
  const [inspection] = await listRecords(admin, '/inspections');

  await openLink(page, `kitproof://inspections/${inspection.id}`);
  await pressButton(page, 'Accept: Meter reading');
  await page.getByRole('radio', {name: 'The meter was replaced'}).click();
  await pressButton(page, 'Accept reading');
  await getText(page, 'The meter now reads 3 hours').waitFor();

  await openLink(page, `kitproof://assets/${asset.id}`);
  await expect(getText(page, 'At 11 hours · 8 to go')).toBeVisible();
});

test('a Supervisor adds one schedule and removes another', async ({
  page,
  admin,
  supervisor,
  photo,
}) => {
  const {asset} = await createForklift(admin, photo);
  await signInUser(page, supervisor);
  await openLink(page, `kitproof://assets/${asset.id}`);
  await pressButton(page, 'Edit: What it needs');

  await pressButton(page, 'Add a check');
  await pressRow(page, 'Checklist');
  await page.getByRole('radio', {name: 'Lift truck check'}).click();
  await page.getByRole('radio', {name: 'Months'}).click();
  await pressButton(page, 'Save check');
  await getText(page, 'Every 6 months').waitFor();
  await pressRow(page, 'Service');
  await pressButton(page, 'Remove this check');
  await pressButton(page, 'Remove check');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  const {schedules} = await admin.sendRequest(`GET /assets/${asset.id}`);
  expect(schedules.map(({intervalUnit}) => intervalUnit)).toEqual([
    'day',
    'shift',
    'month',
  ]);
});
