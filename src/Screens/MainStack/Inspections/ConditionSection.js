import {useTranslation} from 'react-i18next';
import Card from '@components/Cards/Card';
import ConditionField from '@components/Condition/ConditionField';
import AppText from '@components/Text/AppText';
import GeofenceCard from './GeofenceCard';
import SubmissionNotice from './SubmissionNotice';

/** The end of the checklist. */
const ConditionSection = ({asset, site, draft, geofence, showsErrors}) => {
  const {t} = useTranslation();
  const hasLeftSite =
    geofence.outcome === 'verified' && geofence.isNextAnswerFinal;
  const isScoreMissing = draft.condition.score === null;

  return (
    <>
      {hasLeftSite && <GeofenceCard site={site} geofence={geofence} />}
      <Card>
        <AppText variant="section" role="heading">
          {t('runInspection.condition')}
        </AppText>
        <ConditionField
          assetId={asset.id}
          value={draft.condition}
          errors={{
            score:
              showsErrors && isScoreMissing && t('condition.scoreRequired'),
          }}
          onChange={changes =>
            geofence.updateAnswers(({condition}) => ({
              condition: {...condition, ...changes},
            }))
          }
        />
      </Card>
      <SubmissionNotice asset={asset} draft={draft} />
    </>
  );
};

export default ConditionSection;
