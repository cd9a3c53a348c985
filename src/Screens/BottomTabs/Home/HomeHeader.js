import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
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

const getGreetingKey = hour => {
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

  return (
    <ScreenHeader
      leading="none"
      overline={now.format('dddd D MMMM')}
      title={t(
        isNewOrganisation ? 'home.welcome' : getGreetingKey(now.hour()),
        {firstName},
      )}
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
