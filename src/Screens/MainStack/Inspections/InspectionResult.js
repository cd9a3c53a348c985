import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import EmptyState from '@components/States/EmptyState';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';
import {isInspectionBlocking} from '@domain/inspectionRules';
import {describeOutcome} from './describeOutcome';
import {listFailedItems} from '@domain/inspectionDraft';
import InspectionSummaryCard from './InspectionSummaryCard';
import MinorFailuresBanner from './MinorFailuresBanner';
import {useInspection} from './useInspection';

const OutcomeCard = ({details}) => {
  const outcome = describeOutcome(details);
  useAnnouncement(outcome.title);
  return <EmptyState {...outcome} />;
};

const InspectionResult = ({route, navigation}) => {
  const {t} = useTranslation();
  const {details} = useInspection(route.params.id);
  if (!details) {
    return <PendingScreen title={t('inspectionResult.title')} />;
  }

  const {inspection, asset, answeredItems} = details;
  const failedItems = listFailedItems(answeredItems);

  return (
    <ScreenLayout
      header={
        <ScreenHeader leading="close" title={t('inspectionResult.title')} />
      }
      footer={
        <>
          {asset && (
            <ActionButton
              variant="secondary"
              label={t('inspectionResult.viewAsset')}
              onPress={() =>
                navigation.popTo(ROUTES.ASSET_DETAIL, {id: asset.id})
              }
            />
          )}
          <ActionButton
            label={t('common.done')}
            onPress={navigation.popToTop}
          />
        </>
      }>
      <ScrollContent>
        <OutcomeCard details={details} />
        {failedItems.length > 0 && !isInspectionBlocking(inspection) && (
          <MinorFailuresBanner
            inspection={inspection}
            failedItems={failedItems}
          />
        )}
        <InspectionSummaryCard details={details} />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default InspectionResult;
