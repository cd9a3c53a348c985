/** How a pass renews a schedule. The server has the same rules; intervals are tested on test/rule-cases.json. */
import moment from 'moment';
import {getLocalMoment} from '@utils/dates';
import {createZonedMoment} from '@utils/timeZones';
import {clampTimestamp, isEarlier} from './timestamps';

const WALL_CLOCK_FORMAT = moment.HTML5_FMT.DATETIME_LOCAL_MS;
const MAX_ANSWER_AGE_MS = 12 * 60 * 60 * 1000;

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

/** Returns `asset` after a pass with `templateId`. A pass that began before the last repair renews nothing. */
export const renewSchedule = (
  asset,
  {templateId, startedAt, submittedAt, timeZone},
) => {
  if (!asset.schedules || isEarlier(startedAt, asset.returnedToServiceAt)) {
    return asset;
  }
  const schedules = asset.schedules.map(schedule => {
    if (
      schedule.templateId !== templateId ||
      isEarlier(submittedAt, schedule.lastPassedAt)
    ) {
      return schedule;
    }
    const lastPassedAt = clampTimestamp(
      getPassTimestamp({startedAt, submittedAt}),
      schedule.lastPassedAt,
    );
    return {
      ...schedule,
      lastPassedAt,
      nextDueAt: addInterval(lastPassedAt, schedule, timeZone),
      dueReason: 'interval',
    };
  });
  const [nextDueAt] = schedules
    .map(schedule => schedule.nextDueAt)
    .sort((first, second) => Date.parse(first) - Date.parse(second));
  return {...asset, schedules, nextDueAt};
};
