import './support/browserGlobals';
import './support/nativeModules';
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {EventType} from 'react-native-notify-kit';
import {
  createSystemNotifications as createStandIn,
  reportPress as pressBanner,
} from '../../dev/standIns/systemNotifications';
import {createSystemNotifications as createAdapter} from '../../src/platform/systemNotifications';

const buildNotification = id => ({
  id,
  title: 'Check due',
  body: 'Circular saw',
  data: {userId: 'sam'},
});

const pressNativeNotification = data =>
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.PRESS,
    detail: {notification: {data}},
  });

jest.useFakeTimers({now: new Date('2030-06-14T08:00:00Z')});
global.parent = global.window;

describe.each([
  ['adapter', createAdapter(), pressNativeNotification],
  ['stand-in', createStandIn(), pressBanner],
])('the %s', (_name, notifications, pressNotification) => {
  beforeEach(() => NativeModules.NotifeeApiModule.cancelAllNotifications());

  test('lists scheduled and displayed notifications with their user', async () => {
    await notifications.scheduleNotification(
      buildNotification('scheduled'),
      Date.now() + 60000,
    );
    await notifications.showNotification(buildNotification('displayed'));

    expect(await notifications.listNotifications()).toEqual([
      {id: 'scheduled', userId: 'sam'},
      {id: 'displayed', userId: 'sam'},
    ]);
  });

  test('schedules a notification whose time has just passed', async () => {
    await notifications.scheduleNotification(
      buildNotification('late'),
      Date.now() - 1,
    );

    expect(await notifications.listNotifications()).toEqual([
      {id: 'late', userId: 'sam'},
    ]);
  });

  test('replaces a scheduled notification that has the same id', async () => {
    const notification = buildNotification('reminder');
    await notifications.scheduleNotification(notification, Date.now() + 60000);

    await notifications.scheduleNotification(notification, Date.now() + 90000);

    expect(await notifications.listNotifications()).toHaveLength(1);
  });

  test('reports a press to its subscriber', () => {
    const listener = jest.fn();
    const unsubscribe = notifications.subscribeToPresses(listener);

    pressNotification({userId: 'sam'});
    unsubscribe();

    expect(listener.mock.calls).toEqual([[{userId: 'sam'}]]);
  });

  test('reports an earlier press only to the first subscriber', () => {
    const listener = jest.fn();
    pressNotification({userId: 'sam'});

    const unsubscribe = notifications.subscribeToPresses(listener);
    unsubscribe();
    notifications.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([[{userId: 'sam'}]]);
  });

  test('cancels a notification by its id', async () => {
    await notifications.showNotification(buildNotification('displayed'));

    await notifications.cancelNotification('displayed');

    expect(await notifications.listNotifications()).toEqual([]);
  });
});

test('the press in the intent of an Android activity is reported to one subscriber only', async () => {
  NativeModules.NotifeeApiModule.getInitialNotification.mockResolvedValue({
    notification: buildNotification('pressed'),
  });
  const notifications = createAdapter();
  const listener = jest.fn();

  notifications.subscribeToPresses(listener);
  notifications.subscribeToPresses(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledTimes(Platform.select({android: 1, ios: 0}));
});
