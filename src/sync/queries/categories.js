/** Returns `{name, count}` rows. Archived assets are not counted. */
export const countAssetsByCategory = database =>
  database.selectRows(
    "SELECT category AS name, count(*) AS count FROM records WHERE entity = 'asset' AND status != 'archived' GROUP BY category",
    [],
    ['asset'],
  );

/** Returns `{id, schedules}` for each asset of the category that is not archived, sorted by asset name. */
export const listCategoryAssetSchedules = (database, categoryName) =>
  database.selectData(
    `SELECT json_object('id', id, 'schedules', data -> 'schedules') AS data FROM records
     WHERE entity = 'asset' AND category = ? AND status != 'archived' ORDER BY sort_key, id`,
    [categoryName],
    ['asset'],
  );
