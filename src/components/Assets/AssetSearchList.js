import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AssetListItem from '@components/Cards/AssetListItem';
import FilterBar from '@components/Lists/FilterBar';
import PagedList from '@components/Lists/PagedList';
import NoResults from '@components/States/NoResults';
import {GAP} from '@constants/sizing';
import {ASSET_STATUSES, READINESS_VALUES} from '@domain/restrictions';
import {useLookup} from '@providers/LookupProvider';
import {listCategories} from '@sync/queries/assets';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {buildRecordOptions} from '@utils/text';
import NoAssets from './NoAssets';
import {useAssetCount, useAssetList} from './useAssets';

const useFilterGroups = () => {
  const {t} = useTranslation();
  const sites = useLookup('site').list;
  const categories = useLocalQuery(listCategories) ?? [];
  return [
    {
      key: 'readiness',
      label: t('assetFields.readiness'),
      options: READINESS_VALUES.map(value => ({
        value,
        label: t(`readiness.${value}`),
      })),
    },
    {
      key: 'status',
      label: t('assetFields.status'),
      options: ASSET_STATUSES.map(value => ({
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
const AssetSearchList = ({
  filters,
  onFiltersChange,
  notice,
  selectedId,
  onSelect,
  hasFloatingButton,
}) => {
  const {t} = useTranslation();
  const groups = useFilterGroups();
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
