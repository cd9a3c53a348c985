/** How a pass renews a schedule. The server has the same rules; intervals are tested on test/rule-cases.json. */
import moment from 'moment';
import {getLocalMoment} from '@utils/dates';
import {createZonedMoment} from '@utils/timeZones';
import {applyMeterReading, computeDueReading} from './meters';
import {clampTimestamp, findEarliest, isEarlier} from './timestamps';

const WALL_CLOCK_FORMAT = moment.HTML5_FMT.DATETIME_LOCAL_MS;
const HOUR_MS = 60 * 60 * 1000;
const MAX_ANSWER_AGE_MS = 12 * HOUR_MS;
const UNROSTERED_SHIFT_MS = 12 * HOUR_MS;
/** An inspection made this long before a shift starts belongs to it. */
const EARLY_START_TOLERANCE_MS = HOUR_MS;

/** True if an inspection that began at `startedAt` is over 12 hours old at `timestamp`. */
export const areAnswersExpired = (startedAt, timestamp) =>
  Date.parse(timestamp) - Date.parse(startedAt) > MAX_ANSWER_AGE_MS;

/** Returns the time from which an inspection counts: its submission, or its start if its answers had expired. */
export const getPassTimestamp = ({startedAt, submittedAt}) =>
  areAnswersExpired(startedAt, submittedAt) ? startedAt : submittedAt;

/**
 * Adds the interval to the wall-clock time of `start` in `timeZone`. An end in the hour that
 * a clock change skips moves forward, and one in the repeated hour is its first occurrence.
 */
export const addInterval = (start, {intervalCount, intervalUnit}, timeZone) => {
  const wallClockEnd = moment
    .utc(getLocalMoment(start, timeZone).format(WALL_CLOCK_FORMAT))
    .add(intervalCount, intervalUnit)
    .format(WALL_CLOCK_FORMAT);
  return createZonedMoment(wallClockEnd, timeZone).toISOString();
};

/** Returns the end of the shift that is being worked at `timestamp`, or null. Of two, the earlier end counts. */
export const findShiftEnd = (shifts, timestamp) =>
  findEarliest(
    shifts
      .filter(
        ({start, end}) =>
          Date.parse(start) - EARLY_START_TOLERANCE_MS <=
            Date.parse(timestamp) && isEarlier(timestamp, end),
      )
      .map(({end}) => end),
  );

const computeDeadline = (
  schedule,
  {passedAt, shiftEndAt, meterReading, timeZone},
) => {
  switch (schedule.intervalUnit) {
    case 'shift':
      return {
        nextDueAt:
          shiftEndAt ??
          new Date(Date.parse(passedAt) + UNROSTERED_SHIFT_MS).toISOString(),
      };
    case 'meter':
      return {
        nextDueAt: null,
        nextDueReading:
          meterReading === null
            ? schedule.nextDueReading
            : computeDueReading(schedule, meterReading),
      };
    default:
      return {nextDueAt: addInterval(passedAt, schedule, timeZone)};
  }
};

/**
 * Returns `asset` after a pass with `templateId`. A pass that began before the last repair renews nothing.
 * @param [pass.shiftEndAt] the end of its author's rostered shift
 * @param [pass.meterReading] the asset's reading on this device once the pass was submitted
 */
export const renewSchedule = (
  asset,
  {
    templateId,
    startedAt,
    submittedAt,
    timeZone,
    shiftEndAt,
    meterReading = null,
  },
) => {
  if (!asset.schedules || isEarlier(startedAt, asset.returnedToServiceAt)) {
    return asset;
  }
  // A pull may since have brought an earlier reading, which the server will count from.
  const passedReading = isEarlier(submittedAt, asset.meterReadAt)
    ? meterReading
    : (asset.meterReading ?? null);
  const schedules = asset.schedules.map(schedule => {
    if (
      schedule.templateId !== templateId ||
      isEarlier(submittedAt, schedule.lastPassedAt)
    ) {
      return schedule;
    }
    const passedAt = clampTimestamp(
      getPassTimestamp({startedAt, submittedAt}),
      schedule.lastPassedAt,
    );
    const renewedSchedule = {
      ...schedule,
      ...computeDeadline(schedule, {
        passedAt,
        shiftEndAt,
        meterReading: passedReading,
        timeZone,
      }),
      lastPassedAt: passedAt,
      dueReason: 'interval',
    };
    return schedule.intervalUnit === 'meter'
      ? applyMeterReading(renewedSchedule, asset.meterReading)
      : renewedSchedule;
  });
  const nextDueAt = findEarliest(schedules.map(schedule => schedule.nextDueAt));
  return {...asset, schedules, nextDueAt};
};
