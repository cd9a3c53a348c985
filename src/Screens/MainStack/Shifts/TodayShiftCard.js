import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '@components/Cards/Card';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {SHIFT_ROUTES} from './routeNames';
import {formatShiftTimes} from './shiftTimes';
import {useTodayShift} from './useTodayShift';

const TodayShiftCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(buildStyles);
  const {foreground} = useTheme().fills.primary;
  const todayShift = useTodayShift();

  if (!todayShift) {
    return null;
  }
  const {shift, site, phase} = todayShift;
  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate(SHIFT_ROUTES.USER_SHIFTS, {id: shift.userId})
      }>
      <View style={styles.iconCircle}>
        <Icon name="calendar-clock" size={20} color={foreground} />
      </View>
      <View style={styles.texts}>
        <AppText variant="cardTitle" color={foreground}>
          {t(`shifts.today.${phase}`, {
            times: formatShiftTimes(shift, site?.timeZone),
          })}
        </AppText>
        <AppText variant="secondary" color={foreground} numberOfLines={2}>
          {site?.name}
        </AppText>
      </View>
      <Icon name="chevron-right" color={foreground} />
    </Card>
  );
};

export default TodayShiftCard;

const buildStyles = ({fills}) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      borderColor: fills.primary.background,
      backgroundColor: fills.primary.background,
    },
    iconCircle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 38,
      height: 38,
      borderRadius: 19,
      backgroundColor: `${fills.primary.foreground}33`,
    },
    texts: {flex: 1},
  });
