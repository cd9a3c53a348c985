import moment from 'moment';
import {getCurrentTime} from '@utils/clock';
import {NO_ENTITIES} from '../localDatabase';
import {joinConditions} from './records';

/** The server enforces the same limit. */
export const MAX_SHIFT_HOURS = 48;

/** The working set holds every shift that starts later than this many days ago. */
const REPLICATED_HISTORY_DAYS = 21;

// The index `records_shifts_by_start` is on exactly this expression.
const START_SECONDS = "unixepoch(data ->> 'start')";

const getEarliestStart = endsAfter =>
  moment(endsAfter).subtract(MAX_SHIFT_HOURS, 'hours');

const getReplicationStart = nowMs =>
  moment.utc(nowMs).subtract(REPLICATED_HISTORY_DAYS, 'days');

/** Returns true if the working set holds every shift that ends after `endsAfter`. */
export const isPeriodReplicated = endsAfter =>
  getEarliestStart(endsAfter).isAfter(getReplicationStart(getCurrentTime()));

/** Returns the shifts that overlap the period between two instants, earliest first. */
export const listShifts = (database, {endsAfter, startsBefore, userId}) => {
  const {sql, parameters} = joinConditions([
    ["entity = 'shift'"],
    [`${START_SECONDS} > ?`, getEarliestStart(endsAfter).unix()],
    [`${START_SECONDS} < ?`, moment(startsBefore).unix()],
    ["unixepoch(data ->> 'end') > ?", moment(endsAfter).unix()],
    userId && ["data ->> 'userId' = ?", userId],
  ]);
  return database.selectData(
    `SELECT data FROM records WHERE ${sql} ORDER BY ${START_SECONDS}`,
    parameters,
    ['shift'],
  );
};

/** A shift includes both its start and its end, since a check is often due as a shift ends. */
export const listShiftsAt = async (database, instant) =>
  instant
    ? listShifts(database, {
        endsAfter: moment(instant).subtract(1, 'second'),
        startsBefore: moment(instant).add(1, 'second'),
      })
    : [];

/** No tombstone arrives for a shift that leaves the working set through age. */
export const deleteExpiredShifts = (database, serverTimeMs) =>
  database.runStatement(
    `DELETE FROM device_records WHERE entity = 'shift' AND ${START_SECONDS} < ?`,
    [getReplicationStart(serverTimeMs).unix()],
    NO_ENTITIES,
  );
