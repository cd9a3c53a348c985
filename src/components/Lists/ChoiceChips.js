import {StyleSheet, View} from 'react-native';
import Chip from './Chip';

/** @param {{value: string, label: string}[]} props.options exactly one is selected */
const ChoiceChips = ({label, options, value, onChange}) => (
  <View role="radiogroup" aria-label={label} style={styles.row}>
    {options.map(option => (
      <Chip
        key={option.value}
        role="radio"
        aria-checked={option.value === value}
        isSelected={option.value === value}
        label={option.label}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

export default ChoiceChips;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -5,
  },
});
