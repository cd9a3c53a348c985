import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import ConditionField from '@components/Condition/ConditionField';
import FooterError from '@components/Forms/FooterError';
import FormScrollContent from '@components/Forms/FormScrollContent';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {joinDetails} from '@utils/text';
import GeofenceCard from './GeofenceCard';
import SubmissionNotice from './SubmissionNotice';

const ConditionStep = ({asset, site, draft, geofence, onBack, onSubmit}) => {
  const {t} = useTranslation();
  const [submitCount, setSubmitCount] = useState(0);
  const [submitInspection, isSubmitting] = useAsyncAction(onSubmit);
  // A reading can arrive during this step. Once shown, the card stays while the reason is typed.
  const [showsGeofence, setShowsGeofence] = useState(false);
  if (!showsGeofence && (!geofence.isComplete || geofence.isNextAnswerFinal)) {
    setShowsGeofence(true);
  }
  const isScored = draft.condition.score !== null;
  const isValid = isScored && geofence.isComplete;
  const showsErrors = submitCount > 0;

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
          <FooterError
            message={showsErrors && !isValid && t('forms.invalid')}
          />
          <ActionButton
            label={t('runInspection.submit')}
            isLoading={isSubmitting}
            onPress={
              isValid ? submitInspection : () => setSubmitCount(submitCount + 1)
            }
          />
        </>
      }>
      <FormScrollContent submitCount={submitCount}>
        <SubmissionNotice asset={asset} draft={draft} />
        {showsGeofence && (
          <GeofenceCard
            site={site}
            geofence={geofence}
            showsErrors={showsErrors}
          />
        )}
        <Card>
          <ConditionField
            assetId={asset.id}
            value={draft.condition}
            errors={{
              score: showsErrors && !isScored && t('condition.scoreRequired'),
            }}
            onChange={changes =>
              geofence.updateAnswers(({condition}) => ({
                condition: {...condition, ...changes},
              }))
            }
          />
        </Card>
      </FormScrollContent>
    </ScreenLayout>
  );
};

export default ConditionStep;
