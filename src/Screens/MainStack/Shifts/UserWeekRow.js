import moment from 'moment';
import {StyleSheet, View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import AppText from '@components/Text/AppText';
import {useStyles} from '@providers/ThemeProvider';
import {formatTime} from '@utils/dates';
import {formatShiftTimes} from './shiftTimes';

export const WEEK_ROW_PADDING = 6;
const MAX_TIME_FONT_SCALE = 1.15;

const describeShift = shift =>
  `${moment(shift.day).format('dddd')} ${formatShiftTimes(shift, shift.timeZone)}`;

/** `row` is a result of `buildUserRows`. A shift is drawn on the day of its start. */
const UserWeekRow = ({row: {name, shifts}, days, onPress}) => {
  const styles = useStyles(buildStyles);
  const renderShift = shift => (
    <View key={shift.id} style={styles.shift}>
      {[shift.start, shift.end].map(instant => (
        <AppText
          key={instant}
          variant="emphasis"
          color="text"
          maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
          style={styles.time}>
          {formatTime(instant, shift.timeZone)}
        </AppText>
      ))}
    </View>
  );

  return (
    <Touchable
      aria-label={[name, ...shifts.map(describeShift)].join(', ')}
      style={styles.row}
      onPress={onPress}>
      <AppText variant="label" style={styles.name}>
        {name}
      </AppText>
      <View style={styles.days}>
        {days.map(day => (
          <View key={day} style={styles.day}>
            {shifts.filter(shift => shift.day === day).map(renderShift)}
          </View>
        ))}
      </View>
    </Touchable>
  );
};

export default UserWeekRow;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    row: {
      gap: 4,
      paddingHorizontal: WEEK_ROW_PADDING,
      paddingTop: 8,
      paddingBottom: 10,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    name: {paddingHorizontal: 10},
    days: {flexDirection: 'row'},
    day: {width: `${100 / 7}%`, gap: 2, paddingHorizontal: 2},
    shift: {
      alignItems: 'center',
      paddingVertical: 3,
      borderRadius: 6,
      backgroundColor: colors.tint,
    },
    time: {fontSize: 12, lineHeight: 16},
  });
