import {createAlertScheduler} from '@sync/alerts/alertScheduler';
import {startUnsentFailureReminders} from '@sync/unsentFailureReminders';
import {createRuntime} from './createRuntime';

/**
 * Call it once, when the bundle loads. The screens and the background task share the runtime,
 * because two would send the same outbox and overwrite each other's tokens.
 */
export const startRuntime = ({apiUrl, platformServices}) => {
  const runtime = createRuntime({apiUrl, platformServices});
  const {deviceSync, getPersonalDatabase, synchroniseDevice} =
    runtime.sessionManager;
  const updateFailureReminders = startUnsentFailureReminders({
    deviceSync,
    platformServices,
  });

  const updateUserAlerts = async () => {
    const database = getPersonalDatabase();
    if (database) {
      const {systemNotifications} = platformServices;
      await createAlertScheduler({
        database,
        systemNotifications,
      }).updateAlerts();
    }
  };

  // The system may suspend the process as soon as the task has settled.
  platformServices.backgroundTask.registerTask(() =>
    synchroniseDevice().finally(updateFailureReminders).then(updateUserAlerts),
  );
  return runtime;
};
