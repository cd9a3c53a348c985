import {StyleSheet, View} from 'react-native';
import Chip from '@components/Lists/Chip';
import TextField from '@components/TextInput/TextField';
import {listCategories} from '@sync/queries/assets';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {filterOptions} from '@utils/searchText';

const MAX_SUGGESTION_COUNT = 4;

/** Free text that suggests the categories in use, so that their spelling stays consistent. */
const CategoryField = ({value, onChange, ...fieldProps}) => {
  const categories = useLocalQuery(listCategories) ?? [];
  const options = categories
    .filter(category => category !== value)
    .map(label => ({label}));
  return (
    <View>
      <TextField {...fieldProps} value={value} onChangeText={onChange} />
      <View style={styles.suggestions}>
        {filterOptions(options, value)
          .slice(0, MAX_SUGGESTION_COUNT)
          .map(({label}) => (
            <Chip key={label} label={label} onPress={() => onChange(label)} />
          ))}
      </View>
    </View>
  );
};

export default CategoryField;

const styles = StyleSheet.create({
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
