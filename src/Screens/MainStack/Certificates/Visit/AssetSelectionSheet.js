import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import Sheet from '@components/BottomSheets/Sheet';
import ActionButton from '@components/Buttons/ActionButton';
import TextRow from '@components/Cards/TextRow';
import OptionRow from '@components/Forms/OptionRow';
import FilterBar from '@components/Lists/FilterBar';
import {useLookup} from '@providers/LookupProvider';
import {listAssetIds, listAssets} from '@sync/queries/assets';
import {useLocalList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {buildRecordOptions, joinDetails} from '@utils/text';

const AssetOptions = ({value, onChange}) => {
  const {t} = useTranslation();
  const [filters, setFilters] = useState({});
  const {items, loadMore} = useLocalList(listAssets, filters);
  const matchingIds = useLocalQuery(listAssetIds, filters) ?? [];
  const groups = [
    {
      key: 'siteId',
      label: t('assetFields.site'),
      options: buildRecordOptions(useLookup('site').list),
    },
    {
      key: 'category',
      label: t('assetFields.category'),
      options: useLookup('category').list.map(({name}) => ({
        value: name,
        label: name,
      })),
    },
  ];
  const selectedIds = new Set(value);
  const areAllSelected = ids => ids.every(id => selectedIds.has(id));
  const toggleAssets = ids => {
    const toggledIds = new Set(ids);
    const otherIds = value.filter(id => !toggledIds.has(id));
    onChange(areAllSelected(ids) ? otherIds : [...otherIds, ...ids]);
  };

  return (
    <>
      <FilterBar
        filters={filters}
        onChange={setFilters}
        groups={groups}
        searchLabel={t('assets.search')}
        countLabel={t('examinerVisit.selectedCount', {count: value.length})}
      />
      <FlatList
        data={items}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadMore}
        ListHeaderComponent={
          matchingIds.length > 1 ? (
            <OptionRow
              isMultiple
              title={t('examinerVisit.selectAll', {total: matchingIds.length})}
              isSelected={areAllSelected(matchingIds)}
              onPress={() => toggleAssets(matchingIds)}
            />
          ) : null
        }
        ListEmptyComponent={items && <TextRow text={t('states.noResults')} />}
        renderItem={({item: asset}) => (
          <OptionRow
            isMultiple
            leading={<AssetThumbnail asset={asset} />}
            title={asset.name}
            subtitle={joinDetails(asset.assetTag, asset.serial)}
            isSelected={selectedIds.has(asset.id)}
            onPress={() => toggleAssets([asset.id])}
          />
        )}
      />
    </>
  );
};

/** Selects many assets at once. `value` is a list of their ids. */
const AssetSelectionSheet = ({value, onChange, ...sheetProps}) => {
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      title={t('examinerVisit.choose')}
      isScrollable={false}
      footer={
        <ActionButton label={t('common.done')} onPress={sheetProps.onClose} />
      }>
      <AssetOptions value={value} onChange={onChange} />
    </Sheet>
  );
};

export default AssetSelectionSheet;
