import './support/browserGlobals';
import './support/nativeModules';
import {AppState, NativeModules, Platform} from 'react-native';
import {updateControls} from '../../dev/preview/controls';
import {backgroundTask as standIn} from '../../dev/standIns/backgroundTask';
import {backgroundTask as adapter} from '../../src/platform/backgroundTask';

const {system, startRun, expireRun} = NativeModules.RNBackgroundFetch;

const flushPromises = () => new Promise(setImmediate);
const runForever = () => new Promise(() => {});

beforeEach(() => {
  AppState.currentState = 'active';
  system.isAllowed = true;
  system.jobsById.clear();
});

describe.each([
  ['adapter', adapter, startRun],
  [
    'stand-in',
    standIn,
    () => dispatchEvent(new Event('kitproof:backgroundRun')),
  ],
])('the %s', (_name, backgroundTask, startSystemRun) => {
  test('calls the task once for a run', async () => {
    const runTask = jest.fn(async () => {});
    await backgroundTask.registerTask(runTask);

    startSystemRun();

    expect(runTask).toHaveBeenCalledTimes(1);
  });

  test('reports that the user has turned background runs off', async () => {
    system.isAllowed = false;
    updateControls({backgroundTask: 'disabled'});
    await backgroundTask.registerTask(runForever);

    expect(await backgroundTask.getAvailability()).toBe('disabled');
  });
});

describe.each([true, false])('with hasActivity %s, a run', hasActivity => {
  test.each([
    ['continues while its task is pending', runForever, true],
    ['finishes when its task resolves', async () => {}, false],
    [
      'finishes when its task rejects',
      () => Promise.reject(new Error('No connection.')),
      false,
    ],
  ])('%s', async (_description, runTask, isRunning) => {
    await adapter.registerTask(runTask);

    startRun({hasActivity});
    await flushPromises();

    expect(system.isRunning).toBe(isRunning);
  });

  test('finishes when its time expires', async () => {
    await adapter.registerTask(runForever);
    startRun({hasActivity});

    expireRun({hasActivity});

    expect(system.isRunning).toBe(false);
  });
});

test('the job waits for a connection, and outlives the app and a reboot', async () => {
  await adapter.registerTask(runForever);

  expect([...system.jobsById.values()]).toEqual([
    {
      enableHeadless: true,
      minimumFetchInterval: 15,
      requiredNetworkType: 1,
      startOnBoot: true,
      stopOnTerminate: false,
    },
  ]);
});

describe('after a launch in the background', () => {
  beforeEach(() => {
    AppState.currentState = 'background';
    AppState.addEventListener.mockClear();
    adapter.registerTask(runForever);
  });

  test('Android schedules no job, which would end the current run', async () => {
    await adapter.requestEarlyRun();

    expect(system.jobsById.size).toBe(Platform.select({android: 0, ios: 1}));
  });

  test('the job is scheduled by the time the app is active', async () => {
    AppState.currentState = 'active';

    AppState.addEventListener.mock.lastCall?.[1]('active');
    await flushPromises();

    expect(system.jobsById.size).toBe(1);
  });
});

test('only Android schedules an early run', async () => {
  await adapter.requestEarlyRun();

  expect(system.jobsById.has('earlyRun')).toBe(Platform.OS === 'android');
});

test('only Android promises periodic runs', async () => {
  expect(await adapter.getAvailability()).toBe(
    Platform.select({android: 'periodic', ios: 'discretionary'}),
  );
});
