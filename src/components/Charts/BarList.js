import {StyleSheet, View} from 'react-native';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import FractionBar from './FractionBar';

/**
 * Horizontal bars under their labels, which can be whole sentences.
 * @param {{label: string, value: number, valueText: string}[]} props.bars
 */
const BarList = ({bars}) => {
  const largestValue = Math.max(...bars.map(({value}) => value)) || 1;
  return bars.map(({label, value, valueText}) => (
    <View key={label} accessible style={styles.item}>
      <View style={styles.texts}>
        <AppText variant="secondary" color="text" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label">{valueText}</AppText>
      </View>
      <FractionBar fraction={value / largestValue} />
    </View>
  ));
};

export default BarList;

const styles = StyleSheet.create({
  item: {gap: 4},
  texts: {flexDirection: 'row', alignItems: 'flex-end', gap: GAP},
  label: {flex: 1},
});
