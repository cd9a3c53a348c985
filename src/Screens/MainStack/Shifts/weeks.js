/** In this feature a day is "YYYY-MM-DD", and a shift belongs to the day on which it starts at its site. */
import moment from 'moment';

const DAY_FORMAT = 'YYYY-MM-DD';

export const addDays = (day, dayCount) =>
  moment.utc(day).add(dayCount, 'days').format(DAY_FORMAT);

/** Returns Monday to Sunday of the week that contains `day`. */
export const listWeekDays = day =>
  Array.from({length: 7}, (_, index) =>
    moment
      .utc(day)
      .isoWeekday(index + 1)
      .format(DAY_FORMAT),
  );

/** Returns a period that contains the whole week in every time zone. */
export const getWeekPeriod = days => ({
  endsAfter: moment.utc(addDays(days[0], -1)).toISOString(),
  startsBefore: moment.utc(addDays(days.at(-1), 2)).toISOString(),
});

/** "4 – 10 Jan 2027" or "28 Dec – 3 Jan 2027" */
export const formatWeek = days => {
  const [monday, sunday] = [moment(days[0]), moment(days.at(-1))];
  const startFormat = monday.isSame(sunday, 'month') ? 'D' : 'D MMM';
  return `${monday.format(startFormat)} – ${sunday.format('D MMM YYYY')}`;
};
