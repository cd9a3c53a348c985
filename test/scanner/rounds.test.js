import {endRound, getRound, startRound} from '@sync/rounds';
import {openEmptyDatabase, storeAsset, storeRecord} from './support';

const LADDER_SCOPE = {siteId: 'leeds', category: 'Ladders'};
const ASSIGNMENT_FILTERS = {
  assignee: {userId: 'sam', teamIds: ['crew']},
  nowMs: Date.parse('2030-06-14T09:00:00Z'),
};
let database;

const storeInspection = (
  assetId,
  {templateId = 'weekly', state = 'pending'} = {},
) =>
  database.runStatement(
    `INSERT INTO device_outbox (id, user_id, ordering_key, kind, asset_id, url, body, media_keys, overlays, is_blocking, state, created_at_ms)
     VALUES (hex(randomblob(8)), 'sam', '', 'inspection', ?, '/inspections', ?, '[]', '[]', 0, ?, 0)`,
    [assetId, JSON.stringify({templateId}), state],
    ['outboxEntry'],
  );

const storeAssignment = (id, fields) =>
  storeRecord(database, 'assignment', id, {
    id,
    assetId: 'LD-1',
    templateId: 'weekly',
    siteId: 'leeds',
    status: 'pending',
    assigneeUserId: 'sam',
    dueAt: '2030-06-14T12:00:00Z',
    ...fields,
  });

const listPendingValues = async field =>
  (await getRound(database, ASSIGNMENT_FILTERS)).pending.map(
    inspection => inspection[field],
  );

beforeEach(async () => {
  database = await openEmptyDatabase();
  await storeRecord(database, 'site', 'leeds', {
    id: 'leeds',
    timeZone: 'Europe/London',
  });
  await storeAsset(database, 'LD-2', LADDER_SCOPE);
  await storeAsset(database, 'LD-1', LADDER_SCOPE);
});

describe('a round of a site and category', () => {
  test('omits other sites, other categories and archived assets', async () => {
    await storeAsset(database, 'LD-3', {...LADDER_SCOPE, siteId: 'york'});
    await storeAsset(database, 'LD-4', {...LADDER_SCOPE, status: 'archived'});
    await storeAsset(database, 'PT-1', {...LADDER_SCOPE, category: 'Tools'});

    await startRound(database, LADDER_SCOPE);

    expect(await listPendingValues('assetId')).toEqual(['LD-1', 'LD-2']);
  });

  test('counts an asset that is inspected twice once', async () => {
    await startRound(database, LADDER_SCOPE);

    await storeInspection('LD-1');
    await storeInspection('LD-1');

    expect(await getRound(database)).toMatchObject({
      pending: [{assetId: 'LD-2'}],
      doneCount: 1,
      totalCount: 2,
    });
  });

  test('ignores an inspection from before it started', async () => {
    await storeInspection('LD-1');

    await startRound(database, LADDER_SCOPE);

    expect(await listPendingValues('assetId')).toEqual(['LD-1', 'LD-2']);
  });

  test('ignores an inspection that the server refused', async () => {
    await startRound(database, LADDER_SCOPE);

    await storeInspection('LD-1', {state: 'refused'});

    expect(await listPendingValues('assetId')).toEqual(['LD-1', 'LD-2']);
  });
});

describe('a round of assignments', () => {
  beforeEach(() => startRound(database, {isAssigned: true}));

  test('has those of the user and their teams that are due by today', async () => {
    await storeAssignment('today');
    await storeAssignment('overdue', {
      assigneeUserId: null,
      teamId: 'crew',
      dueAt: '2030-06-13T12:00:00Z',
    });
    await storeAssignment('tomorrow', {dueAt: '2030-06-15T12:00:00Z'});
    await storeAssignment('other-user', {assigneeUserId: 'priya'});

    expect(await listPendingValues('assignmentId')).toEqual([
      'overdue',
      'today',
    ]);
  });

  test('keeps an inspected asset’s assignment with another template', async () => {
    await storeAssignment('weekly');
    await storeAssignment('annual', {templateId: 'annual'});

    await storeInspection('LD-1');

    expect(await listPendingValues('assignmentId')).toEqual(['annual']);
  });
});

test('an ended round is null', async () => {
  await startRound(database, LADDER_SCOPE);

  await endRound(database);

  expect(await getRound(database)).toBeNull();
});
