import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSyncEngine} from '@providers/AccountContext';
import {markNotificationsRead} from '@sync/notificationReads';

/** Marks the notifications about `recordId` as read when its screen is opened, so they are not e-mailed. */
export const useReadOnView = recordId => {
  const {database} = useSyncEngine();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      markNotificationsRead(database, recordId);
    }
  }, [database, isFocused, recordId]);
};
