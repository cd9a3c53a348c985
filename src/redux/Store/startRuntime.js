import {startUnsentFailureReminders} from '@sync/unsentFailureReminders';
import {createRuntime} from './createRuntime';

/**
 * Call it once, when the bundle loads. The screens and the background task share the runtime,
 * because two would send the same outbox and overwrite each other's tokens.
 */
export const startRuntime = ({apiUrl, platformServices}) => {
  const runtime = createRuntime({apiUrl, platformServices});
  const {deviceSync, synchroniseDevice} = runtime.sessionManager;
  const updateReminders = startUnsentFailureReminders({
    deviceSync,
    platformServices,
  });
  // The system may suspend the process as soon as the task has settled.
  platformServices.backgroundTask.registerTask(() =>
    synchroniseDevice().finally(updateReminders),
  );
  return runtime;
};
