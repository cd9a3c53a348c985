import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import AppText from '@components/Text/AppText';
import {useStyles, useTheme} from '@providers/ThemeProvider';

const MAX_FONT_SCALE = 1.2;

/** The seven days of the week. A dot marks a day on which a shift starts. */
const DayStrip = ({rota, onSelectDay, style}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const {foreground} = useTheme().fills.primary;

  return (
    <View
      role="radiogroup"
      aria-label={t('shifts.views.day')}
      style={[styles.strip, style]}>
      {rota.days.map(day => {
        const count =
          rota.list.items?.filter(shift => shift.day === day).length ?? 0;
        const isSelected = day === rota.selectedDay;
        const todayColor = day === rota.today ? 'link' : undefined;
        return (
          <Touchable
            key={day}
            role="radio"
            aria-label={`${moment(day).format('dddd D MMMM')}, ${t('shifts.count', {count})}`}
            aria-checked={isSelected}
            style={styles.day}
            onPress={() => onSelectDay(day)}>
            <AppText
              variant="badge"
              color={todayColor ?? 'secondaryText'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {moment(day).format('ddd')}
            </AppText>
            <View style={[styles.circle, isSelected && styles.filled]}>
              <AppText
                variant="cardTitle"
                color={isSelected ? foreground : todayColor}
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {moment(day).date()}
              </AppText>
            </View>
            <View style={[styles.dot, count > 0 && styles.filled]} />
          </Touchable>
        );
      })}
    </View>
  );
};

export default DayStrip;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    strip: {flexDirection: 'row'},
    day: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8},
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 32,
      height: 32,
      borderRadius: 16,
    },
    dot: {width: 5, height: 5, borderRadius: 3},
    filled: {backgroundColor: colors.primary},
  });
