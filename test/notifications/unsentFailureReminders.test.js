import {startUnsentFailureReminders} from '@sync/unsentFailureReminders';
import {cancelUserNotifications} from '@utils/cancelUserNotifications';
import {createListenerSet} from '@utils/createListenerSet';
import {createFakeSystemNotifications} from '../fakes/systemNotifications';

const MINUTE_MS = 60000;

let systemNotifications;
let backgroundTask;

/** Returns a function that reports the number of unsent failures. */
const startProcess = () => {
  const {addListener, notifyListeners} = createListenerSet();
  const updateReminders = startUnsentFailureReminders({
    deviceSync: {subscribeToUnsentFailures: addListener},
    platformServices: {backgroundTask, systemNotifications},
  });
  return failureCount => {
    notifyListeners(failureCount);
    return updateReminders();
  };
};

const listDelaysInMinutes = () =>
  systemNotifications
    .listScheduled()
    .map(({showAtMs}) => (showAtMs - Date.now()) / MINUTE_MS);

beforeEach(() => {
  jest.useFakeTimers();
  systemNotifications = createFakeSystemNotifications();
  backgroundTask = {requestEarlyRun: jest.fn()};
});

describe('with an unsent failure', () => {
  let reportFailureCount;

  beforeEach(() => {
    reportFailureCount = startProcess();
    return reportFailureCount(1);
  });

  test('reminders are scheduled over a day', () => {
    expect(listDelaysInMinutes()).toEqual([5, 60, 240, 1440]);
  });

  test('an early background run is requested', () => {
    expect(backgroundTask.requestEarlyRun).toHaveBeenCalledTimes(1);
  });

  test('sending it removes displayed and scheduled reminders', async () => {
    jest.advanceTimersByTime(10 * MINUTE_MS);

    await reportFailureCount(0);

    expect(await systemNotifications.listNotifications()).toEqual([]);
  });

  test('a later process that finds it sent removes the reminders', async () => {
    await startProcess()(0);

    expect(await systemNotifications.listNotifications()).toEqual([]);
  });

  test('a second failure restarts the reminders', async () => {
    jest.advanceTimersByTime(10 * MINUTE_MS);

    await reportFailureCount(2);

    expect(listDelaysInMinutes()).toEqual([5, 60, 240, 1440]);
  });

  test('the reminders outlive a sign-out', async () => {
    await cancelUserNotifications(systemNotifications);

    expect(listDelaysInMinutes()).toEqual([5, 60, 240, 1440]);
  });
});
