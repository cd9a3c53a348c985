import {v4 as generateUuid} from 'uuid';
import {object, string} from 'yup';
import {describeRange} from '@screens/MainStack/Inspections/describeItem';
import i18n from '@translations/i18n';
import {getFieldErrors} from '@utils/getFieldErrors';
import {isAmbiguousDecimal, parseDecimal} from '@utils/numbers';
import {joinDetails} from '@utils/text';
import {defineRequiredText} from '@utils/validation';

export const MAX_LABEL_LENGTH = 300;
export const MAX_UNIT_LENGTH = 20;

export const ITEM_TYPE_ICONS = {
  pass_fail: 'check-circle-outline',
  number: 'numeric',
  text: 'text',
  photo: 'camera-outline',
};

const defineLimit = () =>
  string().test(
    'is-decimal',
    i18n.t('checklistItem.numberRequired'),
    text =>
      text.trim() === '' ||
      (parseDecimal(text) !== null && !isAmbiguousDecimal(text)),
  );

const isRangeAscending = ({min, max}) =>
  (parseDecimal(min) ?? -Infinity) <= (parseDecimal(max) ?? Infinity);

const ITEM_SCHEMA = object({label: defineRequiredText(MAX_LABEL_LENGTH)});
const NUMBER_ITEM_SCHEMA = ITEM_SCHEMA.shape({
  min: defineLimit(),
  max: defineLimit().test(
    'is-ascending',
    (_text, {parent, createError}) =>
      isRangeAscending(parent) ||
      createError({
        message: i18n.t('templateItem.maxBelowMin', {min: parent.min}),
      }),
  ),
});

export const getItemFormErrors = form =>
  getFieldErrors(
    form.type === 'number' ? NUMBER_ITEM_SCHEMA : ITEM_SCHEMA,
    form,
  );

// A draft that an earlier version of the app stored has neither key.
export const ITEM_DEFAULTS = {isMeter: false, guidance: ''};

export const createItem = () => ({
  id: generateUuid(),
  label: '',
  type: 'pass_fail',
  critical: false,
  min: null,
  max: null,
  unit: '',
  ...ITEM_DEFAULTS,
});

/** An item's form holds `min` and `max` as typed text. */
export const buildItemForm = item => ({
  ...item,
  min: String(item.min ?? ''),
  max: String(item.max ?? ''),
});

export const parseItemForm = storedForm => {
  const form = {...ITEM_DEFAULTS, ...storedForm};
  const isNumber = form.type === 'number';
  return {
    ...form,
    label: form.label.trim(),
    min: isNumber ? parseDecimal(form.min) : null,
    max: isNumber ? parseDecimal(form.max) : null,
    unit: isNumber ? form.unit.trim() : '',
    isMeter: isNumber && form.isMeter,
    guidance: form.guidance.trim(),
  };
};

/** "Pass or fail" or "Number · Allowed: 2.5 to 4 bar" */
export const describeAnswerType = item =>
  joinDetails(
    i18n.t(`itemTypes.${item.isMeter ? 'meter' : item.type}`),
    describeRange(item) || item.unit,
  );
