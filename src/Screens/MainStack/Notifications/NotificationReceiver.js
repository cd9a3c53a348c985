import {useContext, useEffect, useEffectEvent} from 'react';
import {useSelector, useStore} from 'react-redux';
import {AccountContext} from '@providers/AccountContext';
import {
  usePlatformServices,
  useSessionManager,
} from '@providers/RuntimeContext';
import {selectIsShared} from '@redux/Slices/sessionSlice';
import {startReadMarkerSender} from '@sync/notificationReads';
import {startDelivery} from './startDelivery';
import {useNotificationOpener} from './useNotificationOpener';

/**
 * Delivers the signed-in user's notifications, and opens the record of one that is pressed.
 * A shared device delivers none, because the system would show them to whoever holds it next.
 */
const NotificationReceiver = () => {
  const {account} = useContext(AccountContext);
  const store = useStore();
  const isShared = useSelector(selectIsShared);
  const sessionManager = useSessionManager();
  const platformServices = usePlatformServices();
  const openNotification = useNotificationOpener();

  useEffect(() => {
    platformServices.permissions.requestPermission('notifications');
    if (isShared) {
      return undefined;
    }
    const {pauseDelivery, endDelivery} = startDelivery({
      account,
      platformServices,
    });
    const unsubscribe = sessionManager.subscribeToSignOut(endDelivery);
    return () => {
      unsubscribe();
      const {isExpired, roster} = store.getState().session;
      if (isExpired || roster) {
        endDelivery();
      } else {
        pauseDelivery();
      }
    };
  }, [account, isShared, platformServices, sessionManager, store]);

  useEffect(() => startReadMarkerSender(account), [account]);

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
