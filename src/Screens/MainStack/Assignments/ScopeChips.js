import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '@components/Lists/Chip';

const ScopeChips = ({scopes, value, onChange}) => {
  const {t} = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('assignmentList.scope')}
      style={styles.row}>
      {scopes.map(scope => (
        <Chip
          key={scope}
          role="radio"
          aria-checked={scope === value}
          isSelected={scope === value}
          label={t(`assignmentList.scopes.${scope}`)}
          onPress={() => onChange(scope)}
        />
      ))}
    </View>
  );
};

export default ScopeChips;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -5,
  },
});
