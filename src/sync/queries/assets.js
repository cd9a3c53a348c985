import {getCurrentTime} from '@utils/clock';
import {buildSearchConditions, countRows, joinConditions} from './records';

const buildReadinessCondition = (readiness, nowMs) =>
  ({
    blocked: ['ready_until_ms IS NULL'],
    check_required: ['ready_until_ms < ?', nowMs],
    ready: ['ready_until_ms >= ?', nowMs],
  })[readiness];

/** Archived assets match only the status filter `archived`. `readiness` is evaluated at `nowMs`. */
const buildAssetCondition = ({
  search,
  siteId,
  category,
  status,
  readiness,
  isLendable,
  nowMs = getCurrentTime(),
} = {}) =>
  joinConditions([
    ["entity = 'asset'"],
    status ? ['status = ?', status] : ["status != 'archived'"],
    readiness && buildReadinessCondition(readiness, nowMs),
    isLendable && ["ready_until_ms IS NOT NULL AND status != 'on_loan'"],
    siteId && ['site_id = ?', siteId],
    category && ['category = ?', category],
    ...buildSearchConditions(search),
  ]);

export const listAssets = (database, filters, limit) => {
  const {sql, parameters} = buildAssetCondition(filters);
  return database.selectData(
    `SELECT data FROM records WHERE ${sql} ORDER BY name, id LIMIT ?`,
    [...parameters, limit],
    ['asset'],
  );
};

export const countAssets = (database, filters) => {
  const {sql, parameters} = buildAssetCondition(filters);
  return countRows(database, `records WHERE ${sql}`, parameters, ['asset']);
};

export const hasAssets = async database =>
  (
    await database.selectRows(
      "SELECT 1 FROM records WHERE entity = 'asset' LIMIT 1",
      [],
      ['asset'],
    )
  ).length > 0;

export const listCategories = async database => {
  const rows = await database.selectRows(
    "SELECT DISTINCT category FROM records WHERE entity = 'asset' AND category != '' ORDER BY category",
    [],
    ['asset'],
  );
  return rows.map(row => row.category);
};
