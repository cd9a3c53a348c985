import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useListIssuesInfiniteQuery} from '@api/issuesApi';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {ROUTES} from '@constants/routeNames';
import {useServerList} from '@utils/Hooks/useLists';
import {mergeRecords} from '@utils/mergeRecords';
import IssueListItem from './IssueListItem';

/** `openIssues` come from the working set, so they are listed offline too. */
const AssetIssuesTab = ({asset, openIssues}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const resolvedList = useServerList(
    useListIssuesInfiniteQuery({assetId: asset.id, status: 'resolved'}),
  );
  const issues = mergeRecords(resolvedList.items, openIssues, 'reportedAt');
  const items = [
    ...issues.filter(issue => !issue.resolvedAt),
    ...issues.filter(issue => issue.resolvedAt),
  ];
  return (
    <PagedList
      list={items.length > 0 ? {...resolvedList, items} : resolvedList}
      emptyState={
        <EmptyState
          icon="check-circle-outline"
          title={t('issues.none')}
          message={t('issues.noneForAsset')}
        />
      }
      renderItem={issue => (
        <IssueListItem
          issue={issue}
          showsAsset={false}
          onSelect={id =>
            navigation.navigate(ROUTES.ISSUE_DETAIL, {id}, {pop: true})
          }
        />
      )}
    />
  );
};

export default AssetIssuesTab;
