import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '@components/Lists/Chip';
import TextField from '@components/TextInput/TextField';
import {MAX_NAME_LENGTH} from '@constants/limits';
import {listLocations} from '@sync/queries/placements';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {filterOptions} from '@utils/searchText';

const MAX_SUGGESTION_COUNT = 8;

/** Free text, with the matching locations of the site as suggestions. */
const LocationField = ({siteId, value, onChange}) => {
  const {t} = useTranslation();
  const options = (useLocalQuery(listLocations) ?? [])
    .filter(placement => placement.siteId === siteId)
    .map(({location}) => ({label: location}));

  return (
    <View>
      <TextField
        label={t('assetFields.location')}
        hint={t('transfer.locationHint')}
        maxLength={MAX_NAME_LENGTH}
        value={value}
        onChangeText={onChange}
      />
      <View style={styles.suggestions}>
        {filterOptions(options, value)
          .slice(0, MAX_SUGGESTION_COUNT)
          .map(({label}) => (
            <Chip
              key={label}
              label={label}
              isSelected={label === value}
              onPress={() => onChange(label)}
            />
          ))}
      </View>
    </View>
  );
};

export default LocationField;

const styles = StyleSheet.create({
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
});
