import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAssetFilterGroups} from '@components/Assets/useAssetFilterGroups';
import OptionSheet from '@components/BottomSheets/OptionSheet';
import Chip from '@components/Lists/Chip';
import FilterBar from '@components/Lists/FilterBar';
import SearchField from '@components/TextInput/SearchField';
import {useSheet} from '@utils/Hooks/useSheet';
import StateChips from './StateChips';

// `StateChips` filters by readiness.
const useFilterGroups = () =>
  useAssetFilterGroups().filter(({key}) => key !== 'readiness');

const useSearchLabel = ({queryFilters}, {isCompact = false} = {}) => {
  const {t} = useTranslation();
  return queryFilters.hasHolders
    ? t('register.search', {context: isCompact ? 'compact' : undefined})
    : t('assets.search');
};

const FilterMenu = ({group: {key, label, options}, value, onChange}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const allOptions = [
    {value: undefined, label: t(`register.unfiltered.${key}`)},
    ...options,
  ];
  const text =
    allOptions.find(option => option.value === value)?.label ?? label;
  return (
    <>
      <Chip
        label={text}
        aria-label={`${label}: ${text}`}
        icon="menu-down"
        isSelected={value !== undefined}
        onPress={sheet.openSheet}
      />
      <OptionSheet
        {...sheet.props}
        title={label}
        options={allOptions}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

/** The search field in the header of the table. */
export const TableSearch = ({register}) => (
  <View style={styles.tableSearch}>
    <SearchField
      label={useSearchLabel(register)}
      value={register.filters.search ?? ''}
      onChangeText={search =>
        register.setFilters({...register.filters, search})
      }
    />
  </View>
);

export const TableFilters = ({register}) => {
  const {filters, setFilters} = register;
  const groups = useFilterGroups().filter(
    ({key, options}) => options.length > 1 || filters[key],
  );
  return (
    <View style={styles.tableFilters}>
      <View style={styles.stateChips}>
        <StateChips register={register} />
      </View>
      <View style={styles.menus}>
        {groups.map(group => (
          <FilterMenu
            key={group.key}
            group={group}
            value={filters[group.key]}
            onChange={value => setFilters({...filters, [group.key]: value})}
          />
        ))}
      </View>
    </View>
  );
};

export const CompactFilters = ({register}) => (
  <View style={styles.compactFilters}>
    <FilterBar
      filters={register.filters}
      onChange={register.setFilters}
      groups={useFilterGroups()}
      searchLabel={useSearchLabel(register, {isCompact: true})}
    />
    <StateChips register={register} />
  </View>
);

const styles = StyleSheet.create({
  tableSearch: {
    width: '46%',
    maxWidth: 420,
    marginVertical: -1,
    marginRight: 6,
  },
  tableFilters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 16,
    paddingVertical: 8,
  },
  stateChips: {maxWidth: '100%'},
  menus: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    maxWidth: '100%',
  },
  compactFilters: {gap: 4, paddingTop: 12, paddingBottom: 6},
});
