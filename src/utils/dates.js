import moment from 'moment';
import i18n from '@translations/i18n';
import {getCurrentTime} from './clock';
import {createZonedMoment} from './timeZones';

const NEARBY_DAY_KEYS = {'-1': 'yesterday', 0: 'today', 1: 'tomorrow'};

/** In this module `timeZone` is a site's IANA zone. Without it, the device's zone applies. */
export const getLocalMoment = (instant, timeZone) =>
  timeZone ? createZonedMoment(moment(instant), timeZone) : moment(instant);

/** Returns the number of calendar days from today to `instant`; yesterday is -1. */
export const getDayOffset = (instant, timeZone) =>
  Math.round(
    getLocalMoment(instant, timeZone)
      .startOf('day')
      .diff(
        getLocalMoment(getCurrentTime(), timeZone).startOf('day'),
        'days',
        true,
      ),
  );

/** "15:30" */
export const formatTime = (instant, timeZone) =>
  getLocalMoment(instant, timeZone).format('HH:mm');

/** Appends the year if it is not the current one. */
const formatWithOptionalYear = (localMoment, format) =>
  localMoment.format(
    localMoment.isSame(getCurrentTime(), 'year') ? format : `${format} YYYY`,
  );

/** "Fri 8 Jan" or "Sat 8 Jan 2028" */
export const formatDate = (instant, timeZone) =>
  formatWithOptionalYear(getLocalMoment(instant, timeZone), 'ddd D MMM');

/** "8 Jan" or "8 Jan 2028" */
export const formatDayAndMonth = date =>
  formatWithOptionalYear(moment(date), 'D MMM');

/** "today", "yesterday", "tomorrow" or "Fri 8 Jan", for use inside a sentence. */
export const formatDay = (instant, timeZone) => {
  const nearbyDayKey = NEARBY_DAY_KEYS[getDayOffset(instant, timeZone)];
  return nearbyDayKey
    ? i18n.t(`dates.${nearbyDayKey}`)
    : formatDate(instant, timeZone);
};

/** "today", "yesterday" or "8 days ago" */
export const formatDaysAgo = (instant, timeZone) => {
  const count = -getDayOffset(instant, timeZone);
  return count > 1
    ? i18n.t('dates.daysAgo', {count})
    : formatDay(instant, timeZone);
};

/** "Today, 07:42" or "Fri 8 Jan, 15:30" */
export const formatDateTime = (instant, timeZone) => {
  const day = formatDay(instant, timeZone);
  return `${day[0].toUpperCase()}${day.slice(1)}, ${formatTime(instant, timeZone)}`;
};

/** "07:42" today, otherwise as `formatDay`. */
export const formatTimeOrDay = (instant, timeZone) =>
  getDayOffset(instant, timeZone) === 0
    ? formatTime(instant, timeZone)
    : formatDay(instant, timeZone);

export const isPast = instant => moment(instant).isBefore(getCurrentTime());
