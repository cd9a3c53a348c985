import moment from 'moment';
import {getCalendarDate} from '@utils/periods';

/** Returns the `{startDate, endDate}` of the days that `week` has in `period`. */
export const getWeekDates = (week, period) => ({
  startDate: getCalendarDate(
    moment.max(moment(week.startDate), moment(period.startDate)),
  ),
  endDate: getCalendarDate(
    moment.min(moment(week.startDate).add(6, 'days'), moment(period.endDate)),
  ),
});
