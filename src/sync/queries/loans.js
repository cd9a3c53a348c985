import {buildSearchConditions, countRows, joinConditions} from './records';

// An unsent return or handover closes a record that is still in the working set.
const OPEN_CONDITION = "record.status NOT IN ('returned', 'fulfilled')";
const SEARCH_TEXT =
  "asset.search_text || ' ' || coalesce(borrower.search_text, '')";

/** CROSS JOIN fixes the join order in SQLite, so the cost does not grow with the number of assets. */
const buildRecordSource = (
  entity,
  {search, assetId, borrowerUserId, dueBeforeMs, hasConflict, isOpen = true},
) => {
  const {sql, parameters} = joinConditions([
    ['record.entity = ?', entity],
    [isOpen ? OPEN_CONDITION : `NOT (${OPEN_CONDITION})`],
    assetId && ['record.asset_id = ?', assetId],
    borrowerUserId && ["record.data ->> 'borrowerUserId' = ?", borrowerUserId],
    dueBeforeMs && ['record.due_at_ms < ?', dueBeforeMs],
    hasConflict && ["record.data ->> 'hasConflict'"],
    ...buildSearchConditions(search, SEARCH_TEXT),
  ]);
  return {
    sql: `records AS record
      CROSS JOIN records AS asset ON asset.entity = 'asset' AND asset.id = record.asset_id
      LEFT JOIN records AS borrower ON borrower.entity = 'user' AND borrower.id = record.data ->> 'borrowerUserId'
      WHERE ${sql}`,
    parameters,
  };
};

/** Each loan has its `asset`. Unsafe assets come first, then conflicts, then the earliest due. */
export const listOpenLoans = (database, filters, limit = -1) => {
  const {sql, parameters} = buildRecordSource('loan', filters);
  return database.selectData(
    `SELECT json_set(record.data, '$.asset', json(asset.data)) AS data FROM ${sql}
     ORDER BY asset.status = 'out_of_service' DESC, record.data ->> 'hasConflict' DESC, record.due_at_ms, record.id
     LIMIT ?`,
    [...parameters, limit],
  );
};

/** Returns the loans whose return was signed on this device and has not been pulled back yet. */
export const listLocallyReturnedLoans = (database, filters) => {
  const {sql, parameters} = buildRecordSource('loan', {
    ...filters,
    isOpen: false,
  });
  return database.selectData(
    `SELECT record.data FROM ${sql} ORDER BY record.data ->> 'returnedAt' DESC`,
    parameters,
  );
};

/** Undecided requests come first, oldest first. */
export const listOpenLoanRequests = (database, filters) => {
  const {sql, parameters} = buildRecordSource('loanRequest', filters);
  return database.selectData(
    `SELECT record.data FROM ${sql} ORDER BY record.status = 'approved', record.data ->> 'requestedAt'`,
    parameters,
  );
};

const countOpenRecords = (database, entity, filters) => {
  const {sql, parameters} = buildRecordSource(entity, filters);
  return countRows(database, sql, parameters);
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
  );

/**
 * Returns each scored item of a return draft whose own loan, or the loan that opens the draft, is closed.
 * @returns {Promise<{draftKey: string, savedAtMs: number, loanId: string, asset: object, condition: object}[]>}
 */
export const listOrphanedReturnItems = database =>
  database.selectData(
    `WITH open_loans AS (SELECT id FROM records WHERE entity = 'loan' AND status != 'returned')
     SELECT json_object(
       'draftKey', drafts.key, 'savedAtMs', drafts.updated_at_ms, 'loanId', item.key,
       'asset', json(asset.data), 'condition', json(item.value)
     ) AS data
     FROM drafts
     CROSS JOIN json_each(drafts.data, '$.conditionsById') AS item
     CROSS JOIN records AS asset ON asset.entity = 'asset' AND asset.id = item.value ->> 'assetId'
     WHERE drafts.key GLOB 'loanReturn:*'
       AND (item.key NOT IN (SELECT id FROM open_loans)
         OR drafts.key NOT IN (SELECT 'loanReturn:' || id FROM open_loans))`,
  );
