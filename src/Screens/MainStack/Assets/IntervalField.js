import {useTranslation} from 'react-i18next';
import {INTEGER_INPUT} from '@components/TextInput/keyboards';
import TextField from '@components/TextInput/TextField';

/** `value` is the number of days between checks, as typed. */
const IntervalField = ({value, onChange, ...fieldProps}) => {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('assetFields.interval')}
      suffix={t('assetForm.days', {count: Number(value)})}
      value={value}
      onChangeText={onChange}
      {...INTEGER_INPUT}
      {...fieldProps}
    />
  );
};

export default IntervalField;
