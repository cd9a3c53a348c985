import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useListAssignmentsInfiniteQuery} from '@api/assignmentsApi';
import {useListIdleAssetsInfiniteQuery} from '@api/insightsApi';
import {useListInspectionsInfiniteQuery} from '@api/inspectionsApi';
import AssetListItem from '@components/Cards/AssetListItem';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import Skeleton from '@components/States/Skeleton';
import {ROUTES} from '@constants/routeNames';
import AssignmentListItem from '@screens/MainStack/Assignments/AssignmentListItem';
import InspectionListItem from '@screens/MainStack/Inspections/InspectionListItem';
import {useServerList} from '@utils/Hooks/useLists';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';

/** Prefers the device's copy of `asset`, because the server's lacks any unsent failure. */
const LocalAssetListItem = ({asset, onSelect}) => {
  const localAsset = useLocalRecord('asset', asset.id);
  return localAsset === undefined ? (
    <Skeleton rowCount={1} />
  ) : (
    <AssetListItem asset={localAsset ?? asset} onSelect={onSelect} />
  );
};

const SOURCES_BY_ENTITY = {
  assignment: {
    useRecords: useListAssignmentsInfiniteQuery,
    ListItem: AssignmentListItem,
    detailRoute: ROUTES.ASSIGNMENT_DETAIL,
  },
  inspection: {
    useRecords: useListInspectionsInfiniteQuery,
    ListItem: InspectionListItem,
    detailRoute: ROUTES.INSPECTION_DETAIL,
  },
  asset: {
    useRecords: useListIdleAssetsInfiniteQuery,
    ListItem: LocalAssetListItem,
    detailRoute: ROUTES.ASSET_DETAIL,
  },
};

/** The records that a metric counts. `entity` selects a hook, so it must not change while mounted. */
const MetricRecords = ({entity, query, title, subtitle}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {useRecords, ListItem, detailRoute} = SOURCES_BY_ENTITY[entity];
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
