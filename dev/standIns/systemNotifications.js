import {getControls} from '../preview/controls';
import {subscribeToWindow} from './subscribeToWindow';

const NOTIFICATIONS_KEY = 'kitproof.notifications';
const PRESS_KEY = 'kitproof.notificationPress';
const PRESS_EVENT = 'kitproof:notificationPress';
const POLL_INTERVAL_MS = 500;
const BANNER_DURATION_MS = 8000;
const BANNER_STYLE =
  'position:fixed;top:16px;right:16px;width:320px;padding:14px;border:0;border-radius:14px;cursor:pointer;' +
  'background:#2E2929;color:#FFF;font:14px/1.4 system-ui;text-align:left;white-space:pre-line';

const readNotifications = () =>
  JSON.parse(localStorage.getItem(NOTIFICATIONS_KEY)) ?? [];

const writeNotifications = notifications =>
  localStorage.setItem(NOTIFICATIONS_KEY, JSON.stringify(notifications));

const removeNotification = id =>
  writeNotifications(readNotifications().filter(stored => stored.id !== id));

export const reportPress = data => {
  localStorage.setItem(PRESS_KEY, JSON.stringify(data));
  window.dispatchEvent(new Event(PRESS_EVENT));
};

/** The banner belongs to the simulated system, so it is drawn on the page around the device. */
const showBanner = ({title, body, data}) => {
  const banner = window.parent.document.createElement('button');
  banner.style.cssText = BANNER_STYLE;
  banner.textContent = `${title}\n${body}`;
  banner.addEventListener('click', () => {
    banner.remove();
    reportPress(data);
  });
  window.parent.document.body.append(banner);
  window.parent.setTimeout(() => banner.remove(), BANNER_DURATION_MS);
};

const showNotification = async notification => {
  if (!getControls().notificationsPermission) {
    return;
  }
  writeNotifications([
    ...readNotifications(),
    {...notification, isDisplayed: true},
  ]);
  if (window.parent !== window) {
    showBanner(notification);
  }
};

const showDueNotifications = () =>
  readNotifications()
    .filter(({isDisplayed, showAtMs}) => !isDisplayed && showAtMs <= Date.now())
    .forEach(notification => {
      removeNotification(notification.id);
      showNotification(notification);
    });

export const createSystemNotifications = () => {
  setInterval(showDueNotifications, POLL_INTERVAL_MS);
  return {
    hasPermission: async () => getControls().notificationsPermission,
    showNotification,
    scheduleNotification: async (notification, showAtMs) =>
      writeNotifications([
        ...readNotifications().filter(({id}) => id !== notification.id),
        {...notification, showAtMs, isDisplayed: false},
      ]),
    listNotifications: async () =>
      readNotifications().map(({id, data}) => ({id, userId: data.userId})),
    cancelNotification: async id => removeNotification(id),
    subscribeToPresses(listener) {
      const consumePress = () => {
        const data = JSON.parse(localStorage.getItem(PRESS_KEY));
        localStorage.removeItem(PRESS_KEY);
        if (data) {
          listener(data);
        }
      };
      consumePress();
      return subscribeToWindow([PRESS_EVENT], consumePress);
    },
  };
};
