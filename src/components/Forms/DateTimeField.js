import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useTheme} from '@providers/ThemeProvider';
import {getCurrentTime} from '@utils/clock';
import {
  formatDate,
  formatDateTime,
  formatTime,
  getLocalMoment,
} from '@utils/dates';
import {createZonedMoment} from '@utils/timeZones';
import PickerField from './PickerField';

const FORMATTERS = {
  date: formatDate,
  time: formatTime,
  datetime: formatDateTime,
};

// The native picker works in the device's zone, so the wall-clock time is carried between the zones.
const convertToPickerDate = (instant, timeZone) =>
  moment(getLocalMoment(instant, timeZone).toArray()).toDate();

const convertToInstant = (date, timeZone) =>
  (timeZone
    ? createZonedMoment(moment(date).toArray(), timeZone)
    : moment(date)
  )
    .startOf('minute')
    .toISOString();

/** `value` and `minimum` are ISO instants. They are shown and picked in `timeZone`. */
const DateTimeField = ({
  value,
  onChange,
  mode = 'datetime',
  minimum,
  timeZone,
  formatValue = FORMATTERS[mode],
  ...fieldProps
}) => {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const {DateTimePicker} = usePlatformServices();
  const [isOpen, setIsOpen] = useState(false);

  const confirmDate = date => {
    setIsOpen(false);
    onChange(convertToInstant(date, timeZone));
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'time' ? 'clock-outline' : 'calendar-outline'}
        text={value && formatValue(value, timeZone)}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={fieldProps.label}
          mode={mode}
          isDark={isDark}
          value={convertToPickerDate(value || getCurrentTime(), timeZone)}
          minimumDate={
            minimum ? convertToPickerDate(minimum, timeZone) : undefined
          }
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DateTimeField;
