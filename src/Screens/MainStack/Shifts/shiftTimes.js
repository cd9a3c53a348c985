import moment from 'moment-timezone';
import {formatTime, getLocalMoment} from '@utils/dates';

/** "07:00–15:30" */
export const formatShiftTimes = (shift, timeZone) =>
  `${formatTime(shift.start, timeZone)}–${formatTime(shift.end, timeZone)}`;

/** @returns {'upcoming' | 'current' | 'finished'} */
export const getShiftPhase = (shift, nowMs) => {
  if (moment(shift.start).isAfter(nowMs)) {
    return 'upcoming';
  }
  return moment(shift.end).isAfter(nowMs) ? 'current' : 'finished';
};

/**
 * Returns the shift in progress, else the next one that starts today, else the last one that
 * started today. `shifts` is in start order, and "today" is that of each shift's site.
 */
export const findTodayShift = (shifts, sitesById, nowMs) => {
  const todayShifts = shifts.filter(
    shift =>
      getShiftPhase(shift, nowMs) === 'current' ||
      getLocalMoment(shift.start, sitesById[shift.siteId]?.timeZone).isSame(
        nowMs,
        'day',
      ),
  );
  return (
    todayShifts.find(shift => getShiftPhase(shift, nowMs) !== 'finished') ??
    todayShifts.at(-1)
  );
};
