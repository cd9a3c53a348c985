/** Lays shifts out on a week grid by wall-clock hour at their site. Each shift has a `timeZone`. */
import moment from 'moment';
import {getWallClockMs} from './shiftTimes';

export const HOURS_PER_DAY = 24;
const HOUR_MS = 3600000;
export const COVERAGE_SLOT_HOURS = 2;

/** Returns one block for each day of `days` that a shift touches. */
export const buildShiftBlocks = (shifts, days) => {
  const weekStartMs = moment.utc(days[0]).valueOf();
  const getWeekHour = (instant, timeZone) =>
    (getWallClockMs(instant, timeZone) - weekStartMs) / HOUR_MS;

  return shifts.flatMap(shift => {
    const start = getWeekHour(shift.start, shift.timeZone);
    const end = getWeekHour(shift.end, shift.timeZone);
    return days
      .map((day, index) => ({
        day,
        shift,
        startHour: Math.max(start - index * HOURS_PER_DAY, 0),
        endHour: Math.min(end - index * HOURS_PER_DAY, HOURS_PER_DAY),
      }))
      .filter(block => block.startHour < block.endHour);
  });
};

/** Returns the number of people who work in each slot. Adjacent slots with equal counts are merged. */
export const buildCoverageBlocks = (shifts, days) => {
  const shiftBlocks = buildShiftBlocks(shifts, days);
  return days.flatMap(day => {
    const dayBlocks = shiftBlocks.filter(block => block.day === day);
    const blocks = [];
    for (
      let startHour = 0;
      startHour < HOURS_PER_DAY;
      startHour += COVERAGE_SLOT_HOURS
    ) {
      const endHour = startHour + COVERAGE_SLOT_HOURS;
      const personCount = new Set(
        dayBlocks
          .filter(
            block => block.startHour < endHour && block.endHour > startHour,
          )
          .map(block => block.shift.userId),
      ).size;
      if (blocks.at(-1)?.personCount === personCount) {
        blocks.at(-1).endHour = endHour;
      } else {
        blocks.push({day, startHour, endHour, personCount});
      }
    }
    return blocks.filter(block => block.personCount > 0);
  });
};
