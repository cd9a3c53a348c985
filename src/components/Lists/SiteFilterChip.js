import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import OptionSheet from '@components/BottomSheets/OptionSheet';
import {useSiteOptions} from '@components/Forms/useSiteOptions';
import {useSheet} from '@utils/Hooks/useSheet';
import Chip from './Chip';

const SiteFilterChip = ({siteId = null, onChange}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const options = useSiteOptions();
  const {label} = options.find(option => option.value === siteId);
  return (
    <View style={styles.row}>
      <Chip
        label={label}
        aria-label={`${t('siteFilter.label')}: ${label}`}
        icon="chevron-down"
        isSelected={siteId !== null}
        onPress={sheet.openSheet}
      />
      <OptionSheet
        {...sheet.props}
        title={t('siteFilter.label')}
        options={options}
        value={siteId}
        onChange={onChange}
      />
    </View>
  );
};

export default SiteFilterChip;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginVertical: -5},
});
