import {StyleSheet, View} from 'react-native';
import AppText from '@components/Text/AppText';
import {formatCount} from '@utils/numbers';

const LegendItem = ({label, value, color}) => (
  <View accessible style={styles.item}>
    <View style={[styles.swatch, {backgroundColor: color}]} />
    <AppText variant="secondary" style={styles.label}>
      {label}
    </AppText>
    <AppText variant="label">{formatCount(value)}</AppText>
  </View>
);

export default LegendItem;

const styles = StyleSheet.create({
  item: {flexDirection: 'row', alignItems: 'center', gap: 8},
  swatch: {width: 12, height: 12, borderRadius: 4},
  label: {flexGrow: 1, flexShrink: 1},
});
