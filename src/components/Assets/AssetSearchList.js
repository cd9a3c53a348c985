import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AssetListItem from '@components/Cards/AssetListItem';
import FilterBar from '@components/Lists/FilterBar';
import PagedList from '@components/Lists/PagedList';
import NoResults from '@components/States/NoResults';
import {GAP} from '@constants/sizing';
import NoAssets from './NoAssets';
import {useAssetFilterGroups} from './useAssetFilterGroups';
import {useAssetCount, useAssetList} from './useAssets';

/** The searchable, filterable list of assets, below an optional `notice`. `onSelect` receives an asset's id. */
const AssetSearchList = ({
  filters,
  onFiltersChange,
  notice,
  selectedId,
  onSelect,
  hasFloatingButton,
}) => {
  const {t} = useTranslation();
  const groups = useAssetFilterGroups();
  const list = useAssetList(filters);
  const count = useAssetCount(filters);

  return (
    <PagedList
      list={list}
      hasFloatingButton={hasFloatingButton}
      header={
        <View style={styles.header}>
          {notice}
          <FilterBar
            filters={filters}
            onChange={onFiltersChange}
            groups={groups}
            searchLabel={t('assets.search')}
            countLabel={count ? t('assets.count', {count}) : ''}
          />
        </View>
      }
      emptyState={
        Object.values(filters).some(Boolean) ? (
          <NoResults onClear={() => onFiltersChange({})} />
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
