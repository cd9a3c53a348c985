import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useReadNotificationsMutation} from '@api/notificationsApi';
import {useSyncEngine} from '@providers/AccountContext';
import {countUnreadNotifications} from '@sync/queries/notifications';

/** Marks the notifications about `recordId` as read when its screen is opened, so they are not e-mailed. */
export const useReadOnView = recordId => {
  const {database} = useSyncEngine();
  const isFocused = useIsFocused();
  const [readNotifications] = useReadNotificationsMutation();

  useEffect(() => {
    if (isFocused) {
      countUnreadNotifications(database, recordId).then(
        count => count > 0 && readNotifications(recordId),
      );
    }
  }, [database, isFocused, readNotifications, recordId]);
};
