import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useListIssuesInfiniteQuery} from '@api/issuesApi';
import SeverityBadge from '@components/Badges/SeverityBadge';
import RecordCard from '@components/Cards/RecordCard';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {ROUTES} from '@constants/routeNames';
import {formatDateTime} from '@utils/dates';
import {useServerList} from '@utils/Hooks/useLists';

const AssetIssuesTab = ({asset}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const list = useServerList(useListIssuesInfiniteQuery({assetId: asset.id}));
  return (
    <PagedList
      list={list}
      emptyState={
        <EmptyState
          icon="check-circle-outline"
          title={t('issues.none')}
          message={t('issues.noneForAsset')}
        />
      }
      renderItem={issue => (
        <RecordCard
          title={issue.description}
          subtitle={formatDateTime(issue.reportedAt)}
          badges={<SeverityBadge severity={issue.severity} />}
          note={t(`issueStatus.${issue.status}`)}
          onPress={() =>
            navigation.navigate(ROUTES.ISSUE_DETAIL, {id: issue.id})
          }
        />
      )}
    />
  );
};

export default AssetIssuesTab;
