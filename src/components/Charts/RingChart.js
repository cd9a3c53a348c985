import {StyleSheet, View} from 'react-native';
import {PieChart} from 'react-native-gifted-charts';
import AppText from '@components/Text/AppText';
import {useFontScale} from '@components/Text/useFontScale';
import {useTheme} from '@providers/ThemeProvider';
import LegendItem from './LegendItem';

const MIN_LEGEND_WIDTH = 140;

/** @param {{label: string, value: number, color: string, onPress(): void}[]} props.segments their legend is the text alternative */
const RingChart = ({segments, centreText}) => {
  const {colors} = useTheme();
  const fontScale = useFontScale();
  const renderCentre = () => (
    <AppText variant="title" allowFontScaling={false}>
      {centreText}
    </AppText>
  );

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.ring}>
        <PieChart
          donut
          data={segments.filter(({value}) => value > 0)}
          radius={56}
          innerRadius={41}
          innerCircleColor={colors.card}
          centerLabelComponent={renderCentre}
        />
      </View>
      <View style={[styles.legend, {flexBasis: MIN_LEGEND_WIDTH * fontScale}]}>
        {segments.map(segment => (
          <LegendItem key={segment.label} {...segment} />
        ))}
      </View>
    </View>
  );
};

export default RingChart;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 16,
  },
  ring: {pointerEvents: 'none'},
  legend: {flexGrow: 1, maxWidth: 300},
});
