import moment from 'moment';
import {useTranslation} from 'react-i18next';
import ChoiceButtons from './ChoiceButtons';

const FORMATS_BY_ORDER = {day_first: 'D/M', month_first: 'M/D'};

/** Asks for the date order by showing both readings of `exampleDate`, such as "08/01/2027". */
const DateOrderField = ({exampleDate, ...fieldProps}) => {
  const {t} = useTranslation();
  return (
    <ChoiceButtons
      label={t('imports.dateOrder', {date: exampleDate})}
      options={Object.entries(FORMATS_BY_ORDER).map(([value, format]) => ({
        value,
        label: moment(exampleDate, format).format('D MMMM'),
      }))}
      {...fieldProps}
    />
  );
};

export default DateOrderField;
