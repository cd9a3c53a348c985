import {getCurrentTime} from '@utils/clock';
import {getLocalMoment} from '@utils/dates';
import {buildSearchConditions, joinConditions, listRecords} from './records';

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
const UNASSIGNED_SQL = `assignee_id IS NULL OR assignee_id IN (
  SELECT id FROM records WHERE entity = 'team'
  EXCEPT
  SELECT membership.value FROM records AS users, json_each(users.data, '$.teamIds') AS membership
  WHERE users.entity = 'user' AND json_extract(users.data, '$.active'))`;

const buildPeriodExpression = async (database, nowMs = getCurrentTime()) => {
  const sites = await listRecords(database, 'site');
  const dayEndsBySiteId = Object.fromEntries(
    sites.map(({id, timeZone}) => [
      id,
      getLocalMoment(nowMs, timeZone).endOf('day').valueOf(),
    ]),
  );
  // The second branch spares most rows the lookup of their site.
  return {
    sql: `CASE WHEN status = 'overdue' OR due_at_ms < ? THEN 'overdue'
               WHEN due_at_ms > ? THEN 'upcoming'
               WHEN due_at_ms <= json_extract(?, '$."' || site_id || '"') THEN 'today'
               ELSE 'upcoming' END`,
    parameters: [
      nowMs,
      Math.max(nowMs, ...Object.values(dayEndsBySiteId)),
      JSON.stringify(dayEndsBySiteId),
    ],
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
 * Counts open assignments in each period, and in `total` and `unassigned`.
 * @param {AssignmentFilters} filters
 */
export const countAssignments = async (database, filters) => {
  const period = await buildPeriodExpression(database, filters.nowMs);
  const {sql, parameters} = joinConditions(buildConditions(filters));
  const [counts] = await database.selectRows(
    `SELECT count(*) FILTER (WHERE period = 'overdue') AS overdue, count(*) FILTER (WHERE period = 'today') AS today,
            count(*) AS total, count(*) FILTER (WHERE ${UNASSIGNED_SQL}) AS unassigned
     FROM (SELECT ${period.sql} AS period, assignee_id FROM records WHERE ${sql})`,
    [...period.parameters, ...parameters],
    listQueriedEntities({...filters, isUnassigned: true}),
  );
  return {...counts, upcoming: counts.total - counts.overdue - counts.today};
};
