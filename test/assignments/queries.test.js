import {
  buildAssigneeFilter,
  countAssignments,
  countOpenAssignments,
  listAssignments,
} from '@sync/queries/assignments';
import {createDatabase, storeRecords, USER} from './support';

const listIds = async (database, filters) =>
  (await listAssignments(database, filters)).map(({id}) => id);

// British Summer Time starts on 31 March 2030 and ends on 27 October 2030.
test.each([
  ['2030-06-14T12:00:00Z', '2030-06-14T11:59:59Z', 'overdue'],
  ['2030-03-31T00:30:00Z', '2030-03-31T22:59:59Z', 'today'],
  ['2030-03-31T00:30:00Z', '2030-03-31T23:00:00Z', 'upcoming'],
  ['2030-10-26T23:30:00Z', '2030-10-27T23:59:59Z', 'today'],
  ['2030-10-26T23:30:00Z', '2030-10-28T00:00:00Z', 'upcoming'],
])('at %s a London check due at %s is %s', async (now, dueAt, period) => {
  const database = await createDatabase([{dueAt}]);

  expect(await listIds(database, {period, nowMs: Date.parse(now)})).toEqual([
    'check',
  ]);
});

test('today ends at midnight at the site of each check', async () => {
  const dueAt = '2030-06-15T02:00:00Z';
  const database = await createDatabase([
    {id: 'uk', dueAt},
    {id: 'us', dueAt, siteId: '1-boston'},
  ]);
  await storeRecords(database, 'site', [
    {id: '1-boston', timeZone: 'America/New_York'},
  ]);

  expect(
    await listIds(database, {
      period: 'today',
      nowMs: Date.parse('2030-06-14T12:00:00Z'),
    }),
  ).toEqual(['us']);
});

test('the assignee filter matches the user and their teams', async () => {
  const database = await createDatabase([
    {id: 'own'},
    {id: 'team', assigneeUserId: null, teamId: 'crew'},
    {id: 'colleague', assigneeUserId: 'megan'},
    {id: 'unassigned', assigneeUserId: null},
  ]);

  expect(
    await listIds(database, {assignee: buildAssigneeFilter(USER)}),
  ).toEqual(['own', 'team']);
});

test('search matches the tag of the asset', async () => {
  const database = await createDatabase([{}, {id: 'other', assetId: 'ladder'}]);

  expect(await listIds(database, {search: 'pt-008'})).toEqual(['check']);
});

test('counts cover each period', async () => {
  const database = await createDatabase([
    {id: 'late', dueAt: '2030-06-13T08:00:00Z'},
    {id: 'later', dueAt: '2030-06-20T08:00:00Z'},
  ]);

  expect(
    await countAssignments(database, {
      nowMs: Date.parse('2030-06-14T12:00:00Z'),
    }),
  ).toEqual({overdue: 1, today: 0, upcoming: 1, total: 2});
});

describe.each([
  ['an active member', {active: true}, []],
  ['only a deactivated member', {active: false}, ['check']],
  ['no member', {active: true, teamIds: []}, ['check']],
])('the check of a team with %s', (_name, userFields, expectedIds) => {
  let database;

  beforeEach(async () => {
    database = await createDatabase([{assigneeUserId: null, teamId: 'crew'}]);
    await storeRecords(database, 'team', [{id: 'crew', name: 'Yard crew'}]);
    await storeRecords(database, 'user', [{...USER, ...userFields}]);
  });

  test(`makes the unassigned list [${expectedIds}]`, async () => {
    expect(await listIds(database, {isUnassigned: true})).toEqual(expectedIds);
  });

  test(`makes the unassigned count ${expectedIds.length}`, async () => {
    expect(await countOpenAssignments(database, {isUnassigned: true})).toBe(
      expectedIds.length,
    );
  });
});
