import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import ConditionField from '@components/Condition/ConditionField';
import FooterError from '@components/Forms/FooterError';
import FormScrollContent from '@components/Forms/FormScrollContent';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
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
  const [submitCount, setSubmitCount] = useState(0);
  const [submitCheck, isSubmitting] = useAsyncAction(onSubmit);
  const isScored = condition.score !== null;
  const showsError = submitCount > 0 && !isScored;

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
        <>
          <FooterError message={showsError && t('forms.invalid')} />
          <ActionButton
            label={t('runInspection.submit')}
            isLoading={isSubmitting}
            onPress={
              isScored ? submitCheck : () => setSubmitCount(submitCount + 1)
            }
          />
        </>
      }>
      <FormScrollContent submitCount={submitCount}>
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
            errors={{score: showsError && t('condition.scoreRequired')}}
            onChange={changes =>
              updateDraft(draft => ({
                condition: {...draft.condition, ...changes},
              }))
            }
          />
        </Card>
      </FormScrollContent>
    </ScreenLayout>
  );
};

export default ConditionStep;
