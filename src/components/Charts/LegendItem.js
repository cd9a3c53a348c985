import {StyleSheet, View} from 'react-native';
import AppText from '@components/Text/AppText';
import {formatCount} from '@utils/numbers';
import ChartEntry from './ChartEntry';

const LegendItem = ({label, value, color, onPress}) => (
  <ChartEntry
    label={label}
    valueText={formatCount(value)}
    style={styles.item}
    onPress={onPress}>
    <View style={[styles.swatch, {backgroundColor: color}]} />
    <AppText variant="secondary" style={styles.label}>
      {label}
    </AppText>
    <AppText variant="label">{formatCount(value)}</AppText>
  </ChartEntry>
);

export default LegendItem;

const styles = StyleSheet.create({
  item: {flexDirection: 'row', alignItems: 'center', gap: 8},
  swatch: {width: 12, height: 12, borderRadius: 4},
  label: {flexGrow: 1, flexShrink: 1},
});
