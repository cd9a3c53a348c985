import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import TextRow from '@components/Cards/TextRow';
import OptionRow from '@components/Forms/OptionRow';
import FilterBar from '@components/Lists/FilterBar';
import {addIds, removeId} from '@domain/assetSelection';
import {buildAssetRowProps} from './assetRowProps';
import SelectAllBar from './SelectAllBar';
import {useAssetFilterGroups} from './useAssetFilterGroups';
import {useAssetList} from './useAssets';

/**
 * The searchable, filterable options of an asset picker.
 * @param {string | string[]} props.value one asset id, or an array to select several
 * @param {boolean} [props.isForLoan] offers only assets that are neither blocked nor on loan
 * @param {number} [props.maxCount] the largest selection that Select all may make
 */
const AssetOptionList = ({
  value,
  onChange,
  initialFilters = {},
  isForLoan,
  maxCount,
}) => {
  const {t} = useTranslation();
  const [filters, setFilters] = useState(initialFilters);
  // The status filter would offer archived assets.
  const groups = useAssetFilterGroups().filter(({key}) => key !== 'status');
  const queryFilters = {...filters, isLendable: isForLoan};
  const {items, loadMore} = useAssetList(queryFilters);
  const isMultiple = Array.isArray(value);
  const selectedIds = new Set([value].flat());

  const toggleAsset = assetId => {
    if (!isMultiple) {
      onChange(assetId);
    } else if (selectedIds.has(assetId)) {
      onChange(removeId(value, assetId));
    } else {
      onChange(addIds(value, [assetId]));
    }
  };

  const emptyText = Object.values(filters).some(Boolean)
    ? t('states.noResults')
    : t('assetPicker.empty', {context: isForLoan ? 'forLoan' : undefined});

  return (
    <>
      <FilterBar
        filters={filters}
        onChange={setFilters}
        groups={groups}
        searchLabel={t('assets.search')}
      />
      {isMultiple && (
        <SelectAllBar
          filters={queryFilters}
          assetIds={value}
          maxCount={maxCount}
          onChange={onChange}
        />
      )}
      <FlatList
        data={items}
        keyboardShouldPersistTaps="handled"
        onEndReached={loadMore}
        ListEmptyComponent={items && <TextRow text={emptyText} />}
        renderItem={({item}) => (
          <OptionRow
            {...buildAssetRowProps(item)}
            isMultiple={isMultiple}
            isSelected={selectedIds.has(item.id)}
            onPress={() => toggleAsset(item.id)}
          />
        )}
      />
    </>
  );
};

export default AssetOptionList;
