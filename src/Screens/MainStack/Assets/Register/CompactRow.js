import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import Touchable from '@components/Buttons/Touchable';
import AppText from '@components/Text/AppText';
import {useFontScale} from '@components/Text/useFontScale';
import {useLookup} from '@providers/LookupProvider';
import {
  describeAssetState,
  describeAssetStatus,
} from '@utils/describeAssetState';
import {usePlacementFormatter} from '@utils/Hooks/usePlacementFormatter';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {joinDetails} from '@utils/text';
import CheckboxIcon from './CheckboxIcon';

const THUMBNAIL_SIZE = 44;
/** With less room than this, the badge moves under the name. */
const MIN_NAME_WIDTH = 96;

/** `onOpen` and `onToggle` receive the asset's id. A long press toggles it, as does any press if `isSelecting`. */
const CompactRow = ({asset, isSelecting, isSelected, onOpen, onToggle}) => {
  const {t} = useTranslation();
  const fontScale = useFontScale();
  const maxLineCount = Math.ceil(fontScale);
  const {restrictions} = useRestrictions(asset);
  const timeZone = useSiteTimeZone(asset.siteId);
  const formatPlacement = usePlacementFormatter();
  const holderName = useLookup('user').byId[asset.holderId]?.name;
  const state = describeAssetState(asset, {restrictions, timeZone});
  const toggleAsset = onToggle && (() => onToggle(asset.id));
  const pressProps = isSelecting
    ? {role: 'checkbox', 'aria-checked': isSelected, onPress: toggleAsset}
    : {onPress: () => onOpen(asset.id)};

  return (
    <Touchable style={styles.row} onLongPress={toggleAsset} {...pressProps}>
      <View style={styles.leading}>
        {isSelecting ? (
          <CheckboxIcon checked={isSelected} />
        ) : (
          <AssetThumbnail asset={asset} size={THUMBNAIL_SIZE} />
        )}
      </View>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText
            variant="label"
            numberOfLines={2 * maxLineCount}
            style={[styles.name, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>
            {asset.name}
          </AppText>
          <ReadinessBadge asset={asset} />
        </View>
        <AppText variant="secondary" numberOfLines={maxLineCount}>
          {joinDetails(
            asset.assetTag,
            holderName
              ? t('register.heldBy', {name: holderName})
              : formatPlacement(asset),
          )}
        </AppText>
        <AppText
          variant="secondary"
          color={state.isUrgent ? 'danger' : undefined}>
          {joinDetails(describeAssetStatus(asset), state.text)}
        </AppText>
      </View>
    </Touchable>
  );
};

export default memo(CompactRow);

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  leading: {alignItems: 'center', width: THUMBNAIL_SIZE},
  texts: {flex: 1},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  name: {flexGrow: 1, maxWidth: '100%'},
});
