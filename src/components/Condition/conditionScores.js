import i18n from '@translations/i18n';
import {UNSERVICEABLE_SCORE} from '@domain/inspectionRules';

export const CONDITION_SCORES = [5, 4, 3, 2, 1];

export const NO_SUGGESTION = {score: null, notes: ''};

/**
 * Returns the fields of `condition` that a suggestion changes. It never replaces the user's own
 * choice, and never preselects the score that takes an asset out of service.
 */
export const buildSuggestionChanges = (condition, {score: aiScore, notes}) => {
  if (condition.score !== null && !condition.isPreselected) {
    return {aiScore, notes};
  }
  const score = aiScore === UNSERVICEABLE_SCORE ? null : aiScore;
  return {aiScore, notes, score, isPreselected: score !== null};
};

/** "2 of 5, Poor" */
export const describeCondition = score =>
  i18n.t('condition.summary', {
    score,
    name: i18n.t(`condition.names.${score}`),
  });
