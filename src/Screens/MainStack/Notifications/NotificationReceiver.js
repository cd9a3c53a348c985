import {useContext, useEffect, useEffectEvent} from 'react';
import {useStore} from 'react-redux';
import {AccountContext} from '@providers/AccountContext';
import {
  usePlatformServices,
  useSessionManager,
} from '@providers/RuntimeContext';
import {startDelivery} from './delivery/startDelivery';
import {useNotificationOpener} from './useNotificationOpener';

/** Delivers the signed-in user's notifications, and opens the record of one that is pressed. */
const NotificationReceiver = () => {
  const {account} = useContext(AccountContext);
  const store = useStore();
  const sessionManager = useSessionManager();
  const platformServices = usePlatformServices();
  const openNotification = useNotificationOpener();

  useEffect(() => {
    platformServices.permissions.requestPermission('notifications');
    const {pauseDelivery, endDelivery} = startDelivery({
      account,
      platformServices,
    });
    const unsubscribe = sessionManager.subscribeToSignOut(endDelivery);
    return () => {
      unsubscribe();
      if (store.getState().session.isExpired) {
        endDelivery();
      } else {
        pauseDelivery();
      }
    };
  }, [account, platformServices, sessionManager, store]);

  const handlePress = useEffectEvent(data => {
    if (data.userId === account.userId) {
      openNotification({...data, refCount: Number(data.refCount)});
    }
  });
  useEffect(
    () =>
      platformServices.systemNotifications.subscribeToPresses(data =>
        handlePress(data),
      ),
    [platformServices],
  );

  return null;
};

export default NotificationReceiver;
