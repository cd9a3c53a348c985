import {StyleSheet, View} from 'react-native';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import ChartEntry from './ChartEntry';
import FractionBar from './FractionBar';

/**
 * Horizontal bars under their labels, which can be whole sentences.
 * @param {{label: string, value: number, valueText: string, onPress(): void}[]} props.bars
 */
const BarList = ({bars}) => {
  const largestValue = Math.max(...bars.map(({value}) => value)) || 1;
  return (
    <View style={styles.list}>
      {bars.map(({label, value, valueText, onPress}) => (
        <ChartEntry
          key={label}
          label={label}
          valueText={valueText}
          style={styles.item}
          onPress={onPress}>
          <View style={styles.texts}>
            <AppText variant="secondary" color="text" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="label" style={styles.value}>
              {valueText}
            </AppText>
          </View>
          <FractionBar fraction={value / largestValue} />
        </ChartEntry>
      ))}
    </View>
  );
};

export default BarList;

const styles = StyleSheet.create({
  list: {marginVertical: -GAP / 2},
  item: {flexBasis: 0, gap: 4, paddingVertical: GAP / 2},
  texts: {flexDirection: 'row', alignItems: 'flex-end', gap: GAP},
  label: {flex: 1},
  value: {maxWidth: '55%', textAlign: 'right'},
});
