import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFontScale} from '@components/Text/useFontScale';
import {GAP} from '@constants/sizing';
import {
  formatPeriod,
  formatPeriodDate,
  getCalendarDate,
  getPresetPeriod,
  isPresetPeriod,
  PERIOD_PRESETS,
} from '@utils/periods';
import DateTimeField from './DateTimeField';
import SelectField from './SelectField';

const CUSTOM = 'custom';
const MIN_DATE_WIDTH = 170;

/** Moving one date past the other moves both, so the period is always valid. */
const CustomDates = ({value: {startDate, endDate}, onChange}) => {
  const {t} = useTranslation();
  const dateStyle = [styles.date, {flexBasis: MIN_DATE_WIDTH * useFontScale()}];
  const changeStartDate = date =>
    onChange({startDate: date, endDate: date > endDate ? date : endDate});
  const changeEndDate = date =>
    onChange({startDate: date < startDate ? date : startDate, endDate: date});
  return (
    <View style={styles.dates}>
      <DateTimeField
        mode="date"
        label={t('periods.from')}
        style={dateStyle}
        formatValue={formatPeriodDate}
        value={startDate}
        onChange={instant => changeStartDate(getCalendarDate(instant))}
      />
      <DateTimeField
        mode="date"
        label={t('periods.to')}
        style={dateStyle}
        formatValue={formatPeriodDate}
        value={endDate}
        onChange={instant => changeEndDate(getCalendarDate(instant))}
      />
    </View>
  );
};

/**
 * @param {import('@utils/periods').Period} props.value
 * @param [props.timeZone] decides which date is today
 */
const PeriodField = ({value, onChange, timeZone, style, ...fieldProps}) => {
  const {t} = useTranslation();
  const [chosenOption, setChosenOption] = useState(PERIOD_PRESETS[0]);
  // On some days two presets give the same dates, so the chosen one is tried first.
  const selectedOption =
    [chosenOption, ...PERIOD_PRESETS].find(
      option => option === CUSTOM || isPresetPeriod(value, option, timeZone),
    ) ?? CUSTOM;
  const presetOptions = PERIOD_PRESETS.map(preset => ({
    value: preset,
    label: t(`periods.presets.${preset}`),
    hint: formatPeriod(getPresetPeriod(preset, timeZone)),
  }));

  const chooseOption = option => {
    setChosenOption(option);
    if (option !== CUSTOM) {
      onChange(getPresetPeriod(option, timeZone));
    }
  };

  return (
    <View style={[styles.field, style]}>
      <SelectField
        label={t('periods.label')}
        {...fieldProps}
        options={[
          ...presetOptions,
          {value: CUSTOM, label: t('periods.custom')},
        ]}
        value={selectedOption}
        onChange={chooseOption}
      />
      {selectedOption === CUSTOM && (
        <CustomDates value={value} onChange={onChange} />
      )}
    </View>
  );
};

export default PeriodField;

const styles = StyleSheet.create({
  field: {gap: GAP},
  dates: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  date: {flexGrow: 1, flexShrink: 1},
});
