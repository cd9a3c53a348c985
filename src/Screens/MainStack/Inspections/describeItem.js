import i18n from '@translations/i18n';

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
