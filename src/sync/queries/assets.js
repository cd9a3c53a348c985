import {READINESS_VALUES} from '@domain/restrictions';
import {getCurrentTime} from '@utils/clock';
import {sortNaturally} from '@utils/naturalOrder';
import {
  buildSearchConditions,
  countRows,
  hasRecords,
  joinConditions,
} from './records';

// Each takes the current time as its one parameter.
const HAS_TIMED_BLOCK = 'coalesce(blocked_from_ms <= ?, 0)';
const IS_BLOCKED = `(ready_until_ms IS NULL OR ${HAS_TIMED_BLOCK})`;
const CURRENT_STATUS = `iif(status != 'archived' AND ${HAS_TIMED_BLOCK}, 'out_of_service', status)`;

export const buildReadinessCondition = (readiness, nowMs) =>
  ({
    blocked: [IS_BLOCKED, nowMs],
    check_required: [`ready_until_ms < ? AND NOT ${IS_BLOCKED}`, nowMs, nowMs],
    ready: [`ready_until_ms >= ? AND NOT ${IS_BLOCKED}`, nowMs, nowMs],
  })[readiness];

/** Returns the result columns that count the assets of each readiness, which are named after it. */
export const buildReadinessCounts = nowMs => {
  const conditions = READINESS_VALUES.map(readiness =>
    buildReadinessCondition(readiness, nowMs),
  );
  return {
    sql: conditions
      .map(
        ([sql], index) =>
          `count(*) FILTER (WHERE ${sql}) AS ${READINESS_VALUES[index]}`,
      )
      .join(', '),
    parameters: conditions.flatMap(([, ...parameters]) => parameters),
  };
};

/** Archived assets match only the status filter `archived`. `readiness` is evaluated at `nowMs`. */
export const listAssetConditions = ({
  siteId,
  category,
  status,
  readiness,
  isOnLoan,
  isLendable,
  nowMs = getCurrentTime(),
}) => [
  ["entity = 'asset'"],
  status ? [`${CURRENT_STATUS} = ?`, nowMs, status] : ["status != 'archived'"],
  readiness && buildReadinessCondition(readiness, nowMs),
  isOnLoan && ['is_on_loan'],
  isLendable && [
    `ready_until_ms IS NOT NULL AND ${CURRENT_STATUS} = 'available'`,
    nowMs,
  ],
  siteId && ['site_id = ?', siteId],
  category && ['category = ?', category],
];

const buildAssetCondition = (filters = {}) =>
  joinConditions([
    ...listAssetConditions(filters),
    ...buildSearchConditions(filters.search),
  ]);

export const listAssets = (database, filters, limit) => {
  const {sql, parameters} = buildAssetCondition(filters);
  return database.selectData(
    `SELECT data FROM records WHERE ${sql} ORDER BY sort_key, id LIMIT ?`,
    [...parameters, limit],
    ['asset'],
  );
};

/** @param [limit] SQLite reads the default, -1, as no limit */
export const listAssetIds = async (database, filters, limit = -1) => {
  const {sql, parameters} = buildAssetCondition(filters);
  const rows = await database.selectRows(
    `SELECT id FROM records WHERE ${sql} ORDER BY sort_key, id LIMIT ?`,
    [...parameters, limit],
    ['asset'],
  );
  return rows.map(row => row.id);
};

export const countAssets = (database, filters) => {
  const {sql, parameters} = buildAssetCondition(filters);
  return countRows(database, `records WHERE ${sql}`, parameters, ['asset']);
};

/** Resolves to `{blocked, check_required, ready}` at `filters.nowMs`. */
export const countAssetsByReadiness = async (database, filters) => {
  const columns = buildReadinessCounts(filters.nowMs);
  const condition = buildAssetCondition(filters);
  const [counts] = await database.selectRows(
    `SELECT ${columns.sql} FROM records WHERE ${condition.sql}`,
    [...columns.parameters, ...condition.parameters],
    ['asset'],
  );
  return counts;
};

export const hasAssets = database => hasRecords(database, 'asset');

export const listCategories = async database => {
  const rows = await database.selectRows(
    "SELECT DISTINCT category FROM records WHERE entity = 'asset' AND category != ''",
    [],
    ['asset'],
  );
  return sortNaturally(rows.map(row => row.category));
};
