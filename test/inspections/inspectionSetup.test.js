import {buildReleaseEntry} from '@domain/assignmentEntries';
import {getInspectionSetup} from '@screens/MainStack/Inspections/inspectionSetup';
import {insertEntries} from '@sync/outboxStore';
import {
  ASSET,
  buildAssignment,
  createDatabase,
  storeRecords,
  USER,
} from '../assignments/support';
import {NOW} from './support';

const STARTED_BY_USER = {startedAt: NOW, startedBy: USER.id};
const STARTED_BY_COLLEAGUE = {startedAt: NOW, startedBy: 'megan'};

/** The template is at version 2, and `assignment` was created at version 1. */
const createDatabaseWithEditedTemplate = async assignment => {
  const database = await createDatabase([{id: 'assignment', ...assignment}]);
  await storeRecords(database, 'template', [{id: 'tools', version: 2}]);
  await storeRecords(database, 'templateVersion', [
    {id: 'tools-1', templateId: 'tools', version: 1},
  ]);
  return database;
};

const getSetup = (database, assignmentId) =>
  getInspectionSetup(database, {assetId: ASSET.id, assignmentId, user: USER});

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(NOW)));

test.each([
  ['this user has started', 1, STARTED_BY_USER],
  ['a colleague has started', 2, STARTED_BY_COLLEAGUE],
  ['nobody has started', 2, {}],
])(
  'an assignment that %s opens version %d',
  async (_name, expectedVersion, assignment) => {
    const database = await createDatabaseWithEditedTemplate(assignment);

    const {checklist} = await getSetup(database, 'assignment');

    expect(checklist.version).toBe(expectedVersion);
  },
);

test('an unsent release opens the newest version', async () => {
  const database = await createDatabaseWithEditedTemplate(STARTED_BY_USER);

  await insertEntries(database, [
    buildReleaseEntry(buildAssignment({id: 'assignment'})),
  ]);

  expect((await getSetup(database, 'assignment')).checklist.version).toBe(2);
});

test.each([
  ['a recurring assignment', true, {isRecurring: true}],
  ['a one-off due today', true, {dueAt: '2030-06-13T16:00:00Z'}],
  ['a one-off due tomorrow', false, {}],
  ['a one-off due tomorrow that this user has started', true, STARTED_BY_USER],
  [
    'a one-off due tomorrow that a colleague has started',
    false,
    STARTED_BY_COLLEAGUE,
  ],
])(
  'an inspection opened from the asset names %s: %s',
  async (_name, expected, overrides) => {
    const database = await createDatabaseWithEditedTemplate(overrides);

    const {assignment} = await getSetup(database);

    expect(assignment !== null).toBe(expected);
  },
);
