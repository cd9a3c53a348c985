import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import ConditionField from '@components/Condition/ConditionField';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {joinDetails} from '@utils/text';

const ConditionStep = ({
  asset,
  condition,
  hasFailed,
  updateDraft,
  onBack,
  onSubmit,
}) => {
  const {t} = useTranslation();
  const scrollViewRef = useRef(null);
  const [submitCount, setSubmitCount] = useState(0);
  const [submitCheck, isSubmitting] = useAsyncAction(onSubmit);
  const isScored = condition.score !== null;

  // The error is under the last score, which may be off screen.
  useEffect(() => {
    if (submitCount > 0) {
      scrollViewRef.current.scrollToEnd();
    }
  }, [submitCount]);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={asset.name}
          subtitle={joinDetails(
            asset.assetTag,
            t('runInspection.conditionStep'),
          )}
          progress={1}
          onLeadingPress={onBack}
        />
      }
      footer={
        <ActionButton
          label={t('runInspection.submit')}
          isLoading={isSubmitting}
          onPress={
            isScored ? submitCheck : () => setSubmitCount(submitCount + 1)
          }
        />
      }>
      <ScrollContent ref={scrollViewRef}>
        {hasFailed && (
          <Banner
            tone="danger"
            message={t('runInspection.willFail', {name: asset.name})}
          />
        )}
        <Card>
          <ConditionField
            assetId={asset.id}
            value={condition}
            errors={{
              score:
                submitCount > 0 && !isScored && t('condition.scoreRequired'),
            }}
            onChange={changes =>
              updateDraft(draft => ({
                condition: {...draft.condition, ...changes},
              }))
            }
          />
        </Card>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default ConditionStep;
