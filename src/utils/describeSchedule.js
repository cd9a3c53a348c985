import i18n from '@translations/i18n';
import {formatDeadline} from './describeAssetState';
import {formatCount} from './numbers';

/** "4,312 hours" */
export const formatReading = (value, unit = '') =>
  `${formatCount(value)} ${unit}`.trim();

/** "Each shift", "Every 6 months" or "Every 500 hours". `meterUnit` is optional. */
export const describeInterval = ({intervalCount, intervalUnit}, meterUnit) =>
  i18n.t(`schedules.interval.${intervalUnit}`, {
    count: intervalCount,
    amount: formatCount(intervalCount),
    unit: meterUnit || i18n.t('schedules.unknownMeterUnit'),
  });

/** Returns the unit of the first meter item in the templates of `schedules`, or undefined if none has one. */
export const findMeterUnit = (schedules, templatesById) =>
  schedules
    .flatMap(({templateId}) => templatesById[templateId]?.items ?? [])
    .find(item => item.isMeter)?.unit;

const getOverdueKey = ({dueReason, isUseBased, intervalUnit}) => {
  if (dueReason === 'meter_reached') {
    return 'meterReached';
  }
  if (isUseBased) {
    return intervalUnit === 'shift' ? 'notThisShift' : 'dueBeforeUse';
  }
  return dueReason === 'lapsed' ? 'lapsed' : 'overdue';
};

const getMetKey = ({nextDueAt, nextDueReading, isUseBased}) => {
  if (nextDueAt) {
    return isUseBased ? 'covered' : 'met';
  }
  return nextDueReading === null ? 'meterUnread' : 'meterRunning';
};

const getStateKey = (schedule, codes) => {
  if (codes.includes('reinspection_due')) {
    return 'reinspection';
  }
  if (codes.includes('never_inspected')) {
    return 'neverInspected';
  }
  return codes.includes('inspection_overdue')
    ? getOverdueKey(schedule)
    : getMetKey(schedule);
};

/**
 * Returns text such as "not done this shift" or "at 1,500 hours, 188 to go".
 * @param {string[]} context.codes the codes of the restrictions that `schedule` causes
 */
export const describeScheduleState = (schedule, {asset, codes, timeZone}) => {
  const dueReading = schedule.nextDueReading ?? 0;
  return i18n.t(`schedules.state.${getStateKey(schedule, codes)}`, {
    when: schedule.nextDueAt && formatDeadline(schedule.nextDueAt, timeZone),
    reading: formatReading(dueReading, asset.meterUnit),
    remainder: formatCount(dueReading - asset.meterReading),
  });
};
