import {LineChart} from 'react-native-gifted-charts';
import {useTheme} from '@providers/ThemeProvider';
import {buildAxisProps} from './axes';
import ChartFrame from './ChartFrame';

/** @param {{label: string, value: number, isDanger?: boolean}[]} props.points evenly spaced */
const TrendChart = ({points, minimum, maximum, description}) => {
  const {colors} = useTheme();

  const renderPlot = plotWidth => (
    <LineChart
      {...buildAxisProps(colors, plotWidth)}
      data={points.map(({value, isDanger}) => ({
        value,
        dataPointColor: isDanger ? colors.danger : colors.link,
      }))}
      yAxisOffset={minimum}
      maxValue={maximum - minimum}
      spacing={plotWidth / points.length}
      initialSpacing={plotWidth / points.length / 2}
      color={colors.link}
      thickness={2.5}
      dataPointsRadius={4.5}
    />
  );

  return (
    <ChartFrame
      description={description}
      labels={points.map(({label}) => label)}
      renderPlot={renderPlot}
    />
  );
};

export default TrendChart;
