import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import IconButton from '@components/Buttons/IconButton';
import {ROUTES} from '@constants/routeNames';
import {countUnreadNotifications} from '@sync/queries/notifications';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

const NotificationBell = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useLocalQuery(countUnreadNotifications);
  return (
    <IconButton
      icon="bell-outline"
      label={
        count
          ? t('notifications.unreadCount', {count})
          : t('routes.NotificationList')
      }
      badgeCount={count}
      onPress={() => navigation.navigate(ROUTES.NOTIFICATION_LIST)}
    />
  );
};

export default NotificationBell;
