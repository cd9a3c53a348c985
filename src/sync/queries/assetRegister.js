/**
 * The Assets screen: a sorted page, and the counts of its chips.
 *
 * @typedef {object} RegisterFilters also has those of `listAssetConditions`
 * @property {boolean} [hasHolders] returns and searches the name of each asset's borrower
 * @property {string} [sortKey] see `listSortTerms`
 * @property {boolean} [isDescending]
 */
import {searchRecords} from '@utils/searchRecords';
import {splitSearchWords} from '@utils/searchText';
import {
  buildReadinessCondition,
  buildReadinessCounts,
  listAssetConditions,
} from './assets';
import {joinConditions} from './records';

const ENTITIES = ['asset', 'loan', 'site', 'user'];
/** A search with at most this many matches reads its page by id, so it scans the assets only once. */
const MAX_LISTED_MATCH_COUNT = 200;

const buildHolderSql = column => `iif(is_on_loan, (
  SELECT holder.${column} FROM records AS loan
  CROSS JOIN records AS holder ON holder.entity = 'user' AND holder.id = loan.data ->> 'borrowerUserId'
  WHERE loan.entity = 'loan' AND loan.asset_id = records.id AND loan.status != 'returned'
), NULL)`;

const SITE_KEY_SQL =
  "(SELECT site.sort_key FROM records AS site WHERE site.entity = 'site' AND site.id = records.site_id)";

/** Returns `[sql, ...parameters]` terms, most significant first. */
const listSortTerms = (sortKey, nowMs) =>
  ({
    name: [['sort_key']],
    tag: [['tag_key']],
    // False sorts first, which gives blocked, check_required, ready.
    state: [
      buildReadinessCondition('ready', nowMs),
      buildReadinessCondition('check_required', nowMs),
      ['sort_key'],
    ],
    placement: [[SITE_KEY_SQL], ['location_key'], ['sort_key']],
    holder: [[buildHolderSql('sort_key')], ['sort_key']],
    nextCheck: [['coalesce(ready_until_ms, due_at_ms)'], ['sort_key']],
    certificate: [['certificate_due_ms'], ['sort_key']],
  })[sortKey];

const joinTerms = (terms, formatTerm) => ({
  sql: terms.map(([sql], index) => formatTerm(sql, index)).join(', '),
  parameters: terms.flatMap(([, ...parameters]) => parameters),
});

const listUserIdsByName = async (database, word) => {
  const candidates = await database.selectRows(
    "SELECT id, data ->> 'name' AS name FROM records WHERE entity = 'user' AND instr(search_text, ?)",
    [word],
    ['user'],
  );
  // `search_text` also holds the e-mail address.
  return searchRecords(candidates, word, ['name']).map(user => user.id);
};

const buildWordCondition = async (database, word, hasHolders) => {
  const userIds = hasHolders ? await listUserIdsByName(database, word) : [];
  if (userIds.length === 0) {
    return ['instr(search_text, ?)', word];
  }
  return [
    `instr(search_text, ?) OR is_on_loan AND id IN (
       SELECT asset_id FROM records WHERE entity = 'loan' AND status != 'returned'
       AND data ->> 'borrowerUserId' IN (SELECT value FROM json_each(?)))`,
    word,
    JSON.stringify(userIds),
  ];
};

const listSearchConditions = (database, {search = '', hasHolders}) =>
  Promise.all(
    splitSearchWords(search).map(word =>
      buildWordCondition(database, word, hasHolders),
    ),
  );

// The search comes first, because it rejects the most rows.
const buildCondition = (filters, searchConditions) =>
  joinConditions([...searchConditions, ...listAssetConditions(filters)]);

/** The counts ignore `readiness` and `isOnLoan`. `matchingIds` is JSON, or null unless a search has few matches. */
const countMatches = async (database, filters, searchConditions) => {
  const condition = buildCondition(
    {...filters, readiness: undefined, isOnLoan: undefined},
    searchConditions,
  );
  const readinessCounts = buildReadinessCounts(filters.nowMs);
  const idsSql =
    searchConditions.length > 0
      ? `iif(count(*) <= ${MAX_LISTED_MATCH_COUNT}, json_group_array(id), NULL)`
      : 'NULL';
  const [{matchingIds, ...counts}] = await database.selectRows(
    `SELECT count(*) AS total, ${readinessCounts.sql}, count(*) FILTER (WHERE is_on_loan) AS onLoan, ${idsSql} AS matchingIds
     FROM records WHERE ${condition.sql}`,
    [...readinessCounts.parameters, ...condition.parameters],
    ENTITIES,
  );
  return {counts, matchingIds};
};

const listPageAssets = async (database, ids, hasHolders) => {
  const rows = await database.selectRows(
    `SELECT data, ${hasHolders ? buildHolderSql('id') : 'NULL'} AS holderId
     FROM json_each(?) AS page CROSS JOIN records ON entity = 'asset' AND records.id = page.value
     ORDER BY page.key`,
    [JSON.stringify(ids)],
    ENTITIES,
  );
  return rows.map(({data, holderId}) => ({...JSON.parse(data), holderId}));
};

/**
 * Resolves to `{assets, counts: {total, blocked, check_required, ready, onLoan}}`.
 * Each asset has `holderId`, which may be null.
 * @param {RegisterFilters} filters
 */
export const getRegisterPage = async (database, filters, limit) => {
  const {sortKey = 'name', isDescending, hasHolders, nowMs} = filters;
  const searchConditions = await listSearchConditions(database, filters);
  const {counts, matchingIds} = await countMatches(
    database,
    filters,
    searchConditions,
  );
  const condition = buildCondition(
    filters,
    matchingIds
      ? [['id IN (SELECT value FROM json_each(?))', matchingIds]]
      : searchConditions,
  );
  // With the unary plus, SQLite looks up `matchingIds` instead of scanning the index of the order.
  const order = joinTerms(
    listSortTerms(sortKey, nowMs),
    sql =>
      `${matchingIds ? '+' : ''}(${sql}) ${isDescending ? 'DESC' : 'ASC'} NULLS LAST`,
  );
  // The ids are sorted first, so that only the page's records and holders are read.
  const rows = await database.selectRows(
    `SELECT id FROM records WHERE ${condition.sql} ORDER BY ${order.sql} LIMIT ?`,
    [...condition.parameters, ...order.parameters, limit],
    ENTITIES,
  );
  const pageIds = rows.map(row => row.id);
  return {assets: await listPageAssets(database, pageIds, hasHolders), counts};
};

/** Returns the id of every match, in name order. */
export const listRegisterIds = async (database, filters) => {
  const {sql, parameters} = buildCondition(
    filters,
    await listSearchConditions(database, filters),
  );
  const rows = await database.selectRows(
    `SELECT id FROM records WHERE ${sql} ORDER BY sort_key`,
    parameters,
    ENTITIES,
  );
  return rows.map(row => row.id);
};
