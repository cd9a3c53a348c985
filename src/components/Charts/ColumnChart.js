import {BarChart} from 'react-native-gifted-charts';
import {useTheme} from '@providers/ThemeProvider';
import {buildAxisProps, computeAxisMaximum} from './axes';
import ChartFrame from './ChartFrame';

const BAR_WIDTH_FRACTION = 0.62;
const MAX_BAR_WIDTH = 36;

const sumSegments = ({segments}) =>
  segments.reduce((sum, {value}) => sum + value, 0);

// react-native-gifted-charts draws square corners if a segment other than the first has the value 0.
const buildStack = ({segments}) => ({
  stacks: segments.filter(({value}, index) => index === 0 || value > 0),
});

/** @param {{label: string, segments: {value: number, color: string}[]}[]} props.columns segments stack upwards */
const ColumnChart = ({columns, description}) => {
  const {colors} = useTheme();

  const renderPlot = plotWidth => {
    const slotWidth = plotWidth / columns.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_FRACTION);
    const spacing = slotWidth - barWidth;
    // Centres each bar over its label. `initialSpacing` is unsuitable, because the library
    // applies it to two nested views.
    const leadingGap = {
      stacks: [{value: 0, barWidth: spacing / 2}],
      spacing: 0,
    };
    return (
      <BarChart
        {...buildAxisProps(colors, plotWidth)}
        stackData={[leadingGap, ...columns.map(buildStack)]}
        maxValue={computeAxisMaximum(Math.max(...columns.map(sumSegments)))}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={0}
        stackBorderRadius={5}
        disablePress
      />
    );
  };

  return (
    <ChartFrame
      description={description}
      labels={columns.map(({label}) => label)}
      renderPlot={renderPlot}
    />
  );
};

export default ColumnChart;
