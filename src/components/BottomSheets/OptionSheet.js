import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import ActionButton from '@components/Buttons/ActionButton';
import TextRow from '@components/Cards/TextRow';
import OptionRow from '@components/Forms/OptionRow';
import SearchField from '@components/TextInput/SearchField';
import {filterOptions} from '@utils/searchText';
import Sheet from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

/**
 * @param {{value: unknown, label: string, hint?: string}[]} props.options
 * @param props.value an array selects several options
 */
const OptionSheet = ({options, value, onChange, onClose, ...sheetProps}) => {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const isMultiple = Array.isArray(value);
  const isSelected = option =>
    isMultiple ? value.includes(option.value) : value === option.value;

  const selectOption = option => {
    if (isMultiple) {
      onChange(
        isSelected(option)
          ? value.filter(item => item !== option.value)
          : [...value, option.value],
      );
    } else {
      onChange(option.value);
      onClose();
    }
  };

  return (
    <Sheet
      {...sheetProps}
      isScrollable={false}
      onClose={onClose}
      onDismiss={() => setSearch('')}
      footer={
        isMultiple && (
          <ActionButton label={t('common.done')} onPress={onClose} />
        )
      }>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          label={t('common.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <FlatList
        data={filterOptions(options, search)}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<TextRow text={t('states.noResults')} />}
        renderItem={({item}) => (
          <OptionRow
            title={item.label}
            subtitle={item.hint}
            leading={item.leading}
            isMultiple={isMultiple}
            isSelected={isSelected(item)}
            onPress={() => selectOption(item)}
          />
        )}
      />
    </Sheet>
  );
};

export default OptionSheet;
