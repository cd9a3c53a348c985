import i18n from '@translations/i18n';
import {getCurrentTime} from '@utils/clock';
import {getLocalMoment} from '@utils/dates';
import {formatAxisDate} from '../formatMetrics';

// From this age, the month's name alone could be read as that of the current year.
const AMBIGUOUS_AGE_MONTHS = 11;

const describeTime = (instant, timeZone) => {
  const time = getLocalMoment(instant, timeZone);
  const now = getLocalMoment(getCurrentTime(), timeZone);
  if (time.isSame(now, 'month')) {
    return i18n.t('lifecycle.onDate', {date: formatAxisDate(time)});
  }
  const isAmbiguous = now.diff(time, 'months') >= AMBIGUOUS_AGE_MONTHS;
  return i18n.t('lifecycle.inMonth', {
    month: time.format(isAmbiguous ? 'MMMM YYYY' : 'MMMM'),
  });
};

/**
 * "2 of 5, down from 5 in November". It follows the latest change back to where that rise or fall began.
 * @param {{score: number, assessedAt: string}[]} conditions oldest first, at least one
 */
export const describeConditionTrend = (conditions, timeZone) => {
  const [latest, ...earlier] = [...conditions].reverse();
  const {score} = latest;
  const previous = earlier.find(condition => condition.score !== score);
  if (!previous) {
    return i18n.t('lifecycle.steady', {score, count: conditions.length});
  }

  const direction = Math.sign(score - previous.score);
  let origin = latest;
  for (const condition of earlier) {
    const stepDirection = Math.sign(origin.score - condition.score);
    if (stepDirection === -direction) {
      break;
    }
    if (stepDirection === direction) {
      origin = condition;
    }
  }
  return i18n.t(direction < 0 ? 'lifecycle.down' : 'lifecycle.up', {
    score,
    originScore: origin.score,
    time: describeTime(origin.assessedAt, timeZone),
  });
};
