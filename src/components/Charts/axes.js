import {FONT_FAMILIES} from '@constants/typography';

export const CHART_HEIGHT = 176;
export const Y_LABEL_WIDTH = 32;
export const X_LABEL_WIDTH = 46;
export const AXIS_TEXT_STYLE = {fontFamily: FONT_FAMILIES.body, fontSize: 12};

const PLOT_HEIGHT = 140;
const SECTION_COUNT = 2;
const STEP_MULTIPLIERS = [1, 2, 3, 4, 5, 6, 8, 10];

/** Returns a round maximum, at least `largestValue`, whose grid lines are at whole numbers. */
export const computeAxisMaximum = largestValue => {
  const minimumStep = Math.max(1, largestValue / SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const multiplier = STEP_MULTIPLIERS.find(
    candidate => candidate * magnitude >= minimumStep,
  );
  return multiplier * magnitude * SECTION_COUNT;
};

/** Returns the `{text, centre}` of evenly spaced labels that neither overlap nor repeat. */
export const positionLabels = (texts, plotWidth) => {
  const slotWidth = plotWidth / texts.length;
  const stride = Math.ceil(X_LABEL_WIDTH / slotWidth);
  return texts
    .map((text, index) => ({text, centre: (index + 0.5) * slotWidth}))
    .filter(
      ({text, centre}, index) =>
        index % stride === 0 &&
        text !== texts[index - stride] &&
        centre + X_LABEL_WIDTH / 4 <= plotWidth,
    );
};

const formatAxisValue = text =>
  Number(text) >= 1000 ? `${Number(text) / 1000}k` : text;

/** The props that `BarChart` and `LineChart` share. */
export const buildAxisProps = (colors, plotWidth) => ({
  width: plotWidth,
  height: PLOT_HEIGHT,
  endSpacing: 0,
  disableScroll: true,
  allowFontScaling: false,
  noOfSections: SECTION_COUNT,
  showFractionalValues: false,
  rulesType: 'solid',
  rulesColor: colors.border,
  xAxisColor: colors.border,
  xAxisLabelsHeight: 0,
  yAxisThickness: 0,
  yAxisLabelWidth: Y_LABEL_WIDTH,
  yAxisTextStyle: {
    ...AXIS_TEXT_STYLE,
    width: Y_LABEL_WIDTH,
    color: colors.secondaryText,
  },
  formatYLabel: formatAxisValue,
});
