import {array, object, string} from 'yup';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import {suggestExpiryDate} from '@domain/certificates';
import i18n from '@translations/i18n';
import {
  defineOptionalText,
  defineRequiredChoice,
  defineRequiredText,
} from '@utils/validation';

const defineRequiredDate = () =>
  string().required(i18n.t('certificates.form.dateRequired'));

export const DEFECTS_SCHEMA = array(
  object({
    description: defineRequiredText(MAX_TEXT_LENGTH),
    kind: defineRequiredChoice(),
    fixBy: string().when('kind', {is: 'timed', then: defineRequiredDate}),
  }),
);

export const EXAMINATION_SCHEMA = object({
  certificateTypeId: defineRequiredChoice(),
  examinedOn: defineRequiredDate(),
  expiresOn: defineRequiredDate().test(
    'isAfterExamination',
    i18n.t('errors.expires_before_examination'),
    (expiresOn, {parent}) => !(expiresOn < parent.examinedOn),
  ),
  examinerName: defineRequiredText(),
  examinerCompany: defineOptionalText(),
  reference: defineOptionalText(),
});

export const buildInitialExamination = ({certificateType, today}) => ({
  certificateTypeId: certificateType?.id ?? '',
  examinedOn: today,
  expiresOn: suggestExpiryDate(today, certificateType),
  examinerName: '',
  examinerCompany: '',
  reference: '',
  documentKeys: [],
});
