import i18n from '@translations/i18n';

export const CONDITION_SCORES = [5, 4, 3, 2, 1];

/** `score` is the user's final value; `aiScore` and `notes` are the assessment's. */
export const EMPTY_CONDITION = {
  score: null,
  aiScore: null,
  notes: '',
  photoKeys: [],
};

/** "2 of 5, Poor" */
export const describeCondition = score =>
  i18n.t('condition.summary', {
    score,
    name: i18n.t(`condition.names.${score}`),
  });
