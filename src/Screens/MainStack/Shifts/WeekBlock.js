import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {useTheme} from '@providers/ThemeProvider';
import {formatTime} from '@utils/dates';
import {formatShiftTimes} from './shiftTimes';

/** A block of weekBlocks.js: part of one shift, or a head count. */
const WeekBlock = ({block, hourHeight, isTinted}) => {
  const {t} = useTranslation();
  const {colors, fills} = useTheme();
  const {day, startHour, endHour, shift, personCount} = block;
  const {background, foreground} = isTinted
    ? {background: colors.tint, foreground: colors.text}
    : fills.primary;
  const description = shift
    ? formatShiftTimes(shift, shift.timeZone)
    : t('shifts.coverage', {count: personCount, startHour, endHour});

  return (
    <View
      accessible
      role="img"
      aria-label={`${moment(day).format('dddd')}, ${description}`}
      style={[
        styles.block,
        {
          top: startHour * hourHeight,
          height: (endHour - startHour) * hourHeight - 2,
          backgroundColor: background,
        },
      ]}>
      {shift ? (
        [shift.start, shift.end].map(instant => (
          <AppText
            key={instant}
            variant="emphasis"
            color={foreground}
            allowFontScaling={false}
            style={styles.time}>
            {formatTime(instant, shift.timeZone)}
          </AppText>
        ))
      ) : (
        <>
          <Icon name="account" size={14} color={foreground} />
          <AppText variant="link" color={foreground} allowFontScaling={false}>
            {personCount}
          </AppText>
        </>
      )}
    </View>
  );
};

export default WeekBlock;

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    left: 2,
    right: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 6,
    // A press goes to the calendar's cell, so the whole column of a day is one target.
    pointerEvents: 'none',
  },
  time: {fontSize: 11, lineHeight: 16},
});
