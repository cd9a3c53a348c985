import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AnnotationsCard from '@components/Annotations/AnnotationsCard';
import RecordNotices from '@components/Banners/RecordNotices';
import ActionButton from '@components/Buttons/ActionButton';
import LinkedAssetCard from '@components/Cards/LinkedAssetCard';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {useReadOnView} from '@utils/Hooks/useReadOnView';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {useRestorableState} from '@utils/Hooks/useRestorableState';
import {joinDetails} from '@utils/text';
import IssueActions from './IssueActions';
import IssueBanner, {isReinspectionOffered} from './IssueBanner';
import IssueEvidenceCard from './IssueEvidenceCard';
import IssueTimeline from './IssueTimeline';
import RepairCard from './RepairCard';
import ResolveIssueSheet from './ResolveIssueSheet';
import TimedDefectBanner from './TimedDefectBanner';
import {useIssue} from './useIssue';

const IssueDetail = ({id}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const [isResolving, setIsResolving] = useRestorableState(
    'isResolving',
    false,
  );
  const {issue, asset, error, refetch} = useIssue(id);
  const {restrictions} = useRestrictions(asset);
  const site = useLookup('site').byId[issue?.siteId];
  useReadOnView(id);
  if (!issue) {
    return (
      <PendingScreen
        title={t('issueDetail.title')}
        error={error}
        onRetry={refetch}
      />
    );
  }

  const isOpenTimedDefect = Boolean(issue.fixBy) && !issue.resolvedAt;
  const renderFooter = () => {
    if (isReinspectionOffered(issue, restrictions)) {
      return (
        <ActionButton
          label={t('issueDetail.runReinspection')}
          onPress={() =>
            navigation.navigate(ROUTES.RUN_INSPECTION, {assetId: asset.id})
          }
        />
      );
    }
    const canResolve =
      isSupervisor && !issue.isUnsent && issue.status !== 'resolved';
    return (
      canResolve && (
        <IssueActions issue={issue} onResolve={() => setIsResolving(true)} />
      )
    );
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('issueDetail.title')}
          subtitle={joinDetails(asset?.name, asset?.assetTag, site?.name)}
        />
      }
      footer={renderFooter()}>
      <ScrollContent>
        {isOpenTimedDefect && <TimedDefectBanner issue={issue} />}
        {issue.isBlocking && !isOpenTimedDefect && (
          <IssueBanner
            issue={issue}
            asset={asset}
            restrictions={restrictions}
          />
        )}
        <RecordNotices record={issue} />
        <IssueEvidenceCard issue={issue} />
        <LinkedAssetCard assetId={issue.assetId} />
        <IssueTimeline issue={issue} />
        <RepairCard issue={issue} />
        <AnnotationsCard
          subjectField="issueId"
          subjectId={id}
          assetId={issue.assetId}
        />
      </ScrollContent>
      {isSupervisor && (
        <ResolveIssueSheet
          issue={issue}
          isOpen={isResolving}
          onClose={() => setIsResolving(false)}
        />
      )}
    </ScreenLayout>
  );
};

export default IssueDetail;
