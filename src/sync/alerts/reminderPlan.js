import {listMutedKinds} from '../queries/notifications';
import {REMINDER_DELAYS_MINUTES} from '../unsentFailureReminders';
import {buildAlerts} from './alerts';
import {listReminders} from './reminders';

// iOS keeps only the nearest 64 scheduled notifications of an app, and an unsent failure needs some of them.
const MAX_SCHEDULED_ALERT_COUNT = 64 - REMINDER_DELAYS_MINUTES.length;

/**
 * Returns the nearest future reminders for the open assignments and loans of `user`.
 * @param {Set<string>} options.shownKeys reminders that this device has already shown
 * @returns {Promise<import('./alerts').Alert[]>}
 */
export const planReminderAlerts = async (
  database,
  {user, nowMs, shownKeys},
) => {
  const mutedKinds = await listMutedKinds(database);
  const remindersByTime = new Map();
  for (const reminder of await listReminders(database, user, nowMs)) {
    const {kind, showAtMs, deduplicationKey} = reminder;
    if (
      showAtMs > nowMs &&
      !mutedKinds.includes(kind) &&
      !shownKeys.has(deduplicationKey)
    ) {
      remindersByTime.set(showAtMs, [
        ...(remindersByTime.get(showAtMs) ?? []),
        reminder,
      ]);
    }
  }
  return [...remindersByTime]
    .sort(([firstMs], [secondMs]) => firstMs - secondMs)
    .flatMap(([showAtMs, reminders]) =>
      buildAlerts(reminders, {userId: user.id, showAtMs}),
    )
    .slice(0, MAX_SCHEDULED_ALERT_COUNT);
};
