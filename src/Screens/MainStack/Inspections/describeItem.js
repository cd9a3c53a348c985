import i18n from '@translations/i18n';
import {formatReading} from '@utils/describeSchedule';

export const formatMeasurement = (value, unit) =>
  [value, unit].join(' ').trim();

/** "Allowed: 2.5 to 4 bar", or an empty string for an item without limits. */
export const describeRange = ({min, max, unit}) => {
  if (min !== null && max !== null) {
    return i18n.t('checklistItem.between', {
      min,
      max: formatMeasurement(max, unit),
    });
  }
  if (min !== null) {
    return i18n.t('checklistItem.atLeast', {min: formatMeasurement(min, unit)});
  }
  return max === null
    ? ''
    : i18n.t('checklistItem.atMost', {max: formatMeasurement(max, unit)});
};

/** `lastReading` is null or undefined if the asset's meter has never been read. */
export const describeLastReading = ({unit}, lastReading) =>
  typeof lastReading === 'number'
    ? i18n.t('meter.lastReading', {reading: formatReading(lastReading, unit)})
    : i18n.t('meter.firstReading');
