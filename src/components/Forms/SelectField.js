import {useTranslation} from 'react-i18next';
import OptionSheet from '@components/BottomSheets/OptionSheet';
import {useSheet} from '@utils/Hooks/useSheet';
import PickerField from './PickerField';

/** See `OptionSheet` for `options` and `value`. */
const SelectField = ({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const selectedLabels = options
    .filter(option => [value].flat().includes(option.value))
    .map(option => option.label);
  return (
    <>
      <PickerField
        {...fieldProps}
        text={selectedLabels.join(', ')}
        placeholder={placeholder ?? t('common.choose')}
        onPress={sheet.openSheet}
      />
      <OptionSheet
        {...sheet.props}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

export default SelectField;
