/** The date columns of the table. Each function returns `{text, isUrgent?}`. */
import {
  findMainRestriction,
  getNextDueMs,
  isArchived,
} from '@domain/restrictions';
import {findEarliestCertificate} from '@domain/timedBlocks';
import i18n from '@translations/i18n';
import {getCurrentTime} from '@utils/clock';
import {
  formatDate,
  formatDateTime,
  formatDayAndMonth,
  getDayOffset,
  isPast,
} from '@utils/dates';

const describeFutureCheck = (dueMs, timeZone) => {
  const dayOffset = getDayOffset(dueMs, timeZone);
  if (dayOffset === 0) {
    return formatDateTime(dueMs, timeZone);
  }
  return dayOffset === 1
    ? i18n.t('register.tomorrow')
    : formatDate(dueMs, timeZone);
};

export const describeNextCheck = (asset, {restrictions, timeZone}) => {
  if (isArchived(asset)) {
    return {text: ''};
  }
  const requiredInspection = findMainRestriction(
    restrictions.filter(({level}) => level === 'check_required'),
  );
  if (!requiredInspection) {
    const dueMs = getNextDueMs(asset);
    return {
      text: dueMs === Infinity ? '' : describeFutureCheck(dueMs, timeZone),
    };
  }
  // A use-based schedule lapses whenever the asset stands idle, so it is never late.
  const deadlineMs = getNextDueMs({
    ...asset,
    schedules: asset.schedules.filter(({isUseBased}) => !isUseBased),
  });
  if (
    requiredInspection.code === 'reinspection_due' ||
    deadlineMs >= getCurrentTime()
  ) {
    return {text: i18n.t('register.beforeUse')};
  }
  const count = -getDayOffset(deadlineMs, timeZone);
  return {
    text:
      count > 0
        ? i18n.t('register.daysLate', {count})
        : i18n.t('register.overdue'),
    isUrgent: true,
  };
};

export const describeEarliestCertificate = asset => {
  const summary = findEarliestCertificate(asset);
  if (!summary || isArchived(asset)) {
    return {text: ''};
  }
  if (!summary.certificateId) {
    return {
      text: i18n.t('register.noCertificate'),
      isUrgent: isPast(summary.requiredAt),
    };
  }
  const date = formatDayAndMonth(summary.expiresOn);
  return isPast(summary.expiresAt)
    ? {text: i18n.t('register.expired', {date}), isUrgent: true}
    : {text: date};
};
