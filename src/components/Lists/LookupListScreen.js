import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import IconButton from '@components/Buttons/IconButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import FilterBar from './FilterBar';
import PagedList from './PagedList';
import NoResults from '@components/States/NoResults';
import {GAP} from '@constants/sizing';
import {useSyncEngine} from '@providers/AccountContext';

/**
 * The list screen of people, teams, sites or categories, which are all in memory.
 * @param {(filters: object) => object[]} props.selectRecords
 * @param [props.notice] shown above the search field
 * @param [props.emptyState] shown if there is no record at all
 */
const LookupListScreen = ({
  title,
  addAction,
  secondaryAction,
  notice,
  searchLabel,
  filterGroups,
  selectRecords,
  formatCount,
  renderItem,
  emptyState,
}) => {
  const {synchroniseNow} = useSyncEngine();
  const [filters, setFilters] = useState({});
  const records = selectRecords({search: '', ...filters});
  const isFiltered = Object.values(filters).some(Boolean);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={title}
          actions={
            <>
              {secondaryAction && (
                <IconButton color="link" {...secondaryAction} />
              )}
              <IconButton icon="plus" color="link" {...addAction} />
            </>
          }
        />
      }>
      <PagedList
        list={{items: records, refreshItems: synchroniseNow}}
        header={
          <View style={styles.header}>
            {notice}
            {(isFiltered || records.length > 0) && (
              <FilterBar
                filters={filters}
                onChange={setFilters}
                groups={filterGroups}
                searchLabel={searchLabel}
                countLabel={formatCount(records.length)}
              />
            )}
          </View>
        }
        renderItem={renderItem}
        emptyState={
          isFiltered ? <NoResults onClear={() => setFilters({})} /> : emptyState
        }
      />
    </ScreenLayout>
  );
};

export default LookupListScreen;

const styles = StyleSheet.create({header: {gap: GAP}});
