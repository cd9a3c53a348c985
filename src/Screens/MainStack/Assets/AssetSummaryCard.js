import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AssetStatusBadge from '@components/Badges/AssetStatusBadge';
import Touchable from '@components/Buttons/Touchable';
import Card from '@components/Cards/Card';
import {describeCondition} from '@components/Condition/conditionScores';
import PhotoViewer from '@components/Media/PhotoViewer';
import StoredImage from '@components/Media/StoredImage';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {useLookup} from '@providers/LookupProvider';
import {formatDateTime} from '@utils/dates';
import {useIsTablet} from '@utils/Hooks/useIsTablet';

const Fact = ({name, children}) => {
  const {t} = useTranslation();
  const isTablet = useIsTablet();
  return (
    <View style={[styles.fact, isTablet && styles.tabletFact]}>
      <AppText variant="secondary">{t(`assetFields.${name}`)}</AppText>
      {children}
    </View>
  );
};

const AssetSummaryCard = ({asset, site}) => {
  const {t} = useTranslation();
  const template = useLookup('template').byId[asset.templateId];
  const team = useLookup('team').byId[asset.responsibleTeamId];
  const [photoIndex, setPhotoIndex] = useState(null);
  const isInService =
    asset.status === 'available' || asset.status === 'on_loan';
  const facts = {
    tag: asset.assetTag,
    serial: asset.serial,
    category: asset.category,
    site: site?.name,
    lastCheck: asset.lastCheckAt
      ? formatDateTime(asset.lastCheckAt, site?.timeZone)
      : t('assetDetail.neverChecked'),
    nextCheck: isInService && formatDateTime(asset.nextDueAt, site?.timeZone),
    interval: t('assetDetail.dayCount', {count: asset.intervalDays}),
    template: template?.name,
    team: team?.name,
    condition: asset.conditionScore && describeCondition(asset.conditionScore),
  };

  return (
    <Card style={styles.card}>
      {asset.photoKeys.length > 0 && (
        <Touchable
          aria-label={t('assetDetail.viewPhotos')}
          style={styles.photoColumn}
          onPress={() => setPhotoIndex(0)}>
          <StoredImage
            mediaKey={asset.photoKeys[0]}
            resolution="full"
            style={styles.photo}
          />
        </Touchable>
      )}
      <View style={styles.facts}>
        <Fact name="status">
          <AssetStatusBadge status={asset.status} />
        </Fact>
        {Object.entries(facts)
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <Fact key={name} name={name}>
              <AppText variant="label" style={styles.value}>
                {value}
              </AppText>
            </Fact>
          ))}
      </View>
      {photoIndex !== null && (
        <PhotoViewer
          mediaKeys={asset.photoKeys}
          index={photoIndex}
          onIndexChange={setPhotoIndex}
          onClose={() => setPhotoIndex(null)}
        />
      )}
    </Card>
  );
};

export default AssetSummaryCard;

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 20},
  photoColumn: {flexGrow: 1, flexBasis: 200},
  photo: {flexGrow: 1, minHeight: 200},
  facts: {
    flexGrow: 10,
    flexShrink: 1,
    flexBasis: 280,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: GAP,
  },
  fact: {alignItems: 'flex-start', width: '50%', paddingRight: 8},
  tabletFact: {width: '33.3%', minWidth: 130},
  value: {maxWidth: '100%'},
});
