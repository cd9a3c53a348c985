import {getCalendarDate} from '@utils/periods';
import DateTimeField from './DateTimeField';

/** `value` and `minimum` are calendar dates, as `YYYY-MM-DD`. */
const DateField = ({onChange, ...fieldProps}) => (
  <DateTimeField
    {...fieldProps}
    mode="date"
    onChange={instant => onChange(getCalendarDate(instant))}
  />
);

export default DateField;
