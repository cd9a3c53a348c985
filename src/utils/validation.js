import {number, string} from 'yup';
import {MAX_NAME_LENGTH} from '@constants/limits';
import i18n from '@translations/i18n';
import {parseDecimal, parseInteger} from './numbers';

export const MIN_PASSWORD_LENGTH = 8;

const REQUIRED_MESSAGE = i18n.t('validation.required');

export const defineOptionalText = (maxLength = MAX_NAME_LENGTH) =>
  string()
    .trim()
    .max(maxLength, i18n.t('validation.tooLong', {count: maxLength}));

export const defineRequiredText = maxLength =>
  defineOptionalText(maxLength).required(REQUIRED_MESSAGE);

export const defineRequiredChoice = () =>
  string().required(i18n.t('validation.chooseOne'));

export const defineEmail = () =>
  defineRequiredText(254).email(i18n.t('validation.email'));

export const definePassword = () => string().required(REQUIRED_MESSAGE);

export const defineNewPassword = () =>
  definePassword().min(
    MIN_PASSWORD_LENGTH,
    i18n.t('errors.password_too_short'),
  );

/** Trimmed, because the Admin who passes it on cannot see a leading or trailing space. */
export const defineTemporaryPassword = () => defineNewPassword().trim();

/** For a text field: the schema casts its text with `parseText`, which returns a number or null. */
const defineNumber = ({parseText, min, max, messageKey}) => {
  const message = i18n.t(messageKey, {min, max});
  return number()
    .transform((_value, text) => parseText(text) ?? undefined)
    .required(message)
    .min(min, message)
    .max(max, message);
};

export const defineInteger = (min, max) =>
  defineNumber({
    parseText: parseInteger,
    min,
    max,
    messageKey: 'validation.integerRange',
  });

/** A coordinate is below 1,000 degrees, so its comma is always a decimal separator. */
export const defineCoordinate = maxDegrees =>
  defineNumber({
    parseText: text => parseDecimal(String(text).replace(',', '.')),
    min: -maxDegrees,
    max: maxDegrees,
    messageKey: 'validation.numberRange',
  });
