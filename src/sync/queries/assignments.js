import {getCurrentTime} from '@utils/clock';
import {getLocalMoment} from '@utils/dates';
import {
  buildSearchConditions,
  countRows,
  joinConditions,
  listRecords,
} from './records';

/**
 * @typedef {object} AssignmentFilters
 * @property {number} [nowMs] the time that divides the periods; defaults to the current time
 * @property {'overdue' | 'today' | 'upcoming'} [period] "today" ends at midnight at each assignment's site
 * @property {{userId: string, teamIds: string[]}} [assignee] assigned to the user or to one of the teams
 * @property {number} [dueAfterMs]
 * @property {boolean} [isUnassigned] without an assignee, or assigned to a team that has no active member
 * @property {string} [search] matches the asset
 * @property {string} [siteId]
 * @property {string} [assetId]
 * @property {string} [templateId]
 */

// An assignment that was completed on this device stays in the table, as `done`, until the server has it.
const OPEN_SQL = "entity = 'assignment' AND status != 'done'";
// With `entity` in both terms, SQLite searches an index for each instead of scanning every assignment.
const UNASSIGNED_SQL = `entity = 'assignment' AND assignee_id IS NULL OR entity = 'assignment' AND assignee_id IN (
  SELECT id FROM records WHERE entity = 'team'
  EXCEPT
  SELECT membership.value FROM records AS users, json_each(users.data, '$.teamIds') AS membership
  WHERE users.entity = 'user' AND json_extract(users.data, '$.active'))`;

/** `latestDayEndMs` is the latest due time that is not `upcoming`. */
const buildPeriodExpression = async (database, nowMs = getCurrentTime()) => {
  const sites = await listRecords(database, 'site');
  const dayEndsByTimeZone = {};
  const dayEndsBySiteId = {};
  for (const {id, timeZone} of sites) {
    dayEndsByTimeZone[timeZone] ??= getLocalMoment(nowMs, timeZone)
      .endOf('day')
      .valueOf();
    dayEndsBySiteId[id] = dayEndsByTimeZone[timeZone];
  }
  const latestDayEndMs = Math.max(nowMs, ...Object.values(dayEndsByTimeZone));
  // A row that is due by `earliestDayEndMs` needs no lookup of its site.
  const earliestDayEndMs = Math.min(
    latestDayEndMs,
    ...Object.values(dayEndsByTimeZone),
  );
  return {
    sql: `CASE WHEN due_at_ms > ? THEN 'upcoming'
               WHEN status = 'overdue' OR due_at_ms < ? THEN 'overdue'
               WHEN due_at_ms <= ? OR due_at_ms <= json_extract(?, '$."' || site_id || '"') THEN 'today'
               ELSE 'upcoming' END`,
    parameters: [
      latestDayEndMs,
      nowMs,
      earliestDayEndMs,
      JSON.stringify(dayEndsBySiteId),
    ],
    latestDayEndMs,
  };
};

const buildAssetSearchCondition = search => {
  const {sql, parameters} = joinConditions([
    ["entity = 'asset'"],
    ...buildSearchConditions(search),
  ]);
  return [`asset_id IN (SELECT id FROM records WHERE ${sql})`, ...parameters];
};

const buildConditions = ({
  assignee,
  isUnassigned,
  search,
  siteId,
  assetId,
  templateId,
  dueAfterMs,
}) => [
  [OPEN_SQL],
  dueAfterMs && ['due_at_ms > ?', dueAfterMs],
  assignee && [
    'assignee_id IN (SELECT value FROM json_each(?))',
    JSON.stringify([assignee.userId, ...assignee.teamIds]),
  ],
  isUnassigned && [UNASSIGNED_SQL],
  search && buildAssetSearchCondition(search),
  siteId && ['site_id = ?', siteId],
  assetId && ['asset_id = ?', assetId],
  templateId && ['template_id = ?', templateId],
];

const listQueriedEntities = ({search, isUnassigned}) => [
  'assignment',
  ...(search ? ['asset'] : []),
  ...(isUnassigned ? ['team', 'user'] : []),
];

/** Returns the `assignee` filter that matches the assignments of `user` and of their teams. */
export const buildAssigneeFilter = user => ({
  userId: user.id,
  teamIds: user.teamIds,
});

/**
 * Lists open assignments, the earliest due first.
 * @param {AssignmentFilters} filters
 * @param [limit] SQLite reads the default, -1, as no limit
 */
export const listAssignments = async (database, filters, limit = -1) => {
  const conditions = buildConditions(filters);
  if (filters.period) {
    const period = await buildPeriodExpression(database, filters.nowMs);
    conditions.push([
      `${period.sql} = ?`,
      ...period.parameters,
      filters.period,
    ]);
  }
  const {sql, parameters} = joinConditions(conditions);
  return database.selectData(
    `SELECT data FROM records WHERE ${sql} ORDER BY due_at_ms, id LIMIT ?`,
    [...parameters, limit],
    listQueriedEntities(filters),
  );
};

/**
 * Resolves to `{overdue, today}`. It reads no assignment that is due after today.
 * @param {AssignmentFilters} filters
 */
export const countDueAssignments = async (database, filters) => {
  const period = await buildPeriodExpression(database, filters.nowMs);
  const {sql, parameters} = joinConditions([
    ...buildConditions(filters),
    ['due_at_ms <= ?', period.latestDayEndMs],
  ]);
  const [counts] = await database.selectRows(
    `SELECT count(*) FILTER (WHERE period = 'overdue') AS overdue, count(*) FILTER (WHERE period = 'today') AS today
     FROM (SELECT ${period.sql} AS period FROM records WHERE ${sql})`,
    [...period.parameters, ...parameters],
    listQueriedEntities(filters),
  );
  return counts;
};

/** @param {AssignmentFilters} filters */
export const countOpenAssignments = (database, filters) => {
  const {sql, parameters} = joinConditions(buildConditions(filters));
  return countRows(
    database,
    `records WHERE ${sql}`,
    parameters,
    listQueriedEntities(filters),
  );
};

/**
 * Counts open assignments in each period, and in `total`.
 * @param {AssignmentFilters} filters
 */
export const countAssignments = async (database, filters) => {
  const [{overdue, today}, total] = await Promise.all([
    countDueAssignments(database, filters),
    countOpenAssignments(database, filters),
  ]);
  return {overdue, today, upcoming: total - overdue - today, total};
};

/** Resolves to true if any open assignment has a user or a team. */
export const hasAssignees = async database => {
  const rows = await database.selectRows(
    `SELECT 1 FROM records WHERE ${OPEN_SQL} AND assignee_id IS NOT NULL LIMIT 1`,
    [],
    ['assignment'],
  );
  return rows.length > 0;
};
