import {openUserDatabase, storeChanges} from '../fakes/database';

export const HOUR_MS = 60 * 60 * 1000;
export const USER = {id: 'sam', name: 'Sam Reed', teamIds: ['crew']};
export const SITE = {
  id: 'leeds',
  lat: 53.7862,
  lng: -1.5281,
  radiusM: 150,
  timeZone: 'Europe/London',
};
export const SCHEDULE = {
  id: 'weekly',
  templateId: 'tools',
  intervalCount: 7,
  intervalUnit: 'day',
  lastPassedAt: '2030-06-07T08:00:00Z',
  nextDueAt: '2030-06-14T08:00:00Z',
  dueReason: 'interval',
};
export const ASSET = {
  id: 'saw',
  name: 'Circular saw',
  assetTag: 'PT-008',
  siteId: 'leeds',
  templateId: 'tools',
  intervalDays: 7,
  status: 'available',
  statusChangedAt: '2030-01-01T08:00:00Z',
  returnedToServiceAt: null,
  nextDueAt: SCHEDULE.nextDueAt,
  schedules: [SCHEDULE],
  openIssues: [],
  oneOffAssignments: [],
};

export const buildAssignment = overrides => ({
  id: 'check',
  assetId: ASSET.id,
  siteId: ASSET.siteId,
  templateId: ASSET.templateId,
  templateVersion: 1,
  assigneeUserId: USER.id,
  teamId: null,
  status: 'pending',
  dueAt: ASSET.nextDueAt,
  remindAt: null,
  startedAt: null,
  ...overrides,
});

export const storeRecords = (database, entity, records) =>
  storeChanges(
    database,
    records.map(record => ({entity, id: record.id, record})),
  );

export const storeTombstone = (database, entity, id) =>
  storeChanges(database, [{entity, id, record: null}]);

/** Returns the database of `USER`, which holds `SITE`, `ASSET` and `assignments`. */
export const createDatabase = async assignments => {
  const database = await openUserDatabase();
  await storeRecords(database, 'user', [USER]);
  await storeRecords(database, 'site', [SITE]);
  await storeRecords(database, 'asset', [ASSET]);
  await storeRecords(database, 'assignment', assignments.map(buildAssignment));
  return database;
};
