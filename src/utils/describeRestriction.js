import i18n from '@translations/i18n';
import {formatDay} from './dates';

const findById = (records, id) => records?.find(record => record.id === id);

/** Returns the first line of an issue's description, without its full stop. */
export const summariseDescription = (description = '') =>
  description.split('\n')[0].replace(/[.\s]+$/, '');

const describeIssue = (code, description) => {
  const summary = summariseDescription(description);
  return i18n.t(`restrictions.${code}`, {
    context: summary ? 'described' : undefined,
    summary,
  });
};

const describeOverdueInspection = (refId, asset, timeZone) => {
  const assignment = findById(asset.oneOffAssignments, refId);
  if (assignment) {
    return i18n.t('restrictions.oneOffOverdue', {
      when: formatDay(assignment.dueAt, timeZone),
    });
  }
  const schedule = findById(asset.schedules, refId);
  // The `nextDueAt` of a lapsed schedule is the date that it was moved to.
  return schedule && schedule.dueReason !== 'lapsed'
    ? i18n.t('restrictions.scheduleOverdue', {
        when: formatDay(schedule.nextDueAt, timeZone),
      })
    : i18n.t('restrictions.inspection_overdue');
};

/**
 * Returns one sentence that explains `restriction`, such as "Its check was due yesterday."
 * @param {object[]} [context.issues] the asset's open issue records, for their descriptions
 */
export const describeRestriction = (
  {code, refId, isDraft},
  {asset, issues, timeZone},
) => {
  if (isDraft) {
    return i18n.t('restrictions.draftBlock');
  }
  switch (code) {
    case 'blocking_issue':
      return describeIssue(
        code,
        findById(issues, refId)?.description ?? asset.localBlock?.reason,
      );
    case 'open_issue':
      return describeIssue(code, findById(issues, refId)?.description);
    case 'inspection_overdue':
      return describeOverdueInspection(refId, asset, timeZone);
    default:
      return i18n.t([`restrictions.${code}`, 'restrictions.unknown']);
  }
};
