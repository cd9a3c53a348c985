import {AppRegistry, DeviceEventEmitter, Platform} from 'react-native';

const PERIODIC_TASK_ID = 'react-native-background-fetch';
const STATUS_DENIED = 1;
const STATUS_AVAILABLE = 2;

/** Follows RNBackgroundFetchModule.java, RNBackgroundFetch.mm and their library, TSBackgroundFetch. */
export const createBackgroundFetchModule = () => {
  const registerHeadlessTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation(() => {});
  const system = {isAllowed: true, isRunning: false, jobsById: new Map()};

  /** Without an activity, Android delivers the event to the headless task. */
  const sendEvent = ({hasActivity = true, timeout}) => {
    const event = {taskId: PERIODIC_TASK_ID, timeout};
    if (Platform.OS === 'android' && !hasActivity) {
      const [, getTask] = registerHeadlessTask.mock.calls.findLast(
        ([name]) => name === 'BackgroundFetch',
      );
      getTask()(event);
    } else {
      DeviceEventEmitter.emit('fetch', event);
    }
  };

  return {
    system,
    startRun(options) {
      system.isRunning = true;
      sendEvent({...options, timeout: false});
    },
    expireRun: options => sendEvent({...options, timeout: true}),

    status: async () => (system.isAllowed ? STATUS_AVAILABLE : STATUS_DENIED),
    async configure(options) {
      if (Platform.OS === 'ios' && !system.isAllowed) {
        throw new Error(String(STATUS_DENIED));
      }
      system.jobsById.set(PERIODIC_TASK_ID, options);
    },
    scheduleTask: async options => system.jobsById.set(options.taskId, options),
    finish(taskId) {
      system.isRunning &&= taskId !== PERIODIC_TASK_ID;
    },
  };
};
