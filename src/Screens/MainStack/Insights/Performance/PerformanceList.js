import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PeriodField from '@components/Forms/PeriodField';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import FilterBar from '@components/Lists/FilterBar';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import NoResults from '@components/States/NoResults';
import UnderlineTabs from '@components/Tabs/UnderlineTabs';
import {GAP} from '@constants/sizing';
import {useLookup} from '@providers/LookupProvider';
import {searchRecords} from '@utils/searchRecords';
import {buildRecordOptions} from '@utils/text';
import PerformanceListItem from './PerformanceListItem';
import {usePerformance} from './usePerformance';

const TABS = ['users', 'teams'];

const hasRecords = ({metrics}) =>
  metrics.assignedCount + metrics.inspectionCount > 0;

const listSubjects = (subjects, tab, search) => {
  const matches = searchRecords(subjects[tab], search, ['name']);
  return [
    ...(tab === 'users' && !search ? [subjects.total] : []),
    ...matches.filter(hasRecords),
    ...matches.filter(subject => !hasRecords(subject)),
  ];
};

const PerformanceList = ({scope, onScopeChange, selectedId, onSelect}) => {
  const {t} = useTranslation();
  const sites = useLookup('site');
  const teams = useLookup('team');
  const [tab, setTab] = useState(TABS[0]);
  const [search, setSearch] = useState('');
  const {subjects, error, refetch} = usePerformance(scope);

  const groups = [
    {
      key: 'siteId',
      label: t('siteFilter.label'),
      options: buildRecordOptions(sites.list),
    },
    {
      key: 'teamId',
      label: t('metrics.team'),
      options: buildRecordOptions(teams.list),
    },
  ];
  const changeFilters = filters => {
    setSearch(filters.search ?? '');
    onScopeChange({...scope, siteId: filters.siteId, teamId: filters.teamId});
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('routes.TeamPerformance')}>
          <UnderlineTabs
            tabs={TABS.map(value => ({
              value,
              label: t(`performance.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </ScreenHeader>
      }>
      <PagedList
        list={{
          items: subjects && listSubjects(subjects, tab, search),
          error,
          refreshItems: refetch,
        }}
        header={
          <View style={styles.filters}>
            <PeriodField
              value={scope}
              timeZone={sites.byId[scope.siteId]?.timeZone}
              onChange={period => onScopeChange({...scope, ...period})}
            />
            <FilterBar
              filters={{...scope, search}}
              groups={groups}
              searchLabel={t('performance.search')}
              onChange={changeFilters}
            />
          </View>
        }
        emptyState={
          search ? (
            <NoResults onClear={() => changeFilters({})} />
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t('performance.noTeams')}
              message={t('performance.noTeamsHint')}
            />
          )
        }
        renderItem={subject => (
          <PerformanceListItem
            subject={subject}
            isSelected={subject.id === selectedId}
            onSelect={onSelect}
          />
        )}
      />
    </ScreenLayout>
  );
};

export default PerformanceList;

const styles = StyleSheet.create({
  filters: {gap: GAP},
});
