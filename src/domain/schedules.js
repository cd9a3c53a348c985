/** How a pass renews a schedule. The server has the same rules; intervals are tested on test/rule-cases.json. */
import moment from 'moment';
import {getLocalMoment} from '@utils/dates';
import {createZonedMoment} from '@utils/timeZones';
import {isEarlier} from './timestamps';

const WALL_CLOCK_FORMAT = moment.HTML5_FMT.DATETIME_LOCAL_MS;
const MAX_ANSWER_AGE_MS = 12 * 60 * 60 * 1000;

/** True if an inspection that began at `startedAt` is over 12 hours old at `timestamp`. */
export const areAnswersExpired = (startedAt, timestamp) =>
  Date.parse(timestamp) - Date.parse(startedAt) > MAX_ANSWER_AGE_MS;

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
  const passedAt = areAnswersExpired(startedAt, submittedAt)
    ? startedAt
    : submittedAt;
  const isRenewed = schedule =>
    schedule.templateId === templateId &&
    !isEarlier(passedAt, schedule.lastPassedAt);
  const schedules = asset.schedules.map(schedule =>
    isRenewed(schedule)
      ? {
          ...schedule,
          lastPassedAt: passedAt,
          nextDueAt: addInterval(passedAt, schedule, timeZone),
          dueReason: 'interval',
        }
      : schedule,
  );
  const [nextDueAt] = schedules
    .map(schedule => schedule.nextDueAt)
    .sort((first, second) => Date.parse(first) - Date.parse(second));
  return {...asset, schedules, nextDueAt};
};
