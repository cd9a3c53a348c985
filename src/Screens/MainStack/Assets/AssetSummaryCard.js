import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AssetStatusBadge from '@components/Badges/AssetStatusBadge';
import Card from '@components/Cards/Card';
import AppText from '@components/Text/AppText';
import {useFontScale} from '@components/Text/useFontScale';
import {formatDateTime} from '@utils/dates';
import {isInService} from '@utils/describeAssetState';
import ReferencePhoto from '@components/Assets/ReferencePhoto';

const MIN_CELL_WIDTH = 124;
// The photo sits beside the grid only where this leaves room for three columns.
const THREE_COLUMN_WIDTH = 420;

/** A label above its `value`, or above `children` such as a badge. */
const GridCell = ({label, value, children}) => (
  <View style={[styles.cell, {minWidth: MIN_CELL_WIDTH * useFontScale()}]}>
    <AppText variant="secondary">{label}</AppText>
    {children ?? (
      <AppText variant="label" style={styles.value}>
        {value}
      </AppText>
    )}
  </View>
);

/** The grid always has six cells, so that its rows are full with one, two or three columns. */
const AssetSummaryCard = ({asset, site}) => {
  const {t} = useTranslation();
  const fontScale = useFontScale();
  const lastCheck = asset.lastCheckAt
    ? formatDateTime(asset.lastCheckAt, site?.timeZone)
    : t('assetDetail.neverChecked');
  const nextCheck =
    isInService(asset) || asset.isBlockUnsubmitted
      ? formatDateTime(asset.nextDueAt, site?.timeZone)
      : t('assetDetail.notScheduled');

  return (
    <Card style={styles.card}>
      {asset.photoKeys.length > 0 && (
        <View style={styles.photoColumn}>
          <ReferencePhoto
            photoKeys={asset.photoKeys}
            label={t('assetDetail.viewPhotos')}
            style={styles.photo}
          />
        </View>
      )}
      <View style={[styles.grid, {flexBasis: THREE_COLUMN_WIDTH * fontScale}]}>
        <GridCell label={t('assetFields.status')}>
          <AssetStatusBadge status={asset.status} />
        </GridCell>
        <GridCell label={t('assetFields.tag')} value={asset.assetTag} />
        <GridCell
          label={t('assetFields.serial')}
          value={asset.serial || t('assetDetail.noSerial')}
        />
        <GridCell label={t('assetFields.site')} value={site?.name} />
        <GridCell label={t('assetFields.lastCheck')} value={lastCheck} />
        <GridCell label={t('assetFields.nextCheck')} value={nextCheck} />
      </View>
    </Card>
  );
};

export default AssetSummaryCard;

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 20,
  },
  photoColumn: {flexGrow: 1, flexBasis: 176},
  photo: {width: '100%', aspectRatio: 1.5},
  grid: {
    flexGrow: 4,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    rowGap: 16,
  },
  cell: {flexGrow: 1, flexBasis: '30%', alignItems: 'flex-start'},
  value: {maxWidth: '100%'},
});
