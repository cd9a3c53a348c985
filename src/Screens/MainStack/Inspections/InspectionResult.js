import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import EmptyState from '@components/States/EmptyState';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';
import {useFinishFlow} from '@utils/Hooks/useFinishFlow';
import {joinDetails} from '@utils/text';
import InspectionSummaryCard from './InspectionSummaryCard';
import {useInspection} from './useInspection';
import {useOutcome} from './useOutcome';

const OutcomeCard = ({details}) => {
  const outcome = useOutcome(details);
  useAnnouncement(outcome.title);
  return <EmptyState {...outcome} />;
};

const ResultActions = ({asset}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const finishFlow = useFinishFlow();

  const scanNextAsset = () => {
    finishFlow();
    navigation.navigate(ROUTES.IDENTIFY_ASSET);
  };

  return (
    <>
      {asset && (
        <ActionButton
          variant="secondary"
          label={t('inspectionResult.viewAsset')}
          onPress={() => navigation.popTo(ROUTES.ASSET_DETAIL, {id: asset.id})}
        />
      )}
      <ActionButton
        variant="secondary"
        label={t('inspectionResult.scanNext')}
        onPress={scanNextAsset}
      />
      <ActionButton label={t('common.done')} onPress={finishFlow} />
    </>
  );
};

const InspectionResult = ({route, navigation}) => {
  const {t} = useTranslation();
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
          subtitle={joinDetails(asset?.name, asset?.assetTag)}
        />
      }
      footer={
        route.params.isInRound ? (
          <ActionButton label={t('round.resume')} onPress={navigation.goBack} />
        ) : (
          <ResultActions asset={asset} />
        )
      }>
      <ScrollContent>
        <OutcomeCard details={details} />
        <InspectionSummaryCard details={details} />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default InspectionResult;
