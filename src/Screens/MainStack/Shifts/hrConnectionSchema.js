import {object} from 'yup';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import i18n from '@translations/i18n';
import {defineOptionalText, defineRequiredChoice} from '@utils/validation';

const defineSecret = () =>
  defineOptionalText(MAX_TEXT_LENGTH).matches(
    /^[!-~]*$/,
    i18n.t('hr.secretInvalid'),
  );

const defineFrappeSecret = () =>
  defineSecret().when('source', {
    is: 'frappe',
    then: schema => schema.required(i18n.t('validation.required')),
  });

export const HR_CONNECTION_SCHEMA = object({
  url: defineOptionalText(MAX_TEXT_LENGTH)
    .required(i18n.t('errors.hr_url_invalid'))
    .matches(/^https:\/\/\S+$/i, i18n.t('errors.hr_url_invalid')),
  apiKey: defineFrappeSecret(),
  apiSecret: defineFrappeSecret(),
  token: defineSecret(),
  defaultSiteId: defineRequiredChoice(),
});
