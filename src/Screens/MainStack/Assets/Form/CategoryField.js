import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '@components/Lists/Chip';
import TextField from '@components/TextInput/TextField';
import {findCategoryByName} from '@domain/categories';
import {useLookup} from '@providers/LookupProvider';
import {listCategories} from '@sync/queries/assets';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {filterOptions} from '@utils/searchText';
import {applyDefaultSchedules} from './assetValues';

const MAX_SUGGESTION_COUNT = 4;

/** Free text that suggests categories, those in use first. A new asset takes the chosen one's schedules. */
const CategoryField = ({value, error, isNewAsset}) => {
  const {t} = useTranslation();
  const {values, initialValues, setValues} = useFormikContext();
  const categories = useLookup('category').list;
  const usedNames = useLocalQuery(listCategories) ?? [];
  const category = findCategoryByName(categories, value);
  const names = new Set([...usedNames, ...categories.map(({name}) => name)]);
  const options = [...names]
    .filter(name => name !== value)
    .map(label => ({label}));
  const suggestions = filterOptions(options, value).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
  const isNewCategory =
    value.trim() !== '' && !category && suggestions.length === 0;

  const changeName = name => {
    const chosenCategory = findCategoryByName(categories, name);
    const newValues = {...values, category: name};
    const schedules =
      isNewAsset && chosenCategory ? chosenCategory.schedules : [];
    setValues(
      chosenCategory === category
        ? newValues
        : applyDefaultSchedules(newValues, schedules, initialValues),
    );
  };

  return (
    <View>
      <TextField
        label={t('assetFields.category')}
        hint={isNewCategory && t('assetCategory.isNew')}
        value={value}
        error={error}
        onChangeText={changeName}
      />
      <View style={styles.suggestions}>
        {suggestions.map(({label}) => (
          <Chip key={label} label={label} onPress={() => changeName(label)} />
        ))}
      </View>
    </View>
  );
};

export default CategoryField;

const styles = StyleSheet.create({
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
