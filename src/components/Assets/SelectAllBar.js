import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';
import AppText from '@components/Text/AppText';
import {TOUCH_TARGET} from '@constants/sizing';
import {addIds} from '@domain/assetSelection';
import {listAssetIds} from '@sync/queries/assets';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/** The server's limit for one booking. */
const DEFAULT_MAX_COUNT = 50;

/** Adds every asset that matches `filters` to `assetIds`, unless that would exceed `maxCount`. */
const SelectAllBar = ({
  filters,
  assetIds,
  maxCount = DEFAULT_MAX_COUNT,
  onChange,
}) => {
  const {t} = useTranslation();
  const matchingIds = useLocalQuery(listAssetIds, filters, maxCount + 1) ?? [];
  const combinedIds = addIds(assetIds, matchingIds);
  const isOverLimit = combinedIds.length > maxCount;

  return (
    <View style={styles.bar}>
      <AppText variant="label" style={styles.count}>
        {t('assetPicker.selectedCount', {count: assetIds.length})}
      </AppText>
      {assetIds.length > 0 && (
        <LinkButton
          label={t('assetPicker.clear')}
          onPress={() => onChange([])}
        />
      )}
      {isOverLimit && (
        <AppText variant="secondary">
          {t('assetPicker.selectAllLimit', {maxCount})}
        </AppText>
      )}
      {!isOverLimit && combinedIds.length > assetIds.length && (
        <LinkButton
          label={t('assetPicker.selectAll', {count: matchingIds.length})}
          onPress={() => onChange(combinedIds)}
        />
      )}
    </View>
  );
};

export default SelectAllBar;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 20,
    minHeight: TOUCH_TARGET,
    marginVertical: -8,
  },
  count: {flexGrow: 1},
});
