import moment from 'moment';
import i18n from '@translations/i18n';
import {formatTime, getLocalMoment} from '@utils/dates';
import {createZonedMoment} from '@utils/timeZones';

const LOOKAHEAD_HOURS = 12;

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

export const startsToday = (shift, timeZone, nowMs) =>
  getLocalMoment(shift.start, timeZone).isSame(nowMs, 'day');

const isCurrentOrImminent = (shift, nowMs) =>
  getShiftPhase(shift, nowMs) !== 'finished' &&
  moment(shift.start).diff(nowMs, 'hours', true) <= LOOKAHEAD_HOURS;

/**
 * Returns the shift in progress, else the next one that starts today or within `LOOKAHEAD_HOURS`, else the
 * last one that started today. `shifts` is in start order, and "today" is that of each shift's site.
 */
export const findTodayShift = (shifts, sitesById, nowMs) => {
  const todayShifts = shifts.filter(
    shift =>
      isCurrentOrImminent(shift, nowMs) ||
      startsToday(shift, sitesById[shift.siteId]?.timeZone, nowMs),
  );
  return (
    todayShifts.find(shift => getShiftPhase(shift, nowMs) !== 'finished') ??
    todayShifts.at(-1)
  );
};

/** "8 h" or "8 h 30 min" of elapsed time, so a clock change adds or removes an hour. */
export const formatShiftLength = ({start, end}) => {
  const minuteCount = moment(end).diff(start, 'minutes');
  const [hours, minutes] = [Math.floor(minuteCount / 60), minuteCount % 60];
  return i18n.t(minutes ? 'shifts.hoursAndMinutes' : 'shifts.hours', {
    hours,
    minutes,
  });
};

export const endsOnLaterDay = ({start, end}, timeZone) =>
  getLocalMoment(start, timeZone).isBefore(end, 'day');

export const spansClockChange = ({start, end}, timeZone) =>
  getLocalMoment(start, timeZone).utcOffset() !==
  getLocalMoment(end, timeZone).utcOffset();

/** Returns milliseconds on the wall clock of `timeZone`, on which every day has 24 hours. */
export const getWallClockMs = (instant, timeZone) =>
  getLocalMoment(instant, timeZone).utc(true).valueOf();

/** Moves the end with the start, so 22:00–06:00 stays 22:00–06:00 on the night of a clock change. */
export const moveShiftStart = (shift, start, timeZone) => {
  const movedMs =
    getWallClockMs(start, timeZone) - getWallClockMs(shift.start, timeZone);
  const wallClockEnd = moment.utc(
    getWallClockMs(shift.end, timeZone) + movedMs,
  );
  return {
    ...shift,
    start,
    end: createZonedMoment(wallClockEnd.toArray(), timeZone).toISOString(),
  };
};
