import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FilterBar from '@components/Lists/FilterBar';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import NoResults from '@components/States/NoResults';
import {GAP} from '@constants/sizing';
import {useLookup} from '@providers/LookupProvider';
import {buildRecordOptions} from '@utils/text';
import AssignAllButton from './AssignAllButton';
import AssignmentListItem from './AssignmentListItem';
import {useAssignmentList} from './useAssignments';

/** `filters` are those of the search field and the filter sheet; `scopeFilters` say whose assignments to list. */
const OpenAssignmentList = ({
  period,
  count,
  scopeFilters,
  scopeChips,
  filters,
  onChangeFilters,
  selectedId,
  onSelect,
}) => {
  const {t} = useTranslation();
  const sites = useLookup('site').list;
  const templates = useLookup('template').list;
  const listFilters = {...filters, ...scopeFilters, period};
  const list = useAssignmentList(listFilters);
  const emptyStateName = scopeFilters.isUnassigned ? 'unassigned' : period;

  return (
    <PagedList
      list={list}
      hasFloatingButton
      header={
        <View style={styles.header}>
          {scopeChips}
          <FilterBar
            filters={filters}
            onChange={onChangeFilters}
            searchLabel={t('assignmentList.search')}
            countLabel={count ? t('assignmentList.count', {count}) : ''}
            groups={[
              {
                key: 'siteId',
                label: t('assetFields.site'),
                options: buildRecordOptions(sites),
              },
              {
                key: 'templateId',
                label: t('assignment.checklist'),
                options: buildRecordOptions(templates),
              },
            ]}
          />
          {scopeFilters.isUnassigned && (
            <AssignAllButton filters={listFilters} />
          )}
        </View>
      }
      emptyState={
        Object.values(filters).some(Boolean) ? (
          <NoResults onClear={() => onChangeFilters({})} />
        ) : (
          <EmptyState
            icon="clipboard-check-outline"
            title={t(`assignmentList.empty.${emptyStateName}.title`)}
            message={t(`assignmentList.empty.${emptyStateName}.message`)}
          />
        )
      }
      renderItem={assignment => (
        <AssignmentListItem
          assignment={assignment}
          isSelected={assignment.id === selectedId}
          onSelect={onSelect}
        />
      )}
    />
  );
};

export default OpenAssignmentList;

const styles = StyleSheet.create({header: {gap: GAP}});
