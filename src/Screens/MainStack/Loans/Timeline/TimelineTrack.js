import {StyleSheet, View} from 'react-native';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {ALLOCATION_STYLES} from '../Bookings/allocationStyles';

const TRACK_HEIGHT = 28;
const BAR_INSET = 5;
const MAX_LABEL_FONT_SCALE = 1.2;

/** One bar for each allocation's `span`. Screen readers skip it, since the rows below it say the same. */
const TimelineTrack = ({days, allocations}) => {
  const {fills} = useTheme();
  const styles = useStyles(buildStyles);
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.row}>
        {days.map(day => (
          <AppText
            key={day.valueOf()}
            variant="badge"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.column}>
            {day.format('ddd[\n]D')}
          </AppText>
        ))}
      </View>
      <View style={[styles.row, styles.track]}>
        {days.map((day, index) => (
          <View
            key={day.valueOf()}
            style={[styles.column, index > 0 && styles.dividedColumn]}
          />
        ))}
        {allocations.map(({id, kind, span}) => (
          <View
            key={id}
            style={[
              styles.bar,
              {
                left: `${100 * span.start}%`,
                width: `${100 * (span.end - span.start)}%`,
                backgroundColor: fills[ALLOCATION_STYLES[kind].fill].background,
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
};

export default TimelineTrack;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    container: {gap: 4, paddingBottom: GAP},
    row: {flexDirection: 'row'},
    column: {flex: 1},
    dividedColumn: {borderLeftWidth: 1, borderColor: colors.border},
    track: {
      height: TRACK_HEIGHT,
      overflow: 'hidden',
      borderRadius: 8,
      backgroundColor: colors.page,
    },
    bar: {
      position: 'absolute',
      top: BAR_INSET,
      bottom: BAR_INSET,
      minWidth: 6,
      // The outline separates bars that touch or overlap.
      borderWidth: 1,
      borderColor: colors.page,
      borderRadius: 5,
    },
  });
