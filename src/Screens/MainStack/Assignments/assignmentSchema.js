import {array, object} from 'yup';
import i18n from '@translations/i18n';
import {getCurrentTime} from '@utils/clock';
import {getLocalMoment, isPast} from '@utils/dates';
import {defineRequiredChoice} from '@utils/validation';

const DEFAULT_DUE_HOUR = 12;

export const getDefaultDueAt = timeZone =>
  getLocalMoment(getCurrentTime(), timeZone)
    .add(1, 'day')
    .hour(DEFAULT_DUE_HOUR)
    .startOf('hour')
    .toISOString();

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
