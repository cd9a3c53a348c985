import {describeCondition} from '@components/Condition/conditionScores';
import i18n from '@translations/i18n';

/** Describes the lowest-scored return of `loan`. `issueParams` are for the Report issue screen. */
export const describeScoreDecrease = (loan, asset) => {
  const [lowestCondition] = [
    loan.returnCondition,
    ...loan.duplicateReturns.map(({condition}) => condition),
  ].sort((first, second) => first.score - second.score);
  const title = i18n.t('loanReturn.worse', {name: asset.name});
  const message = i18n.t('loanReturn.worseHint', {
    before: describeCondition(loan.outCondition.score),
    after: describeCondition(lowestCondition.score),
  });
  return {
    title,
    message,
    issueParams: {
      assetId: asset.id,
      description: `${title}. ${message}`,
      photoKeys: lowestCondition.photoKeys,
    },
  };
};
