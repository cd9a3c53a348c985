import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '@components/Cards/Card';
import ConditionField from '@components/Condition/ConditionField';
import ConditionSummary from '../ConditionSummary';
import EvidenceColumns from '../EvidenceColumns';
import {hasScoreDecreased, isConditionComplete} from '@domain/loanRules';
import AssetRow from './AssetRow';
import StepScreen from './StepScreen';

/**
 * A photo and a score for each item. An item with `outCondition` is a loan, and shows both conditions.
 * @param {{id: string, asset: object, condition: object, outCondition?: object}[]} props.items
 * @param props.updateDraft updates a draft that has `conditionsById`, keyed by item id
 * @param props.children content above the items
 * @param [props.footer] content below the items
 */
const ConditionsStep = ({
  items,
  updateDraft,
  disabledReason,
  onContinue,
  footer,
  children,
}) => {
  const {t} = useTranslation();
  const [submitCount, setSubmitCount] = useState(0);
  const hasAttempted = submitCount > 0;
  const isComplete = items.every(item => isConditionComplete(item.condition));

  const updateCondition = (item, changes) =>
    updateDraft(({conditionsById}) => ({
      conditionsById: {
        ...conditionsById,
        [item.id]: {...item.condition, ...conditionsById[item.id], ...changes},
      },
    }));

  const getErrors = ({score, photoKeys}) => ({
    score: hasAttempted && score === null && t('condition.scoreRequired'),
    photoKeys:
      hasAttempted && photoKeys.length === 0 && t('validation.photoRequired'),
  });

  return (
    <StepScreen
      submitCount={submitCount}
      errorMessage={hasAttempted && !isComplete && t('loanFlow.incomplete')}
      action={{
        disabledReason,
        onPress: isComplete
          ? onContinue
          : () => setSubmitCount(submitCount + 1),
      }}>
      {children}
      {items.map(item => (
        <Card key={item.id} role="group" aria-label={item.asset.name}>
          <View style={styles.heading}>
            <AssetRow asset={item.asset} />
          </View>
          {item.outCondition && (
            <EvidenceColumns>
              <ConditionSummary
                label={t('loanReturn.atHandover')}
                condition={item.outCondition}
              />
              <ConditionSummary
                label={t('loanReturn.atReturn')}
                condition={item.condition}
                isWorse={hasScoreDecreased({
                  outCondition: item.outCondition,
                  returnCondition: item.condition,
                })}
              />
            </EvidenceColumns>
          )}
          <ConditionField
            assetId={item.asset.id}
            loanId={item.outCondition ? item.id : undefined}
            isPhotoRequired
            value={item.condition}
            errors={getErrors(item.condition)}
            onChange={changes => updateCondition(item, changes)}
          />
        </Card>
      ))}
      {footer}
    </StepScreen>
  );
};

export default ConditionsStep;

// Cancels the row's own padding, which would add to the card's.
const styles = StyleSheet.create({heading: {marginVertical: -8}});
