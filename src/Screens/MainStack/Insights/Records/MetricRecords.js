import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {useServerList} from '@utils/Hooks/useLists';
import {RECORD_LISTS} from './recordLists';

/** The records that a metric counts. `listName` selects a hook, so it must not change while mounted. */
const MetricRecords = ({listName, query, title, subtitle}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {useRecords, entity, ListItem, detailRoute} = RECORD_LISTS[listName];
  const list = useServerList(useRecords(query));
  const openRecord = useCallback(
    id => navigation.navigate(detailRoute, {id}),
    [navigation, detailRoute],
  );

  return (
    <ScreenLayout header={<ScreenHeader title={title} subtitle={subtitle} />}>
      <PagedList
        list={list}
        emptyState={
          <EmptyState
            icon="clipboard-text-outline"
            title={t('metrics.noRecords')}
            message={t('metrics.noRecordsHint')}
          />
        }
        renderItem={record => (
          <ListItem {...{[entity]: record}} onSelect={openRecord} />
        )}
      />
    </ScreenLayout>
  );
};

export default MetricRecords;
