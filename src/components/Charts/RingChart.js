import {StyleSheet, View} from 'react-native';
import {PieChart} from 'react-native-gifted-charts';
import AppText from '@components/Text/AppText';
import {useTheme} from '@providers/ThemeProvider';
import LegendItem from './LegendItem';

/** @param {{label: string, value: number, color: string}[]} props.segments their legend is the text alternative */
const RingChart = ({segments, centreText}) => {
  const {colors} = useTheme();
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
      <View style={styles.legend}>
        {segments.map(segment => (
          <LegendItem key={segment.label} {...segment} />
        ))}
      </View>
    </View>
  );
};

export default RingChart;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 16},
  ring: {pointerEvents: 'none'},
  legend: {flex: 1, gap: 8, maxWidth: 260},
});
