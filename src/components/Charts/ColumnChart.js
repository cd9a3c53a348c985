import {BarChart} from 'react-native-gifted-charts';
import {useTheme} from '@providers/ThemeProvider';
import {buildAxisProps, computeAxisMaximum} from './axes';
import ChartFrame from './ChartFrame';

const BAR_WIDTH_FRACTION = 0.62;
const MAX_BAR_WIDTH = 36;

const sumSegments = ({segments}) =>
  segments.reduce((sum, {value}) => sum + value, 0);

/** @param {{label: string, segments: {value: number, color: string}[]}[]} props.columns segments stack upwards */
const ColumnChart = ({columns, description}) => {
  const {colors} = useTheme();

  const renderPlot = plotWidth => {
    const slotWidth = plotWidth / columns.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_FRACTION);
    return (
      <BarChart
        {...buildAxisProps(colors, plotWidth)}
        stackData={columns.map(({segments}) => ({stacks: segments}))}
        maxValue={computeAxisMaximum(Math.max(...columns.map(sumSegments)))}
        barWidth={barWidth}
        spacing={slotWidth - barWidth}
        initialSpacing={(slotWidth - barWidth) / 2}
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
