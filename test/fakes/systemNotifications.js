import {createListenerSet} from '@utils/createListenerSet';

export const createFakeSystemNotifications = () => {
  const pressListeners = createListenerSet();
  let notifications = [];

  const cancelNotification = async id => {
    notifications = notifications.filter(
      notification => notification.id !== id,
    );
  };

  const scheduleNotification = async (notification, showAtMs) => {
    await cancelNotification(notification.id);
    notifications.push({...notification, showAtMs});
  };

  return {
    hasPermission: async () => true,
    scheduleNotification,
    showNotification: notification =>
      scheduleNotification(notification, Date.now()),
    listNotifications: async () =>
      notifications.map(({id, data}) => ({id, userId: data.userId})),
    cancelNotification,
    subscribeToPresses: pressListeners.addListener,
    listDisplayed: () =>
      notifications.filter(({showAtMs}) => showAtMs <= Date.now()),
    listScheduled: () =>
      notifications.filter(({showAtMs}) => showAtMs > Date.now()),
  };
};
