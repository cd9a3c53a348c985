import {
  findMainRestriction,
  getReadiness,
  getReadyUntilMs,
} from '@domain/restrictions';
import {getAssetStatus} from '@domain/timedBlocks';
import i18n from '@translations/i18n';
import {getCurrentTime} from './clock';
import {
  formatDay,
  formatDaysAgo,
  formatTime,
  formatTimeOrDay,
  getDayOffset,
  isPast,
} from './dates';

/** "today at 15:30", "tomorrow" or "Fri 8 Jan", for use inside a sentence. */
export const formatDeadline = (instant, timeZone) =>
  getDayOffset(instant, timeZone) === 0
    ? i18n.t('assetState.todayAt', {time: formatTime(instant, timeZone)})
    : formatDay(instant, timeZone);

const getCurrentStatus = asset => getAssetStatus(asset, {at: getCurrentTime()});

export const describeAssetStatus = asset =>
  i18n.t([
    `assetStatus.${getCurrentStatus(asset).status}`,
    'assetState.unknown',
  ]);

const describeBlockedAsset = (asset, {code, isDraft}, timeZone) => {
  if (isDraft) {
    return i18n.t('assetState.draftBlock');
  }
  return i18n.t([`assetState.${code}`, 'assetState.since'], {
    context: code,
    when: formatTimeOrDay(getCurrentStatus(asset).statusChangedAt, timeZone),
  });
};

const describeReadyAsset = (asset, timeZone) => {
  if (asset.loanDueAt) {
    return i18n.t('assetState.back', {
      when: formatDay(asset.loanDueAt, timeZone),
    });
  }
  const readyUntilMs = getReadyUntilMs(asset);
  // `lastCheckAt` can be that of an inspection that did not count.
  const lastPassedMs = Math.max(
    ...asset.schedules.map(({lastPassedAt}) => Date.parse(lastPassedAt)),
  );
  return getDayOffset(readyUntilMs, timeZone) > 1
    ? i18n.t('assetState.checked', {
        when: formatDaysAgo(lastPassedMs, timeZone),
      })
    : i18n.t('assetState.checkDue', {when: formatDay(readyUntilMs, timeZone)});
};

/** A use-based schedule lapses whenever the asset stands idle, so it is never called overdue. */
const describeRequiredInspection = (asset, {code, refId}) => {
  const schedule = asset.schedules.find(({id}) => id === refId);
  const hasOtherPass = asset.schedules.some(({lastPassedAt}) => lastPassedAt);
  const isAwaitingUse =
    (code === 'inspection_overdue' && schedule?.isUseBased) ||
    (code === 'never_inspected' && hasOtherPass);
  return i18n.t(`assetState.${isAwaitingUse ? 'dueBeforeUse' : code}`);
};

/** Returns the note beside an asset's readiness badge, such as "Back today" or "Check overdue". */
export const describeAssetState = (asset, {restrictions, timeZone}) => {
  const readiness = getReadiness(restrictions);
  const restriction = findMainRestriction(restrictions);
  if (readiness === 'blocked') {
    return {
      text: describeBlockedAsset(asset, restriction, timeZone),
      isUrgent: restriction.isDraft,
    };
  }
  if (asset.loanDueAt && isPast(asset.loanDueAt)) {
    return {text: i18n.t('assetState.returnOverdue'), isUrgent: true};
  }
  return {
    text:
      readiness === 'ready'
        ? describeReadyAsset(asset, timeZone)
        : describeRequiredInspection(asset, restriction),
  };
};
