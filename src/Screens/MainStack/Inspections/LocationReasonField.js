import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '@components/Lists/Chip';
import TextField from '@components/TextInput/TextField';

const SUGGESTIONS_BY_OUTCOME = {
  outside: ['onJob', 'moved'],
  denied: ['locationOff', 'onJob'],
  unavailable: ['locationOff', 'onJob'],
  approximate: ['preciseLocationOff', 'onJob'],
  mocked: [],
};
const WEAK_FIX_SUGGESTIONS = ['weakSignal', 'onJob'];

/** Why the location is not verified. The user types the reason, or picks a common one. */
const LocationReasonField = ({outcome, value, error, onChange}) => {
  const {t} = useTranslation();
  const suggestions = (
    SUGGESTIONS_BY_OUTCOME[outcome] ?? WEAK_FIX_SUGGESTIONS
  ).map(key => t(`geofence.suggestions.${key}`));

  return (
    <View>
      <TextField
        label={t('geofence.reason')}
        isRequired
        hint={t('geofence.reasonHint')}
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <View style={styles.suggestions}>
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion}
            role="button"
            label={suggestion}
            isSelected={suggestion === value}
            onPress={() => onChange(suggestion)}
          />
        ))}
      </View>
    </View>
  );
};

export default LocationReasonField;

const styles = StyleSheet.create({
  suggestions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
});
