import {AppState, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

// Neither system allows a shorter interval.
const INTERVAL_MINUTES = 15;
// The library ignores a job that starts within 1 s of being scheduled.
const EARLY_RUN_DELAY_MS = 10000;
const ANDROID_JOB_OPTIONS = {
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  startOnBoot: true,
  stopOnTerminate: false,
};

const isAppActive = () => AppState.currentState === 'active';

const waitUntilActive = () =>
  new Promise(resolve => {
    const subscription = AppState.addEventListener('change', () => {
      if (isAppActive()) {
        subscription.remove();
        resolve();
      }
    });
  });

// On Android, scheduling a job ends its current run, so nothing is scheduled from the background.
export const backgroundTask = {
  /** Makes the system call `runTask()` while the app is in the background or closed. Call it when the bundle loads. */
  async registerTask(runTask) {
    const handleRun = async taskId => {
      // The next run repeats whatever has failed.
      await Promise.allSettled([runTask()]);
      BackgroundFetch.finish(taskId);
    };

    if (Platform.OS === 'android') {
      BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
        timeout ? BackgroundFetch.finish(taskId) : handleRun(taskId),
      );
      if (!isAppActive()) {
        await waitUntilActive();
      }
    }
    // It rejects while Background App Refresh is off, which `getAvailability` reports.
    await Promise.allSettled([
      BackgroundFetch.configure(
        {...ANDROID_JOB_OPTIONS, minimumFetchInterval: INTERVAL_MINUTES},
        handleRun,
        BackgroundFetch.finish,
      ),
    ]);
  },

  /** Asks Android for one more run as soon as there is a connection. iOS has no such request. */
  async requestEarlyRun() {
    if (Platform.OS === 'android' && isAppActive()) {
      await BackgroundFetch.scheduleTask({
        ...ANDROID_JOB_OPTIONS,
        taskId: 'earlyRun',
        delay: EARLY_RUN_DELAY_MS,
      });
    }
  },

  /** @returns {Promise<'periodic' | 'discretionary' | 'disabled'>} `discretionary` means that no run is promised */
  async getAvailability() {
    if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
      return 'disabled';
    }
    return Platform.OS === 'android' ? 'periodic' : 'discretionary';
  },
};
