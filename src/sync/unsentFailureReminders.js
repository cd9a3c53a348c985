import i18n from '@translations/i18n';
import {getDeviceTime} from '@utils/clock';
import {coalesceCalls} from '@utils/coalesceCalls';

const UNSENT_FAILURE_KIND = 'unsent_failure';
export const REMINDER_DELAYS_MINUTES = [5, 60, 4 * 60, 24 * 60];

const getReminderId = delayMinutes => `${UNSENT_FAILURE_KIND}:${delayMinutes}`;

/**
 * Keeps system notifications scheduled while any user of this device has an unsent failure. They name
 * no person or asset, because they outlive a sign-out. Returns a function that resolves once they are current.
 */
export const startUnsentFailureReminders = ({
  deviceSync,
  platformServices: {backgroundTask, systemNotifications},
}) => {
  let failureCount = null;
  // Null at launch, when an earlier process may have left reminders, or a force-stop cancelled their alarms.
  let appliedCount = null;

  const scheduleReminder = delayMinutes =>
    systemNotifications.scheduleNotification(
      {
        id: getReminderId(delayMinutes),
        title: i18n.t('sync.unsentFailure.title'),
        body: i18n.t('sync.unsentFailure.body'),
        data: {kind: UNSENT_FAILURE_KIND},
      },
      getDeviceTime() + delayMinutes * 60000,
    );

  const cancelReminder = delayMinutes =>
    systemNotifications.cancelNotification(getReminderId(delayMinutes));

  const applyFailureCount = coalesceCalls(async () => {
    const count = failureCount;
    if (count === 0 && appliedCount !== 0) {
      await Promise.all(REMINDER_DELAYS_MINUTES.map(cancelReminder));
    } else if (count > (appliedCount ?? 0)) {
      await Promise.all([
        ...REMINDER_DELAYS_MINUTES.map(scheduleReminder),
        backgroundTask.requestEarlyRun(),
      ]);
    }
    appliedCount = count;
  });

  deviceSync.subscribeToUnsentFailures(count => {
    failureCount = count;
    // If it fails, the next change or background run repeats it.
    applyFailureCount().catch(() => {});
  });

  return applyFailureCount;
};
