import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useGetIssueQuery} from '@api/issuesApi';
import AnnotationsCard from '@components/Annotations/AnnotationsCard';
import SeverityBadge from '@components/Badges/SeverityBadge';
import Card from '@components/Cards/Card';
import DetailRow from '@components/Cards/DetailRow';
import LinkedAssetCard from '@components/Cards/LinkedAssetCard';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import PhotoGrid from '@components/Media/PhotoGrid';
import PendingScreen from '@components/States/PendingScreen';
import AppText from '@components/Text/AppText';
import {ROUTES} from '@constants/routeNames';
import {useLookup} from '@providers/LookupProvider';
import {formatDateTime} from '@utils/dates';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';

const IssueDetail = ({id}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const usersById = useLookup('user').byId;
  const localIssue = useLocalRecord('issue', id);
  // A resolved issue is not in the working set.
  const {
    data: serverIssue,
    error,
    refetch,
  } = useGetIssueQuery(id, {skip: localIssue !== null});
  const issue = localIssue ?? serverIssue;
  if (!issue) {
    return (
      <PendingScreen
        title={t('issueDetail.title')}
        error={error}
        onRetry={refetch}
      />
    );
  }

  return (
    <ScreenLayout header={<ScreenHeader title={t('issueDetail.title')} />}>
      <ScrollContent>
        <LinkedAssetCard assetId={issue.assetId} />
        <Card>
          <AppText>{issue.description}</AppText>
          {issue.photoKeys.length > 0 && (
            <PhotoGrid mediaKeys={issue.photoKeys} />
          )}
        </Card>
        <SectionCard>
          <DetailRow label={t('issueDetail.severity')}>
            <SeverityBadge severity={issue.severity} />
          </DetailRow>
          <DetailRow
            label={t('issueDetail.status')}
            value={t(`issueStatus.${issue.status}`)}
          />
          <DetailRow
            label={t('issueDetail.reportedBy')}
            value={usersById[issue.reportedBy]?.name}
          />
          <DetailRow
            label={t('issueDetail.reported')}
            value={formatDateTime(issue.reportedAt)}
          />
          {issue.inspectionId && (
            <ListRow
              title={t('issueDetail.viewCheck')}
              onPress={() =>
                navigation.navigate(ROUTES.INSPECTION_DETAIL, {
                  id: issue.inspectionId,
                })
              }
            />
          )}
        </SectionCard>
        <AnnotationsCard
          subjectField="issueId"
          subjectId={id}
          assetId={issue.assetId}
        />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default IssueDetail;
