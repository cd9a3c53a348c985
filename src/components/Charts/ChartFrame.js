import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '@components/Text/AppText';
import {
  AXIS_TEXT_STYLE,
  CHART_HEIGHT,
  positionLabels,
  X_LABEL_WIDTH,
  Y_LABEL_WIDTH,
} from './axes';

/**
 * Measures the width for `renderPlot(plotWidth)` and draws the x-axis `labels`, which
 * react-native-gifted-charts would truncate to the width of one bar.
 * @param props.description the text alternative
 */
const ChartFrame = ({description, labels, renderPlot}) => {
  const [plotWidth, setPlotWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.frame}
      onLayout={({nativeEvent}) =>
        setPlotWidth(nativeEvent.layout.width - Y_LABEL_WIDTH)
      }>
      {plotWidth > 0 && (
        <View aria-hidden style={styles.plot}>
          {renderPlot(plotWidth)}
          {positionLabels(labels, plotWidth).map(({text, centre}) => (
            <AppText
              key={centre}
              variant="secondary"
              align="center"
              allowFontScaling={false}
              numberOfLines={1}
              style={[
                styles.label,
                {left: Y_LABEL_WIDTH + centre - X_LABEL_WIDTH / 2},
              ]}>
              {text}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
};

export default ChartFrame;

const styles = StyleSheet.create({
  frame: {height: CHART_HEIGHT},
  // Out of the layout flow, so the frame can shrink when the device rotates.
  plot: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    pointerEvents: 'none',
  },
  label: {
    ...AXIS_TEXT_STYLE,
    position: 'absolute',
    bottom: 0,
    width: X_LABEL_WIDTH,
  },
});
