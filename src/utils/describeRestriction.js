import {
  findMainRestriction,
  getReadiness,
  getReadyUntilMs,
} from '@domain/restrictions';
import i18n from '@translations/i18n';
import {formatDeadline} from './describeAssetState';
import {describeCertificateRestriction} from './describeCertificate';
import {describeScheduleState} from './describeSchedule';

const MAX_SUMMARY_LENGTH = 120;

const findById = (records, id) => records?.find(record => record.id === id);

/** Returns the start of an issue's description: its first line, without the full stop. */
export const summariseDescription = (description = '') => {
  const characters = [...description.split('\n')[0].replace(/[.\s]+$/, '')];
  return characters.length > MAX_SUMMARY_LENGTH
    ? `${characters.slice(0, MAX_SUMMARY_LENGTH).join('')}…`
    : characters.join('');
};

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
      when: formatDeadline(assignment.dueAt, timeZone),
    });
  }
  const schedule = findById(asset.schedules, refId);
  if (schedule?.isUseBased) {
    return i18n.t('restrictions.dueBeforeUse');
  }
  // With these reasons, `nextDueAt` is not the date on which the schedule lapsed.
  return schedule && !['lapsed', 'meter_reached'].includes(schedule.dueReason)
    ? i18n.t('restrictions.scheduleOverdue', {
        when: formatDeadline(schedule.nextDueAt, timeZone),
      })
    : i18n.t('restrictions.inspection_overdue');
};

/** Says which schedule causes the restriction, if the asset has several and its template is known. */
const describeNamedSchedule = (
  {code, refId},
  {asset, templatesById, timeZone},
) => {
  const schedule = findById(asset.schedules, refId);
  const name = templatesById?.[schedule?.templateId]?.name;
  return name && asset.schedules.length > 1
    ? i18n.t('restrictions.named', {
        name,
        state: describeScheduleState(schedule, {
          asset,
          codes: [code],
          timeZone,
        }),
      })
    : null;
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
    case 'archived':
      return i18n.t('restrictions.archived', {context: asset.archiveReason});
    case 'blocking_issue':
      return describeIssue(
        code,
        findById(issues, refId)?.description ?? asset.localBlock?.reason,
      );
    case 'open_issue':
      return describeIssue(code, findById(issues, refId)?.description);
    case 'certificate_missing':
    case 'certificate_expired':
    case 'certificate_due':
      return describeCertificateRestriction({code, refId}, {asset, timeZone});
    case 'inspection_overdue':
      return describeOverdueInspection(refId, asset, timeZone);
    default:
      return i18n.t([`restrictions.${code}`, 'restrictions.unknown']);
  }
};

/**
 * Returns the reason for the readiness that `restrictions` give.
 * @param context as for `describeRestriction`, and optionally `templatesById`
 */
export const describeReadiness = (restrictions, context) => {
  const restriction = findMainRestriction(restrictions);
  const reason =
    restriction &&
    (describeNamedSchedule(restriction, context) ??
      describeRestriction(restriction, context));
  if (getReadiness(restrictions) !== 'ready') {
    return reason;
  }
  const validity = i18n.t('restrictions.none', {
    when: formatDeadline(getReadyUntilMs(context.asset), context.timeZone),
  });
  return reason ? `${validity} ${reason}` : validity;
};
