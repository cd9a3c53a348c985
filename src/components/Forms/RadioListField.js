import {View} from 'react-native';
import FieldFrame from './FieldFrame';
import OptionRow from './OptionRow';

/**
 * Radio buttons that each need a line of explanation.
 * @param {{value: unknown, label: string, hint?: string, leading?: JSX.Element}[]} props.options
 * @param [props.groupLabel] names the group for screen readers when there is no visible `label`
 */
const RadioListField = ({
  groupLabel,
  options,
  value,
  onChange,
  ...frameProps
}) => (
  <FieldFrame {...frameProps}>
    <View role="radiogroup" aria-label={groupLabel ?? frameProps.label}>
      {options.map(option => (
        <OptionRow
          key={option.value}
          leading={option.leading}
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
