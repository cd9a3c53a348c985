import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AssetStatusBadge from '@components/Badges/AssetStatusBadge';
import Touchable from '@components/Buttons/Touchable';
import Card from '@components/Cards/Card';
import PhotoViewer from '@components/Media/PhotoViewer';
import StoredImage from '@components/Media/StoredImage';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {useStyles} from '@providers/ThemeProvider';
import {joinDetails} from '@utils/text';
import PhotoPair from './PhotoPair';

/** The captured photo beside the asset's first reference photo, which opens all of them. */
const ComparisonCard = ({photoUri, asset}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const [viewedIndex, setViewedIndex] = useState(null);
  const {name, assetTag, serial, status, photoKeys} = asset;
  const hasPhotos = photoKeys.length > 0;

  return (
    <Card isDanger={status === 'out_of_service'}>
      <PhotoPair
        photoUri={photoUri}
        caption={t(hasPhotos ? 'identify.onRecord' : 'identify.noPhoto')}>
        <Touchable
          aria-label={t('identify.viewReferences')}
          disabled={!hasPhotos}
          style={styles.reference}
          onPress={() => setViewedIndex(0)}>
          <StoredImage
            key={photoKeys[0]}
            mediaKey={photoKeys[0]}
            resolution="full"
            style={styles.reference}
          />
        </Touchable>
      </PhotoPair>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant="section">{name}</AppText>
          <AppText variant="secondary">
            {joinDetails(assetTag, serial && t('identify.serial', {serial}))}
          </AppText>
        </View>
        <AssetStatusBadge status={status} />
      </View>
      {viewedIndex !== null && (
        <PhotoViewer
          mediaKeys={photoKeys}
          index={viewedIndex}
          onIndexChange={setViewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Card>
  );
};

export default ComparisonCard;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    reference: {flex: 1},
    summary: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 8,
      paddingTop: GAP,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    texts: {flexGrow: 1, flexShrink: 1, flexBasis: 150},
  });
