import {useTranslation} from 'react-i18next';
import {useListIssuesInfiniteQuery} from '@api/issuesApi';
import {SEVERITY_STYLES} from '@components/Badges/SeverityBadge';
import FilterBar from '@components/Lists/FilterBar';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import NoResults from '@components/States/NoResults';
import {useLookup} from '@providers/LookupProvider';
import {countOpenIssues, listOpenIssues} from '@sync/queries/issues';
import {useLocalList, useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {buildRecordOptions} from '@utils/text';
import IssueListItem from './IssueListItem';

const OPEN_STATUSES = ['open', 'acknowledged'];

const useFilterGroups = tab => {
  const {t} = useTranslation();
  const sites = useLookup('site').list;
  const statuses = tab === 'open' ? OPEN_STATUSES : [];
  return [
    {
      key: 'severity',
      label: t('issueDetail.severity'),
      options: Object.keys(SEVERITY_STYLES).map(value => ({
        value,
        label: t(`severity.${value}`),
      })),
    },
    {
      key: 'status',
      label: t('issueDetail.status'),
      options: statuses.map(value => ({
        value,
        label: t(`issueStatus.${value}`),
      })),
    },
    {
      key: 'siteId',
      label: t('assetFields.site'),
      options: buildRecordOptions(sites),
    },
  ];
};

/** Open issues are in the working set; resolved issues are history on the server. */
const useIssueList = (tab, filters) => {
  const openList = useLocalList(listOpenIssues, filters);
  const count = useLocalQuery(countOpenIssues, filters);
  const resolvedList = useServerList(
    useListIssuesInfiniteQuery(
      {...filters, status: 'resolved'},
      {skip: tab === 'open'},
    ),
  );
  return tab === 'open' ? {list: openList, count} : {list: resolvedList};
};

/** @param {'open' | 'resolved'} props.tab */
const IssueSearchList = ({
  tab,
  filters,
  onChangeFilters,
  selectedId,
  onSelect,
  onReport,
}) => {
  const {t} = useTranslation();
  const groups = useFilterGroups(tab);
  const {list, count} = useIssueList(tab, filters);
  return (
    <PagedList
      list={list}
      header={
        <FilterBar
          filters={filters}
          onChange={onChangeFilters}
          groups={groups}
          searchLabel={t('issues.search')}
          countLabel={count ? t('issues.count', {count}) : ''}
        />
      }
      emptyState={
        Object.values(filters).some(Boolean) ? (
          <NoResults onClear={() => onChangeFilters({})} />
        ) : (
          <EmptyState
            icon="check-circle-outline"
            title={t(`issues.empty.${tab}.title`)}
            message={t(`issues.empty.${tab}.message`)}
            action={
              tab === 'open' && {
                label: t('reportIssue.title'),
                variant: 'secondary',
                onPress: onReport,
              }
            }
          />
        )
      }
      renderItem={issue => (
        <IssueListItem
          issue={issue}
          isSelected={issue.id === selectedId}
          onSelect={onSelect}
        />
      )}
    />
  );
};

export default IssueSearchList;
