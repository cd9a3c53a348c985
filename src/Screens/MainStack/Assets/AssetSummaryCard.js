import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import ReferencePhoto from '@components/Assets/ReferencePhoto';
import Card from '@components/Cards/Card';
import AppText from '@components/Text/AppText';
import {useFontScale} from '@components/Text/useFontScale';
import {formatDateTime} from '@utils/dates';
import {describeAssetStatus} from '@utils/describeAssetState';
import {formatReading} from '@utils/describeSchedule';
import {useIsTablet} from '@utils/Hooks/useIsTablet';

const MIN_CELL_WIDTH = 100;
const CELL_GAP = 8;
const PHOTO_SIZE = 92;

const GridCell = ({label, value}) => (
  <View style={[styles.cell, {minWidth: MIN_CELL_WIDTH * useFontScale()}]}>
    <AppText variant="secondary">{label}</AppText>
    <AppText variant="label">{value}</AppText>
  </View>
);

/** The grid moves below the photo where two columns do not fit beside it. */
const AssetSummaryCard = ({asset, timeZone}) => {
  const {t} = useTranslation();
  const isTablet = useIsTablet();
  const minGridWidth = 2 * MIN_CELL_WIDTH * useFontScale() + CELL_GAP;
  const lastInspectionTime = asset.lastCheckAt
    ? formatDateTime(asset.lastCheckAt, timeZone)
    : t('assetDetail.neverChecked');

  return (
    <Card style={[styles.card, isTablet && styles.tabletCard]}>
      {asset.photoKeys.length > 0 ? (
        <ReferencePhoto
          photoKeys={asset.photoKeys}
          label={t('assetDetail.viewPhotos')}
          style={isTablet ? styles.tabletPhoto : styles.photo}
        />
      ) : (
        <AssetThumbnail asset={asset} size={PHOTO_SIZE} />
      )}
      <View style={[styles.grid, {flexBasis: minGridWidth}]}>
        <GridCell
          label={t('assetFields.status')}
          value={describeAssetStatus(asset)}
        />
        {Boolean(asset.meterReadAt) && (
          <GridCell
            label={t('meter.label')}
            value={formatReading(asset.meterReading, asset.meterUnit)}
          />
        )}
        <GridCell
          label={t('assetFields.lastCheck')}
          value={lastInspectionTime}
        />
        <GridCell label={t('assetFields.tag')} value={asset.assetTag} />
        <GridCell
          label={t('assetFields.serial')}
          value={asset.serial || t('assetDetail.noSerial')}
        />
      </View>
    </Card>
  );
};

export default AssetSummaryCard;

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  tabletCard: {columnGap: 20},
  photo: {width: PHOTO_SIZE, height: PHOTO_SIZE},
  tabletPhoto: {width: 176, height: 132},
  grid: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CELL_GAP,
  },
  cell: {flexGrow: 1, flexBasis: '40%'},
});
