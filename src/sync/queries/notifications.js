import {countRows, getRecord, joinConditions} from './records';

/** See notificationReads.js. */
export const READ_MARKER_PREFIX = 'notificationRead:';

const UNREAD_CONDITION = `data ->> 'readAt' IS NULL AND NOT EXISTS (
  SELECT 1 FROM metadata WHERE key = '${READ_MARKER_PREFIX}' || (records.data ->> 'deduplicationKey')
)`;

const buildCondition = ({isUnread, refId}) =>
  joinConditions([
    ["entity = 'notification'"],
    isUnread && [UNREAD_CONDITION],
    refId && ["data ->> 'refId' = ?", refId],
  ]);

/** Each notification also has `isUnread`, which accounts for its read marker. */
export const listNotifications = (database, filters, limit) => {
  const {sql, parameters} = buildCondition(filters);
  return database.selectData(
    `SELECT json_set(data, '$.isUnread', json(iif(${UNREAD_CONDITION}, 'true', 'false'))) AS data
     FROM records WHERE ${sql} ORDER BY records.data ->> 'sentAt' DESC, id LIMIT ?`,
    [...parameters, limit],
    ['notification'],
  );
};

/** `refId` limits the count to the notifications about one record. */
export const countUnreadNotifications = (database, refId) => {
  const {sql, parameters} = buildCondition({isUnread: true, refId});
  return countRows(database, `records WHERE ${sql}`, parameters, [
    'notification',
  ]);
};

/** The warnings to a borrower come first, so that a summary of several shows one of them. */
export const listUnreadUrgentNotifications = database => {
  const {sql, parameters} = buildCondition({isUnread: true});
  return database.selectData(
    `SELECT data FROM records WHERE ${sql} AND data ->> 'isUrgent'
     ORDER BY data ->> 'kind' = 'loan_due' DESC, data ->> 'sentAt' DESC`,
    parameters,
    ['notification'],
  );
};

export const listMutedKinds = async database =>
  (await getRecord(database, 'notificationSettings', database.userId))
    ?.mutedKinds ?? [];
