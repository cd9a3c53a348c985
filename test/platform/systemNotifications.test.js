import './support/browserGlobals';
import './support/nativeModules';
import {createSystemNotifications as createStandIn} from '../../dev/standIns/systemNotifications';
import {createSystemNotifications as createAdapter} from '../../src/platform/systemNotifications';

const buildNotification = id => ({
  id,
  title: 'Check due',
  body: 'Circular saw',
  data: {userId: 'sam'},
});

jest.useFakeTimers({now: new Date('2030-06-14T08:00:00Z')});
global.parent = global.window;

describe.each([
  ['adapter', createAdapter()],
  ['stand-in', createStandIn()],
])('the %s', (_name, notifications) => {
  beforeEach(() => notifications.cancelAllNotifications());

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

  test('cancels a notification by its id', async () => {
    await notifications.showNotification(buildNotification('displayed'));

    await notifications.cancelNotification('displayed');

    expect(await notifications.listNotifications()).toEqual([]);
  });
});
