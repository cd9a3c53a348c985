import i18n from '@translations/i18n';
import {UNSERVICEABLE_SCORE} from '@domain/inspectionRules';

export const CONDITION_SCORES = [5, 4, 3, 2, 1];

export const NO_SUGGESTION = {score: null, notes: '', isConclusive: false};

/**
 * Returns the fields of `condition` that `suggestion` changes. It never replaces the user's own choice,
 * and preselects neither an inconclusive score nor the one that takes an asset out of service.
 * @param {import('@api/assessmentApi').Assessment} suggestion
 */
export const buildSuggestionChanges = (condition, suggestion) => {
  const {score: aiScore, notes, suspectRegions, isConclusive} = suggestion;
  const changes = {
    aiScore,
    notes,
    suspectRegions,
    refusalReason: undefined,
    refusedPhotoIndex: undefined,
  };
  if (condition.score !== null && !condition.isPreselected) {
    return changes;
  }
  const isPreselected = isConclusive && aiScore !== UNSERVICEABLE_SCORE;
  return {...changes, score: isPreselected ? aiScore : null, isPreselected};
};

/** Says why a record has no `aiScore`. */
export const describeMissingSuggestion = refusalReason =>
  i18n.t(
    refusalReason
      ? `condition.refusalReasons.${refusalReason}`
      : 'condition.aiUnavailable',
  );

/** "2 of 5, Poor" */
export const describeCondition = score =>
  i18n.t('condition.summary', {
    score,
    name: i18n.t(`condition.names.${score}`),
  });
