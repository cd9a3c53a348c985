/** The working set holds only unresolved issues. */
import {buildSearchConditions, countRows, joinConditions} from './records';

const ISSUE_AND_ASSET_TEXT = `search_text || ' ' || coalesce(
  (SELECT asset.search_text FROM records AS asset WHERE asset.entity = 'asset' AND asset.id = records.asset_id), ''
)`;

const buildIssueCondition = ({
  assetId,
  siteId,
  severity,
  status,
  search,
} = {}) =>
  joinConditions([
    ["entity = 'issue'"],
    assetId && ['asset_id = ?', assetId],
    siteId && ['site_id = ?', siteId],
    status && ['status = ?', status],
    severity && ["data ->> 'severity' = ?", severity],
    ...buildSearchConditions(search, ISSUE_AND_ASSET_TEXT),
  ]);

const listQueriedEntities = ({search} = {}) =>
  search ? ['issue', 'asset'] : ['issue'];

/** Blocking issues come first, then the newest. */
export const listOpenIssues = (database, filters, limit) => {
  const {sql, parameters} = buildIssueCondition(filters);
  return database.selectData(
    `SELECT data FROM records WHERE ${sql} ORDER BY data ->> 'isBlocking' DESC, data ->> 'reportedAt' DESC LIMIT ?`,
    [...parameters, limit],
    listQueriedEntities(filters),
  );
};

export const countOpenIssues = (database, filters) => {
  const {sql, parameters} = buildIssueCondition(filters);
  return countRows(
    database,
    `records WHERE ${sql}`,
    parameters,
    listQueriedEntities(filters),
  );
};
