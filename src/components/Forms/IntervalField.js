import {useTranslation} from 'react-i18next';
import {INTEGER_INPUT} from '@components/TextInput/keyboards';
import TextField from '@components/TextInput/TextField';
import {parseInteger} from '@utils/numbers';
import {defineInteger} from '@utils/validation';

/** The server applies the same default and range. */
export const DEFAULT_INTERVAL_DAYS = '7';
export const INTERVAL_RANGE = {min: 1, max: 3650};
export const INTERVAL_SCHEMA = defineInteger(
  INTERVAL_RANGE.min,
  INTERVAL_RANGE.max,
);

/** `value` is the number of days between checks, as typed. */
const IntervalField = ({value, onChange, ...fieldProps}) => {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('assetFields.interval')}
      suffix={t('assetForm.days', {count: parseInteger(value) ?? 0})}
      value={value}
      onChangeText={onChange}
      {...INTEGER_INPUT}
      {...fieldProps}
    />
  );
};

export default IntervalField;
