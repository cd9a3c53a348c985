import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FilterSheet from '@components/BottomSheets/FilterSheet';
import IconButton from '@components/Buttons/IconButton';
import AppText from '@components/Text/AppText';
import SearchField from '@components/TextInput/SearchField';
import {useSheet} from '@utils/Hooks/useSheet';
import Chip from './Chip';

/**
 * The search field, filter sheet, removable chips and count of a list screen.
 * @param {{search?: string}} props.filters also holds the selected value of each group
 * @param {{key: string, label: string, options: {value: string, label: string}[]}[]} props.groups
 * @param [props.searchLabel] without it there is no search field
 */
const FilterBar = ({
  filters,
  onChange,
  groups = [],
  searchLabel,
  countLabel,
}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const selections = groups.flatMap(({key, options}) =>
    options
      .filter(option => option.value === filters[key])
      .map(({label}) => ({key, label})),
  );

  return (
    <View style={styles.bar}>
      {Boolean(searchLabel) && (
        <SearchField
          label={searchLabel}
          value={filters.search ?? ''}
          onChangeText={search => onChange({...filters, search})}
          trailing={
            groups.length > 0 && (
              <IconButton
                icon="filter-variant"
                size={24}
                color="link"
                label={t('filters.title')}
                onPress={sheet.openSheet}
              />
            )
          }
        />
      )}
      <View style={styles.chips}>
        {!searchLabel && (
          <Chip
            label={t('filters.title')}
            icon="filter-variant"
            onPress={sheet.openSheet}
          />
        )}
        {selections.map(({key, label}) => (
          <Chip
            key={key}
            isSelected
            label={label}
            icon="close"
            aria-label={t('filters.remove', {label})}
            onPress={() => onChange({...filters, [key]: undefined})}
          />
        ))}
        {Boolean(countLabel) && (
          <AppText variant="secondary" style={styles.count}>
            {countLabel}
          </AppText>
        )}
      </View>
      <FilterSheet
        {...sheet.props}
        groups={groups}
        filters={filters}
        onChange={onChange}
      />
    </View>
  );
};

export default FilterBar;

const styles = StyleSheet.create({
  bar: {gap: 6, marginBottom: -4},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  count: {marginLeft: 'auto', paddingVertical: 2},
});
