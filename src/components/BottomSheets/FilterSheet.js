import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionButton from '@components/Buttons/ActionButton';
import LinkButton from '@components/Buttons/LinkButton';
import Chip from '@components/Lists/Chip';
import AppText from '@components/Text/AppText';
import SearchField from '@components/TextInput/SearchField';
import {filterOptions} from '@utils/searchText';
import Sheet from './Sheet';

const MAX_CHIP_COUNT = 12;

const FilterGroup = ({label, options, value, onChange}) => {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <View style={styles.group}>
      <AppText variant="label">{label}</AppText>
      {options.length > MAX_CHIP_COUNT && (
        <SearchField
          label={t('filters.searchAll', {count: options.length})}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <View style={styles.chips}>
        {filterOptions(options, search)
          .slice(0, MAX_CHIP_COUNT)
          .map(option => {
            const isSelected = option.value === value;
            return (
              <Chip
                key={option.value}
                role="checkbox"
                aria-checked={isSelected}
                isSelected={isSelected}
                label={option.label}
                icon={isSelected ? 'check' : undefined}
                onPress={() => onChange(isSelected ? undefined : option.value)}
              />
            );
          })}
      </View>
    </View>
  );
};

/** See `FilterBar` for `groups` and `filters`. */
const FilterSheet = ({groups, filters, onChange, ...sheetProps}) => {
  const {t} = useTranslation();
  const clearGroups = () =>
    onChange({
      ...filters,
      ...Object.fromEntries(groups.map(({key}) => [key, undefined])),
    });
  return (
    <Sheet
      {...sheetProps}
      title={t('filters.title')}
      footer={
        <>
          <ActionButton
            label={t('filters.showResults')}
            onPress={sheetProps.onClose}
          />
          <LinkButton label={t('filters.clear')} onPress={clearGroups} />
        </>
      }>
      {groups
        .filter(group => group.options.length > 0)
        .map(({key, label, options}) => (
          <FilterGroup
            key={key}
            label={label}
            options={options}
            value={filters[key]}
            onChange={value => onChange({...filters, [key]: value})}
          />
        ))}
    </Sheet>
  );
};

export default FilterSheet;

const styles = StyleSheet.create({
  group: {gap: 4},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
