import {joinConditions} from './records';

/** The working set holds only unresolved issues. Blocking issues come first, then the newest. */
export const listOpenIssues = (database, {assetId}, limit) => {
  const {sql, parameters} = joinConditions([
    ["entity = 'issue'"],
    assetId && ['asset_id = ?', assetId],
  ]);
  return database.selectData(
    `SELECT data FROM records WHERE ${sql} ORDER BY data ->> 'isBlocking' DESC, data ->> 'reportedAt' DESC LIMIT ?`,
    [...parameters, limit],
  );
};

export const countOpenIssues = async database => {
  const [{count}] = await database.selectRows(
    "SELECT count(*) AS count FROM records WHERE entity = 'issue'",
  );
  return count;
};
