import {StyleSheet, View} from 'react-native';
import AppText from '@components/Text/AppText';
import {useFontScale} from '@components/Text/useFontScale';
import {GAP} from '@constants/sizing';
import ChartEntry from './ChartEntry';
import FractionBar from './FractionBar';

const MIN_LABEL_WIDTH = 100;

/**
 * Horizontal bars under their labels, which can be whole sentences.
 * @param {{label: string, value: number, valueText: string, onPress(): void}[]} props.bars
 */
const BarList = ({bars}) => {
  const flexBasis = MIN_LABEL_WIDTH * useFontScale();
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
            <AppText
              variant="secondary"
              color="text"
              style={[styles.label, {flexBasis}]}>
              {label}
            </AppText>
            <AppText variant="label">{valueText}</AppText>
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
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: GAP,
  },
  label: {flexGrow: 1, flexShrink: 1},
});
