import {describeCondition} from '@components/Condition/conditionScores';
import {isPhotoUnrelated} from '@domain/loanRules';
import i18n from '@translations/i18n';

const describeCause = (loan, {name}) => {
  const conditions = [
    loan.returnCondition,
    ...loan.duplicateReturns.map(({condition}) => condition),
  ].sort((first, second) => first.score - second.score);
  const [lowestCondition] = conditions;
  const unrelatedCondition = conditions.find(isPhotoUnrelated);
  if (unrelatedCondition && lowestCondition.score >= loan.outCondition.score) {
    return {
      icon: 'image-search-outline',
      title: i18n.t('loanReturn.photoUnrelated'),
      message: i18n.t('loanReturn.photoUnrelatedHint', {name}),
      photoKeys: unrelatedCondition.photoKeys,
      flag: 'photo_unrelated',
    };
  }
  return {
    icon: 'trending-down',
    title: i18n.t('loanReturn.worse', {name}),
    message: i18n.t('loanReturn.worseHint', {
      before: describeCondition(loan.outCondition.score),
      after: describeCondition(lowestCondition.score),
    }),
    photoKeys: lowestCondition.photoKeys,
  };
};

/**
 * Says why a return of `loan` needs a review. `flag` is the loan's flag with the same cause, if any.
 * `issueParams` are for the Report issue screen.
 */
export const describeReturnReview = (loan, asset) => {
  const {icon, title, message, photoKeys, flag} = describeCause(loan, asset);
  return {
    icon,
    title,
    message,
    flag,
    issueParams: {
      assetId: asset.id,
      description: `${title}. ${message}`,
      photoKeys,
    },
  };
};
