import {buildAssigneeFilter, listAssignments} from '@sync/queries/assignments';
import {listMutedKinds} from '@sync/queries/notifications';
import i18n from '@translations/i18n';
import {formatDate, formatTime} from '@utils/dates';
import {buildAlerts} from './alerts';

// iOS keeps only the nearest 64 scheduled notifications of an app.
const MAX_SCHEDULED_ALERT_COUNT = 64;
const MAX_PLANNED_ASSIGNMENT_COUNT = 500;

/** Equals the `deduplicationKey` of the server's notification for the same reminder. */
const buildReminderKey = ({id, dueAt}, kind) =>
  `${id}:${kind}:${Math.floor(Date.parse(dueAt) / 1000)}`;

const loadRecordsById = async (database, entity, ids) => {
  const records = await database.selectData(
    'SELECT data FROM records WHERE entity = ? AND id IN (SELECT value FROM json_each(?))',
    [entity, JSON.stringify(ids)],
  );
  return new Map(records.map(record => [record.id, record]));
};

const buildReminders = (assignment, asset, site) => {
  const {id, dueAt, remindAt} = assignment;
  // The text is read later, so it names the date where a screen would say "tomorrow".
  const body = i18n.t('notifications.reminderBody', {
    assetTag: asset.assetTag,
    date: formatDate(dueAt, site?.timeZone),
    time: formatTime(dueAt, site?.timeZone),
  });
  return Object.entries({due_soon: remindAt, overdue: dueAt})
    .filter(([, showAt]) => showAt !== null)
    .map(([kind, showAt]) => ({
      kind,
      deduplicationKey: buildReminderKey(assignment, kind),
      title: i18n.t(`notifications.reminderTitles.${kind}`, {name: asset.name}),
      body,
      refEntity: 'assignment',
      refId: id,
      refCount: 1,
      showAtMs: Date.parse(showAt),
    }));
};

const listReminders = async (database, user, nowMs) => {
  const assignments = await listAssignments(
    database,
    {assignee: buildAssigneeFilter(user), dueAfterMs: nowMs},
    MAX_PLANNED_ASSIGNMENT_COUNT,
  );
  const assetsById = await loadRecordsById(
    database,
    'asset',
    assignments.map(({assetId}) => assetId),
  );
  const sitesById = await loadRecordsById(
    database,
    'site',
    assignments.map(({siteId}) => siteId),
  );
  return assignments
    .filter(({assetId}) => assetsById.has(assetId))
    .flatMap(assignment =>
      buildReminders(
        assignment,
        assetsById.get(assignment.assetId),
        sitesById.get(assignment.siteId),
      ),
    );
};

/**
 * Returns the nearest future reminders for the open checks of `user` and their teams.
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
