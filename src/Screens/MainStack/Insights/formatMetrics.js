import moment from 'moment';
import i18n from '@translations/i18n';
import {clampNumber, formatCount} from '@utils/numbers';

const HOURS_PER_DAY = 24;

/** Rounds to one decimal place below 10, and to an integer from 10. */
const roundMetric = value =>
  value < 10 ? Math.round(value * 10) / 10 : Math.round(value);

/** Only an exact 0 or 1 is shown as 0% or 100%, so rounding never hides a missed assignment. */
export const formatRate = rate => {
  if (rate === null) {
    return i18n.t('metrics.noData');
  }
  const percentage = Number.isInteger(rate)
    ? rate * 100
    : clampNumber(roundMetric(rate * 100), 0.1, 99);
  return `${percentage}%`;
};

/** "18 of 1,200" */
export const formatShare = (part, total) =>
  i18n.t('metrics.share', {part: formatCount(part), total: formatCount(total)});

/** Translates a plural `key` whose text has `{{amount}}`, the formatted `count`. */
export const formatAmount = (key, count, values) =>
  i18n.t(key, {count, amount: formatCount(count), ...values});

export const formatHours = hours =>
  formatAmount('metrics.hours', roundMetric(hours));

/** "25 minutes", "3.5 hours" or "12 days" */
export const formatDuration = hours => {
  if (hours < 1) {
    return formatAmount('metrics.minutes', Math.ceil(hours * 60));
  }
  return hours < 2 * HOURS_PER_DAY
    ? formatHours(hours)
    : formatAmount('metrics.days', roundMetric(hours / HOURS_PER_DAY));
};

/** "2 Nov". `date` is a calendar date or a moment. */
export const formatAxisDate = date => moment(date).format('D MMM');
