import {Mutex} from 'async-mutex';
import {cancelUserNotifications} from '@utils/cancelUserNotifications';
import {getClockOffset, getCurrentTime} from '@utils/clock';
import {NO_ENTITIES} from '../localDatabase';
import {buildMetadataStatement, getMetadata} from '../metadata';
import {
  listMutedKinds,
  listUnreadUrgentNotifications,
} from '../queries/notifications';
import {getRecord} from '../queries/records';
import {buildAlerts} from './alerts';
import {planReminderAlerts} from './reminderPlan';

const LOG_METADATA_KEY = 'alertLog';
const MAX_ALARM_ERROR_MS = 30000;
// Longer than the server keeps a notification, so that an unread one is not shown again.
const LOG_RETENTION_MS = 31 * 24 * 60 * 60 * 1000;

// The system's notifications are shared by all users of the device, and so is this lock.
const mutex = new Mutex();

/**
 * Shows pushes and schedules local reminders for the user of `database`, each at most once.
 * The log has an entry for each alert given to the system. An alert whose time
 * has passed counts as shown, because the system shows it without running the app.
 */
export const createAlertScheduler = ({database, systemNotifications}) => {
  const {userId} = database;
  let isStopped = false;
  // The system's alarms follow the device's clock, and this is the clock offset at which they were set.
  // It starts as null, because a force-stop on Android cancels alarms that the library goes on listing.
  let alarmOffsetMs = null;

  const runExclusive = operation =>
    mutex.runExclusive(() => (isStopped ? undefined : operation()));

  const readLog = async nowMs => {
    const entries = (await getMetadata(database, LOG_METADATA_KEY)) ?? [];
    const shownEntries = entries.filter(
      ({showAtMs}) => showAtMs <= nowMs && showAtMs > nowMs - LOG_RETENTION_MS,
    );
    return {
      shownEntries,
      shownKeys: new Set(shownEntries.flatMap(({keys}) => keys)),
      scheduledEntries: entries.filter(({showAtMs}) => showAtMs > nowMs),
    };
  };

  const writeLog = async alerts => {
    const entries = alerts.map(({id, keys, showAtMs, data}) => ({
      id,
      keys,
      showAtMs,
      data,
    }));
    const storedEntries = (await getMetadata(database, LOG_METADATA_KEY)) ?? [];
    if (JSON.stringify(entries) !== JSON.stringify(storedEntries)) {
      await database.runStatement(
        ...buildMetadataStatement(LOG_METADATA_KEY, entries, NO_ENTITIES),
      );
    }
  };

  /** A push can arrive before its record, so a missing assignment closes only a reminder. */
  const isObsolete = async ({kind, refEntity, refId, refCount}) => {
    if (refEntity !== 'assignment' || refCount !== '1') {
      return false;
    }
    const assignment = await getRecord(database, 'assignment', refId);
    return assignment ? assignment.status === 'done' : kind !== 'assignment';
  };

  /** Cancels every other notification of any user, and resolves to the ids that remain. */
  const retainNotifications = alerts =>
    cancelUserNotifications(
      systemNotifications,
      notification =>
        notification.userId === userId &&
        alerts.some(({id}) => id === notification.id),
    );

  const refreshReminders = async () => {
    const nowMs = getCurrentTime();
    const {shownEntries, shownKeys} = await readLog(nowMs);
    const user = await getRecord(database, 'user', userId);
    const plannedAlerts = user
      ? await planReminderAlerts(database, {user, nowMs, shownKeys})
      : [];
    const obsoleteFlags = await Promise.all(
      shownEntries.map(({data}) => isObsolete(data)),
    );
    const offsetMs = getClockOffset();
    const areAlarmsAccurate =
      alarmOffsetMs !== null &&
      Math.abs(offsetMs - alarmOffsetMs) < MAX_ALARM_ERROR_MS;
    const retainedIds = await retainNotifications([
      ...shownEntries.filter((_entry, index) => !obsoleteFlags[index]),
      ...(areAlarmsAccurate ? plannedAlerts : []),
    ]);
    for (const alert of plannedAlerts.filter(({id}) => !retainedIds.has(id))) {
      await systemNotifications.scheduleNotification(
        alert,
        alert.showAtMs - offsetMs,
      );
    }
    await writeLog([...shownEntries, ...plannedAlerts]);
    if (!areAlarmsAccurate) {
      alarmOffsetMs = offsetMs;
    }
  };

  const showPush = async notifications => {
    const nowMs = getCurrentTime();
    const {shownEntries, shownKeys, scheduledEntries} = await readLog(nowMs);
    const alerts = buildAlerts(
      notifications.filter(
        ({deduplicationKey}) => !shownKeys.has(deduplicationKey),
      ),
      {userId, showAtMs: nowMs},
    );
    // A push can arrive just before the local copy of its reminder is due.
    const pushedKeys = alerts.flatMap(({keys}) => keys);
    const isSuperseded = ({keys}) => keys.some(key => pushedKeys.includes(key));
    for (const {id} of scheduledEntries.filter(isSuperseded)) {
      await systemNotifications.cancelNotification(id);
    }
    for (const alert of alerts) {
      await systemNotifications.showNotification(alert);
    }
    await writeLog([
      ...shownEntries,
      ...alerts,
      ...scheduledEntries.filter(entry => !isSuperseded(entry)),
    ]);
  };

  /** A push is lost while the device is offline, so urgent notifications are also shown once pulled. */
  const showMissedWarnings = async () => {
    const mutedKinds = await listMutedKinds(database);
    const notifications = await listUnreadUrgentNotifications(database);
    await showPush(
      // As on the server, a warning about a borrowed asset cannot be muted.
      notifications.filter(
        ({kind}) => kind === 'loan_due' || !mutedKinds.includes(kind),
      ),
    );
  };

  return {
    /** Makes the system's notifications match the database. */
    updateAlerts: () =>
      Promise.all([
        runExclusive(showMissedWarnings),
        runExclusive(refreshReminders),
      ]),
    showPush: ({notifications}) => runExclusive(() => showPush(notifications)),

    /** Removes every user's notifications. Nothing is shown or scheduled afterwards. */
    clearAlerts() {
      isStopped = true;
      return mutex.runExclusive(() =>
        cancelUserNotifications(systemNotifications),
      );
    },
  };
};
