import moment from 'moment';
import i18n from '@translations/i18n';
import {getCurrentTime} from './clock';
import {getLocalMoment} from './dates';

/** @typedef {{startDate: string, endDate: string}} Period inclusive calendar dates, as YYYY-MM-DD */

const DATE_FORMAT = 'YYYY-MM-DD';

const buildTrailingRange = (count, unit) => today => [
  today.clone().subtract(count, unit).add(1, 'day'),
  today,
];

const RANGE_BUILDERS = {
  last7Days: buildTrailingRange(7, 'days'),
  last30Days: buildTrailingRange(30, 'days'),
  last90Days: buildTrailingRange(90, 'days'),
  last12Months: buildTrailingRange(12, 'months'),
  thisMonth: today => [today.clone().startOf('month'), today],
  lastMonth: today => {
    const lastDay = today.clone().startOf('month').subtract(1, 'day');
    return [lastDay.clone().startOf('month'), lastDay];
  },
};

export const PERIOD_PRESETS = Object.keys(RANGE_BUILDERS);

export const getCalendarDate = (instant, timeZone) =>
  getLocalMoment(instant, timeZone).format(DATE_FORMAT);

/** @returns {Period} */
export const getPresetPeriod = (preset, timeZone) => {
  const [startDate, endDate] = RANGE_BUILDERS[preset](
    getLocalMoment(getCurrentTime(), timeZone),
  ).map(day => day.format(DATE_FORMAT));
  return {startDate, endDate};
};

export const isPresetPeriod = (period, preset, timeZone) => {
  const {startDate, endDate} = getPresetPeriod(preset, timeZone);
  return period.startDate === startDate && period.endDate === endDate;
};

/** "8 Jan 2027" */
export const formatPeriodDate = date => moment(date).format('D MMM YYYY');

/** "8 Jan 2027", "2 Jan to 8 Jan 2027" or "10 Dec 2026 to 8 Jan 2027" */
export const formatPeriod = ({startDate, endDate}) => {
  const end = formatPeriodDate(endDate);
  const start = moment(startDate).isSame(endDate, 'year')
    ? moment(startDate).format('D MMM')
    : formatPeriodDate(startDate);
  return startDate === endDate ? end : i18n.t('periods.range', {start, end});
};
