import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ASSET_STATUS_STYLES} from '@components/Badges/AssetStatusBadge';
import AssetListItem from '@components/Cards/AssetListItem';
import FilterBar from '@components/Lists/FilterBar';
import PagedList from '@components/Lists/PagedList';
import NoResults from '@components/States/NoResults';
import {GAP} from '@constants/sizing';
import {useLookup} from '@providers/LookupProvider';
import {countAssets, listAssets, listCategories} from '@sync/queries/assets';
import {useLocalList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {buildRecordOptions} from '@utils/text';
import NoAssets from './NoAssets';

const useFilterGroups = () => {
  const {t} = useTranslation();
  const sites = useLookup('site').list;
  const categories = useLocalQuery(listCategories) ?? [];
  return [
    {
      key: 'status',
      label: t('assetFields.status'),
      options: Object.keys(ASSET_STATUS_STYLES).map(value => ({
        value,
        label: t(`assetStatus.${value}`),
      })),
    },
    {
      key: 'siteId',
      label: t('assetFields.site'),
      options: buildRecordOptions(sites),
    },
    {
      key: 'category',
      label: t('assetFields.category'),
      options: categories.map(value => ({value, label: value})),
    },
  ];
};

/** The searchable, filterable list of assets, below an optional `notice`. `onSelect` receives an asset's id. */
const AssetSearchList = ({notice, selectedId, onSelect, hasFloatingButton}) => {
  const {t} = useTranslation();
  const [filters, setFilters] = useState({});
  const groups = useFilterGroups();
  const list = useLocalList(listAssets, filters);
  const count = useLocalQuery(countAssets, filters);

  return (
    <PagedList
      list={list}
      hasFloatingButton={hasFloatingButton}
      header={
        <View style={styles.header}>
          {notice}
          <FilterBar
            filters={filters}
            onChange={setFilters}
            groups={groups}
            searchLabel={t('assets.search')}
            countLabel={count ? t('assets.count', {count}) : ''}
          />
        </View>
      }
      emptyState={
        Object.values(filters).some(Boolean) ? (
          <NoResults onClear={() => setFilters({})} />
        ) : (
          <NoAssets />
        )
      }
      renderItem={asset => (
        <AssetListItem
          asset={asset}
          isSelected={asset.id === selectedId}
          onSelect={onSelect}
        />
      )}
    />
  );
};

export default AssetSearchList;

const styles = StyleSheet.create({header: {gap: GAP}});
