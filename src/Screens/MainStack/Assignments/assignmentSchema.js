import {array, object} from 'yup';
import i18n from '@translations/i18n';
import {isPast} from '@utils/dates';
import {defineRequiredChoice} from '@utils/validation';

export const ASSIGNMENT_SCHEMA = object({
  assetIds: array().min(1, i18n.t('assignmentForm.assetRequired')),
  templateId: defineRequiredChoice(),
  assigneeId: defineRequiredChoice(),
  dueAt: defineRequiredChoice().test(
    'future',
    i18n.t('assignmentForm.futureRequired'),
    dueAt => !isPast(dueAt),
  ),
});
