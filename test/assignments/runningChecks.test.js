import {getInspectionSetup} from '@screens/MainStack/Inspections/inspectionSetup';
import {addScheduleOverlays} from '@screens/MainStack/Inspections/scheduleOverlays';
import {insertEntries} from '@sync/outboxStore';
import {listAssignments} from '@sync/queries/assignments';
import {getRecord} from '@sync/queries/records';
import {ASSET, createDatabase, storeRecords, USER} from './support';

const SUBMITTED_AT = '2030-06-13T09:00:00.000Z';

const queueInspection = async (database, overrides) => {
  const body = {
    assetId: ASSET.id,
    templateId: ASSET.templateId,
    submittedAt: SUBMITTED_AT,
    result: 'pass',
    aiCondition: {score: 4},
    ...overrides,
  };
  const entry = {
    id: 'inspection',
    kind: 'inspection',
    assetId: ASSET.id,
    url: '/inspections',
    body,
    overlays: [],
  };
  await insertEntries(database, [
    await addScheduleOverlays(database, entry, {
      asset: ASSET,
      templateName: 'Tools',
    }),
  ]);
};

test.each([
  ['a started assignment keeps its version', {startedAt: SUBMITTED_AT}, 1],
  ['a pending assignment takes the newest version', {}, 2],
])('from the asset screen, %s', async (_name, assignment, expectedVersion) => {
  const database = await createDatabase([assignment]);
  await storeRecords(database, 'template', [{id: 'tools', version: 2}]);
  await storeRecords(database, 'templateVersion', [
    {id: 'tools-1', templateId: 'tools', version: 1},
  ]);

  const {checklist} = await getInspectionSetup(database, {
    assetId: ASSET.id,
    user: USER,
  });

  expect(checklist.version).toBe(expectedVersion);
});

test('an unsent inspection closes only the assignments of its template', async () => {
  const database = await createDatabase([
    {},
    {id: 'spot', templateId: 'spot-check'},
  ]);

  await queueInspection(database);

  expect(await listAssignments(database, {})).toMatchObject([{id: 'spot'}]);
});

test('an unsent pass moves the last check and the next due date', async () => {
  const database = await createDatabase([]);

  await queueInspection(database);

  expect(await getRecord(database, 'asset', ASSET.id)).toMatchObject({
    lastCheckAt: SUBMITTED_AT,
    nextDueAt: '2030-06-20T09:00:00.000Z',
  });
});

test.each([
  ['a failure', {result: 'fail'}],
  ['a pass of another template', {templateId: 'spot-check'}],
])('%s keeps the next due date', async (_name, overrides) => {
  const database = await createDatabase([]);

  await queueInspection(database, overrides);

  expect(await getRecord(database, 'asset', ASSET.id)).toMatchObject({
    nextDueAt: ASSET.nextDueAt,
  });
});
