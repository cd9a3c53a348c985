import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import ConditionField from '@components/Condition/ConditionField';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';

const ConditionStep = ({
  asset,
  condition,
  hasFailed,
  updateDraft,
  onBack,
  onSubmit,
}) => {
  const {t} = useTranslation();
  const [hasAttempted, setHasAttempted] = useState(false);
  const [submitCheck, isSubmitting] = useAsyncAction(onSubmit);
  const isScored = condition.score !== null;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={asset.name}
          subtitle={t('runInspection.conditionStep')}
          progress={1}
          onLeadingPress={onBack}
        />
      }
      footer={
        <ActionButton
          label={t('runInspection.submit')}
          isLoading={isSubmitting}
          onPress={isScored ? submitCheck : () => setHasAttempted(true)}
        />
      }>
      <ScrollContent>
        {hasFailed && (
          <Banner
            tone="danger"
            message={t('runInspection.willFail', {name: asset.name})}
          />
        )}
        {hasAttempted && !isScored && (
          <Banner tone="danger" message={t('condition.scoreRequired')} />
        )}
        <Card>
          <ConditionField
            assetId={asset.id}
            value={condition}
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
