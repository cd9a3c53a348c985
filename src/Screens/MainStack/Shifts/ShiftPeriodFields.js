import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import DateTimeField from '@components/Forms/DateTimeField';
import {listShifts} from '@sync/queries/shifts';
import {formatDate} from '@utils/dates';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {
  formatShiftLength,
  formatShiftTimes,
  moveShiftStart,
  spansClockChange,
} from './shiftTimes';

const ShiftPeriodFields = ({shiftId}) => {
  const {t} = useTranslation();
  const {values, errors, setValues, setFieldValue} = useFormikContext();
  const timeZone = useSiteTimeZone(values.siteId);
  const overlappingShift = useLocalQuery(listShifts, {
    endsAfter: values.start,
    startsBefore: values.end,
  })?.find(shift => shift.userId === values.userId && shift.id !== shiftId);

  return (
    <>
      <DateTimeField
        isRequired
        label={t('shiftFields.start')}
        timeZone={timeZone}
        value={values.start}
        onChange={start => setValues(moveShiftStart(values, start, timeZone))}
      />
      <DateTimeField
        isRequired
        label={t('shiftFields.end')}
        timeZone={timeZone}
        value={values.end}
        error={errors.end}
        hint={t(
          spansClockChange(values, timeZone)
            ? 'shifts.clockChange'
            : 'shifts.length',
          {length: formatShiftLength(values)},
        )}
        onChange={end => setFieldValue('end', end)}
      />
      {overlappingShift && (
        <Banner
          tone="warning"
          message={t('shiftForm.overlap', {
            date: formatDate(overlappingShift.start, timeZone),
            times: formatShiftTimes(overlappingShift, timeZone),
          })}
        />
      )}
    </>
  );
};

export default ShiftPeriodFields;
