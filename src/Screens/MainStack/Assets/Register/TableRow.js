import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import CategoryIcon from '@components/Assets/CategoryIcon';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import Touchable from '@components/Buttons/Touchable';
import AppText from '@components/Text/AppText';
import {useLookup} from '@providers/LookupProvider';
import {useStyles} from '@providers/ThemeProvider';
import {describeAssetStatus} from '@utils/describeAssetState';
import {usePlacementFormatter} from '@utils/Hooks/usePlacementFormatter';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import CheckboxIcon from './CheckboxIcon';
import {
  describeEarliestCertificate,
  describeNextCheck,
} from './describeDeadlines';
import {buildRowStyles} from './rowStyles';

/** Returns `{text, variant?, color?, isUrgent?}` by column key. */
const useCells = asset => {
  const {t} = useTranslation();
  const {restrictions, readiness} = useRestrictions(asset);
  const timeZone = useSiteTimeZone(asset.siteId);
  const formatPlacement = usePlacementFormatter();
  const holderName = useLookup('user').byId[asset.holderId]?.name;
  const status = {text: describeAssetStatus(asset)};
  return {
    tag: {text: asset.assetTag, variant: 'label'},
    name: {text: asset.name},
    state: {text: t(`readiness.${readiness}`)},
    placement: {text: formatPlacement(asset)},
    holder: holderName
      ? {text: holderName, variant: 'emphasis'}
      : {...status, color: 'secondaryText'},
    status,
    nextCheck: describeNextCheck(asset, {restrictions, timeZone}),
    certificate: describeEarliestCertificate(asset),
  };
};

const CellText = ({text, variant = 'secondary', color = 'text', isUrgent}) => (
  <AppText
    variant={variant}
    color={isUrgent ? 'danger' : color}
    numberOfLines={2}
    style={useStyles(buildRowStyles).cellText}>
    {text}
  </AppText>
);

/** `onOpen` and `onToggle` receive the asset's id. Without `onToggle` there is no checkbox. */
const TableRow = ({asset, columns, isSelected, onOpen, onToggle}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildRowStyles);
  const category = useLookup('category').byId[asset.categoryId];
  const cells = useCells(asset);
  const spokenCells = columns
    .filter(({key}) => key !== 'name' && cells[key].text)
    .map(({key}) => `${t(`register.columns.${key}`)}: ${cells[key].text}`);

  return (
    <>
      {onToggle && (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={`${asset.name} ${asset.assetTag}`}
          style={styles.checkbox}
          onPress={() => onToggle(asset.id)}>
          <CheckboxIcon checked={isSelected} />
        </Touchable>
      )}
      <Touchable
        aria-label={[asset.name, ...spokenCells].join('. ')}
        style={[styles.cells, !onToggle && styles.cellsWithoutCheckbox]}
        onPress={() => onOpen(asset.id)}>
        {columns.map(({key, style}) => (
          <View key={key} style={[styles.cell, style]}>
            {key === 'name' && <CategoryIcon icon={category?.icon} size={32} />}
            {key === 'state' ? (
              <ReadinessBadge asset={asset} />
            ) : (
              <CellText {...cells[key]} />
            )}
          </View>
        ))}
      </Touchable>
    </>
  );
};

export default memo(TableRow);
