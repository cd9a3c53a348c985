import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import ScreenHeader from '@components/Header/ScreenHeader';
import Avatar from '@components/Icons/Avatar';
import {ROUTES} from '@constants/routeNames';
import {TOUCH_TARGET} from '@constants/sizing';
import {useCurrentUser} from '@providers/AccountContext';
import NotificationBell from '@screens/MainStack/Notifications/NotificationBell';
import SyncStatusButton from '@screens/MainStack/Sync/SyncStatusButton';
import {getLocalMoment} from '@utils/dates';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';

// In a narrower window, "Good evening, Sam" wraps beside the three buttons.
const MIN_FULL_GREETING_WIDTH = 375;

const getGreetingKey = ({hour, isNarrow, isNewOrganisation}) => {
  if (isNarrow) {
    return 'home.shortGreeting';
  }
  if (isNewOrganisation) {
    return 'home.welcome';
  }
  if (hour < 12) {
    return 'home.morning';
  }
  return hour < 18 ? 'home.afternoon' : 'home.evening';
};

const HomeHeader = ({isNewOrganisation}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name} = useCurrentUser();
  const now = getLocalMoment(useCurrentMinute());
  const [firstName] = name.split(' ');
  const {width, fontScale} = useWindowDimensions();
  const greetingKey = getGreetingKey({
    hour: now.hour(),
    isNarrow: width < MIN_FULL_GREETING_WIDTH * fontScale,
    isNewOrganisation,
  });

  return (
    <ScreenHeader
      leading="none"
      overline={now.format('dddd D MMMM')}
      title={t(greetingKey, {firstName})}
      actions={
        <>
          <SyncStatusButton />
          <NotificationBell />
          <Touchable
            aria-label={t('routes.Settings')}
            style={styles.avatar}
            onPress={() => navigation.navigate(ROUTES.SETTINGS)}>
            <Avatar name={name} />
          </Touchable>
        </>
      }
    />
  );
};

export default HomeHeader;

const styles = StyleSheet.create({
  avatar: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
