import {getCurrentTime} from '@utils/clock';
import {buildSearchConditions, countRows, joinConditions} from './records';

// An unsent return or handover closes a record that is still in the working set.
const OPEN_CONDITION = "record.status NOT IN ('returned', 'fulfilled')";
const SEARCH_TEXT =
  "asset.search_text || ' ' || coalesce(borrower.search_text, '')";

/** CROSS JOIN fixes the join order in SQLite, so the cost does not grow with the number of assets. */
const buildRecordSource = (
  entity,
  {
    search,
    assetId,
    siteId,
    borrowerUserId,
    loanRequestId,
    dueBeforeMs,
    hasConflict,
    isUndecided,
    nowMs = getCurrentTime(),
    isOpen = true,
  },
) => {
  const {sql, parameters} = joinConditions([
    ['record.entity = ?', entity],
    [isOpen ? OPEN_CONDITION : `NOT (${OPEN_CONDITION})`],
    assetId && ['record.asset_id = ?', assetId],
    siteId && ['record.site_id = ?', siteId],
    borrowerUserId && ["record.data ->> 'borrowerUserId' = ?", borrowerUserId],
    loanRequestId && ["record.data ->> 'loanRequestId' = ?", loanRequestId],
    dueBeforeMs && ['record.due_at_ms < ?', dueBeforeMs],
    hasConflict && ["record.data ->> 'hasConflict'"],
    isUndecided && [
      "record.status = 'requested' AND record.due_at_ms >= ?",
      nowMs,
    ],
    ...buildSearchConditions(search, SEARCH_TEXT),
  ]);
  return {
    sql: `records AS record
      CROSS JOIN records AS asset ON asset.entity = 'asset' AND asset.id = record.asset_id
      LEFT JOIN records AS borrower ON borrower.entity = 'user' AND borrower.id = record.data ->> 'borrowerUserId'
      WHERE ${sql}`,
    parameters,
    entities: [entity, 'asset', 'user'],
  };
};

/** Each loan has its `asset`. Blocked assets come first, then conflicts, then the earliest due. */
export const listOpenLoans = (database, filters, limit = -1) => {
  const {sql, parameters, entities} = buildRecordSource('loan', filters);
  return database.selectData(
    `SELECT json_set(record.data, '$.asset', json(asset.data)) AS data FROM ${sql}
     ORDER BY asset.ready_until_ms IS NULL OR coalesce(asset.blocked_from_ms <= ?, 0) DESC,
       record.data ->> 'hasConflict' DESC, record.due_at_ms, asset.sort_key, record.id
     LIMIT ?`,
    [...parameters, getCurrentTime(), limit],
    entities,
  );
};

/** Returns the loans whose return was signed on this device and has not been pulled back yet. */
export const listLocallyReturnedLoans = (database, filters) => {
  const {sql, parameters, entities} = buildRecordSource('loan', {
    ...filters,
    isOpen: false,
  });
  return database.selectData(
    `SELECT record.data FROM ${sql} ORDER BY record.data ->> 'returnedAt' DESC`,
    parameters,
    entities,
  );
};

/** Undecided requests come first. Each group is in order of its start. */
export const listOpenLoanRequests = (database, filters) => {
  const {sql, parameters, entities} = buildRecordSource('loanRequest', filters);
  return database.selectData(
    `SELECT record.data FROM ${sql} ORDER BY record.status = 'approved', record.data ->> 'startAt', asset.sort_key`,
    parameters,
    entities,
  );
};

const countOpenRecords = (database, entity, filters) => {
  const {sql, parameters, entities} = buildRecordSource(entity, filters);
  return countRows(database, sql, parameters, entities);
};

export const countOpenLoans = (database, filters) =>
  countOpenRecords(database, 'loan', filters);

export const countOpenLoanRequests = (database, filters) =>
  countOpenRecords(database, 'loanRequest', filters);

/** Returns the open loans that `userId` borrowed or issued and that are due after `dueAfterMs`, earliest first. */
export const listUpcomingLoans = (database, {userId, dueAfterMs}, limit) =>
  database.selectData(
    `SELECT data FROM records
     WHERE entity = 'loan' AND status != 'returned' AND due_at_ms > ?
       AND ? IN (data ->> 'borrowerUserId', data ->> 'issuedBy')
     ORDER BY due_at_ms LIMIT ?`,
    [dueAfterMs, userId, limit],
    ['loan'],
  );
