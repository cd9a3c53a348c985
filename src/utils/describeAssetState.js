import i18n from '@translations/i18n';
import {
  formatDay,
  formatDaysAgo,
  formatTimeOrDay,
  getDayOffset,
  isPast,
} from './dates';

export const isInService = ({status}) =>
  status === 'available' || status === 'on_loan';

/** True if the asset is out of service for a reason other than this user's draft. */
export const hasSubmittedBlock = ({status, isBlockUnsubmitted}) =>
  status === 'out_of_service' && !isBlockUnsubmitted;

/** True if the asset has not been checked since it returned to service. */
export const needsRecheck = ({returnedToServiceAt, lastCheckAt}) =>
  Boolean(returnedToServiceAt) &&
  (!lastCheckAt || Date.parse(lastCheckAt) < Date.parse(returnedToServiceAt));

/** Returns why an asset that is in service must be checked before use, or null. */
export const describeCheckWarning = asset => {
  if (!isInService(asset)) {
    return null;
  }
  if (isPast(asset.nextDueAt)) {
    return i18n.t('assetState.checkOverdue');
  }
  return needsRecheck(asset) ? i18n.t('assetBanner.recheck') : null;
};

/** Returns the note beside an asset's status badge, such as "Back today" or "Check overdue". */
export const describeAssetState = (asset, timeZone) => {
  if (asset.isBlockUnsubmitted) {
    return {text: i18n.t('assetState.unsubmittedFault'), isUrgent: true};
  }
  if (!isInService(asset)) {
    return {
      text: i18n.t('assetState.since', {
        when: formatTimeOrDay(asset.statusChangedAt, timeZone),
      }),
    };
  }
  const checkWarning = describeCheckWarning(asset);
  if (checkWarning) {
    return {text: checkWarning, isUrgent: true};
  }
  if (asset.status === 'on_loan') {
    return isPast(asset.loanDueAt)
      ? {text: i18n.t('assetState.returnOverdue'), isUrgent: true}
      : {
          text: i18n.t('assetState.back', {
            when: formatDay(asset.loanDueAt, timeZone),
          }),
        };
  }
  if (asset.lastCheckAt && getDayOffset(asset.nextDueAt, timeZone) > 1) {
    return {
      text: i18n.t('assetState.checked', {
        when: formatDaysAgo(asset.lastCheckAt, timeZone),
      }),
    };
  }
  return {
    text: i18n.t('assetState.checkDue', {
      when: formatDay(asset.nextDueAt, timeZone),
    }),
  };
};
