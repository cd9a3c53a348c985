import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import EmptyState from '@components/States/EmptyState';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {useLookup} from '@providers/LookupProvider';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';
import {useFinishFlow} from '@utils/Hooks/useFinishFlow';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {useUserRestrictions} from '@utils/Hooks/useUserRestrictions';
import {joinDetails} from '@utils/text';
import {describeOutcome} from './describeOutcome';
import InspectionSummaryCard from './InspectionSummaryCard';
import {useInspection} from './useInspection';

const OutcomeCard = ({details}) => {
  const {restrictions} = useRestrictions(details.asset);
  const {userBlockReason} = useUserRestrictions(details.asset);
  const templatesById = useLookup('template').byId;
  const outcome = describeOutcome(
    {...details, templatesById},
    restrictions,
    userBlockReason,
  );
  useAnnouncement(outcome.title);
  return <EmptyState {...outcome} />;
};

const InspectionResult = ({route, navigation}) => {
  const {t} = useTranslation();
  const finishFlow = useFinishFlow();
  const {details} = useInspection(route.params.id);
  if (!details) {
    return <PendingScreen title={t('inspectionResult.title')} />;
  }

  const {asset} = details;
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading="close"
          title={t('inspectionResult.title')}
          subtitle={joinDetails(asset?.assetTag, asset?.name)}
        />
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
          <ActionButton label={t('common.done')} onPress={finishFlow} />
        </>
      }>
      <ScrollContent>
        <OutcomeCard details={details} />
        <InspectionSummaryCard details={details} />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default InspectionResult;
