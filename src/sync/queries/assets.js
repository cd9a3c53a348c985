import {buildSearchConditions, countRows, joinConditions} from './records';

/** Archived assets match only the status filter `archived`. */
const buildAssetCondition = ({search, siteId, category, status} = {}) =>
  joinConditions([
    ["entity = 'asset'"],
    status ? ['status = ?', status] : ["status != 'archived'"],
    siteId && ['site_id = ?', siteId],
    category && ['category = ?', category],
    ...buildSearchConditions(search),
  ]);

export const listAssets = (database, filters, limit) => {
  const {sql, parameters} = buildAssetCondition(filters);
  return database.selectData(
    `SELECT data FROM records WHERE ${sql} ORDER BY name, id LIMIT ?`,
    [...parameters, limit],
  );
};

export const countAssets = (database, filters) => {
  const {sql, parameters} = buildAssetCondition(filters);
  return countRows(database, `records WHERE ${sql}`, parameters);
};

export const hasAssets = async database =>
  (
    await database.selectRows(
      "SELECT 1 FROM records WHERE entity = 'asset' LIMIT 1",
    )
  ).length > 0;

export const listCategories = async database => {
  const rows = await database.selectRows(
    "SELECT DISTINCT category FROM records WHERE entity = 'asset' AND category != '' ORDER BY category",
  );
  return rows.map(row => row.category);
};
