import {listOpenLoanRequests, listOpenLoans} from './loans';
import {buildSearchConditions, getRecord, joinConditions} from './records';

const IS_ALLOCATED_SQL = `max(1000 * unixepoch(data ->> 'loanDueAt'), ?) > ? OR EXISTS (
  SELECT 1 FROM json_each(data, '$.bookedPeriods') AS period
  WHERE 1000 * unixepoch(period.value ->> 'startAt') < ? AND 1000 * unixepoch(period.value ->> 'dueAt') > ?)`;

/** Returns the assets that are on loan or booked between `startMs` and `endMs`. An overdue loan lasts until `nowMs`. */
export const listAllocatedAssets = (
  database,
  {search, siteId, startMs, endMs, nowMs},
  limit,
) => {
  const {sql, parameters} = joinConditions([
    ["entity = 'asset'"],
    siteId && ['site_id = ?', siteId],
    ...buildSearchConditions(search),
    [IS_ALLOCATED_SQL, nowMs, startMs, endMs, Math.max(startMs, nowMs)],
  ]);
  return database.selectData(
    `SELECT data FROM records WHERE ${sql} ORDER BY sort_key, id LIMIT ?`,
    [...parameters, limit],
    ['asset'],
  );
};

/** Returns the open loans and loan requests of `assetId`. */
export const getOpenLoanRecords = async (database, assetId) => ({
  loans: await listOpenLoans(database, {assetId}),
  loanRequests: await listOpenLoanRequests(database, {assetId}),
});

/** Returns the request with `id`, then each other of its booking that has the same status. Empty if there is none. */
export const listBookingRequests = async (database, id) => {
  const loanRequest = await getRecord(database, 'loanRequest', id);
  if (!loanRequest) {
    return [];
  }
  const otherRequests = await database.selectData(
    `SELECT data FROM records
     WHERE entity = 'loanRequest' AND data ->> 'bookingId' = ? AND status = ? AND id != ?
     ORDER BY (SELECT asset.sort_key FROM records AS asset WHERE asset.entity = 'asset' AND asset.id = records.asset_id), id`,
    [loanRequest.bookingId ?? id, loanRequest.status, id],
    ['loanRequest'],
  );
  return [loanRequest, ...otherRequests];
};
