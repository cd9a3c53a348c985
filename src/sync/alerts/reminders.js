/** A reminder's `deduplicationKey` equals that of the server's notification for the same event. */
import {isAssignmentUndated} from '@domain/assignmentState';
import i18n from '@translations/i18n';
import {formatDate, formatTime} from '@utils/dates';
import {buildAssigneeFilter, listAssignments} from '../queries/assignments';
import {listUpcomingLoans} from '../queries/loans';
import {listRecordsByIds} from '../queries/records';

const MAX_PLANNED_RECORD_COUNT = 500;

const loadRecordsById = async (database, entity, ids) => {
  const records = await listRecordsByIds(database, entity, [...new Set(ids)]);
  return new Map(records.map(record => [record.id, record]));
};

const buildAssignmentReminders = ({id, dueAt, remindAt}, textValues) =>
  Object.entries({due_soon: remindAt, overdue: dueAt})
    .filter(([, showAt]) => showAt !== null)
    .map(([kind, showAt]) => ({
      kind,
      deduplicationKey: `${id}:${kind}:${Math.floor(Date.parse(dueAt) / 1000)}`,
      title: i18n.t(`notifications.reminderTitles.${kind}`, textValues),
      body: i18n.t('notifications.reminderBody', textValues),
      refEntity: 'assignment',
      refId: id,
      refCount: 1,
      showAtMs: Date.parse(showAt),
    }));

const buildLoanReminders = ({id, dueAt, extensions}, textValues) => [
  {
    kind: 'loan_due',
    deduplicationKey: `${id}:overdue:${extensions.length}`,
    title: i18n.t('notifications.reminderTitles.loan_due', textValues),
    body: i18n.t('notifications.reminderBody', textValues),
    refEntity: 'loan',
    refId: id,
    refCount: 1,
    showAtMs: Date.parse(dueAt),
  },
];

const buildRecordReminders = async (database, records, buildReminders) => {
  const assetIds = records.map(({assetId}) => assetId);
  const siteIds = records.map(({siteId}) => siteId);
  const assetsById = await loadRecordsById(database, 'asset', assetIds);
  const sitesById = await loadRecordsById(database, 'site', siteIds);
  return records
    .filter(({assetId}) => assetsById.has(assetId))
    .flatMap(record => {
      const {name, assetTag} = assetsById.get(record.assetId);
      const timeZone = sitesById.get(record.siteId)?.timeZone;
      // The text is read later, so it names the date where a screen would say "tomorrow".
      return buildReminders(record, {
        name,
        assetTag,
        date: formatDate(record.dueAt, timeZone),
        time: formatTime(record.dueAt, timeZone),
      });
    });
};

/** Returns the reminders for the assignments and loans of `user` that are due after `nowMs`. */
export const listReminders = async (database, user, nowMs) => {
  const assignments = await listAssignments(
    database,
    {assignee: buildAssigneeFilter(user), dueAfterMs: nowMs},
    MAX_PLANNED_RECORD_COUNT,
  );
  const loans = await listUpcomingLoans(
    database,
    {userId: user.id, dueAfterMs: nowMs},
    MAX_PLANNED_RECORD_COUNT,
  );
  return [
    ...(await buildRecordReminders(
      database,
      assignments.filter(assignment => !isAssignmentUndated(assignment)),
      buildAssignmentReminders,
    )),
    ...(await buildRecordReminders(database, loans, buildLoanReminders)),
  ];
};
