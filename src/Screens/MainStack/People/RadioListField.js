import {View} from 'react-native';
import FieldFrame from '@components/Forms/FieldFrame';
import OptionRow from '@components/Forms/OptionRow';

/** Radio buttons that each need a line of explanation. `options` are `{value, label, hint}`. */
const RadioListField = ({
  groupLabel,
  options,
  value,
  onChange,
  ...frameProps
}) => (
  <FieldFrame {...frameProps}>
    <View role="radiogroup" aria-label={groupLabel}>
      {options.map(option => (
        <OptionRow
          key={option.value}
          title={option.label}
          subtitle={option.hint}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  </FieldFrame>
);

export default RadioListField;
