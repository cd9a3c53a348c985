import {Platform} from 'react-native';
import notifyKit, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import {THEMES} from '@constants/themes';
import i18n from '@translations/i18n';

/** @typedef {{id: string, title: string, body: string, data: Record<string, string>}} SystemNotification */

// The library rejects a timestamp that has passed, and iOS truncates one to whole seconds.
const MIN_TRIGGER_DELAY_MS = 2000;

// On Android the library parses text as HTML.
const encodeText = text =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;

const buildNativeNotification = async ({id, title, body, data}) => ({
  id,
  title: encodeText(title),
  body: encodeText(body),
  data,
  android: {
    channelId: await notifyKit.createChannel({
      id: 'alerts',
      name: i18n.t('notifications.channelName'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
    smallIcon: 'ic_notification',
    color: THEMES.light.colors.primary,
    pressAction: {id: 'default'},
  },
  ios: {sound: 'default'},
});

const readIdentity = ({notification}) => ({
  id: notification.id,
  userId: notification.data?.userId,
});

/** Create it when the bundle loads: the library needs its background handler before the first render. */
export const createSystemNotifications = () => {
  let pressListener = null;
  let pendingPress = null;
  // iOS reports a press that launched the app as an event.
  let isLaunchPressUnread = Platform.OS === 'android';

  const reportPress = ({data}) => {
    pendingPress = pressListener ? null : data;
    pressListener?.(data);
  };

  const handleEvent = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  };

  notifyKit.onForegroundEvent(handleEvent);
  notifyKit.onBackgroundEvent(handleEvent);

  return {
    /** Unlike a permission request, this never prompts. */
    async hasPermission() {
      const {authorizationStatus} = await notifyKit.getNotificationSettings();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    /** @param {SystemNotification} notification */
    showNotification: async notification =>
      notifyKit.displayNotification(
        await buildNativeNotification(notification),
      ),

    /** @param {SystemNotification} notification replaces a scheduled one with the same `id` */
    scheduleNotification: async (notification, showAtMs) =>
      notifyKit.createTriggerNotification(
        await buildNativeNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Math.max(showAtMs, Date.now() + MIN_TRIGGER_DELAY_MS),
          // An exact alarm needs a permission that Android denies by default.
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        },
      ),

    /** Resolves to the `{id, userId}` of each notification that is scheduled or still displayed. */
    async listNotifications() {
      const scheduled = await notifyKit.getTriggerNotifications();
      const displayed = await notifyKit.getDisplayedNotifications();
      return [...scheduled, ...displayed].map(readIdentity);
    },

    cancelNotification: id => notifyKit.cancelNotification(id),

    /** Calls `listener(data)` for the press that launched the app and for each later one. */
    subscribeToPresses(listener) {
      pressListener = listener;
      if (pendingPress) {
        reportPress({data: pendingPress});
      }
      // The library reads the activity's intent, so a second call would repeat an old press.
      if (isLaunchPressUnread) {
        isLaunchPressUnread = false;
        notifyKit
          .getInitialNotification()
          .then(launch => launch && reportPress(launch.notification));
      }
      return () => {
        pressListener = null;
      };
    },
  };
};
