import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AssetStatusBadge from '@components/Badges/AssetStatusBadge';
import Card from '@components/Cards/Card';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {useStyles} from '@providers/ThemeProvider';
import ReferencePhoto from '@components/Assets/ReferencePhoto';
import {describeCheckWarning} from '@utils/describeAssetState';
import {joinDetails} from '@utils/text';
import PhotoPair from './PhotoPair';

/** The captured photo beside the asset's first reference photo, above the asset's status. */
const ComparisonCard = ({photoUri, asset}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const {name, assetTag, serial, status, photoKeys} = asset;
  const checkWarning = describeCheckWarning(asset);

  return (
    <Card isDanger={status === 'out_of_service'}>
      <PhotoPair
        photoUri={photoUri}
        caption={t(
          photoKeys.length > 0 ? 'identify.onRecord' : 'identify.noPhoto',
        )}>
        <ReferencePhoto
          photoKeys={photoKeys}
          label={t('identify.viewReferences')}
          style={styles.reference}
        />
      </PhotoPair>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant="section">{name}</AppText>
          <AppText variant="secondary">
            {joinDetails(assetTag, serial && t('identify.serial', {serial}))}
          </AppText>
        </View>
        <View style={styles.status}>
          <AssetStatusBadge status={status} />
          {checkWarning && (
            <AppText variant="emphasis" color="danger">
              {checkWarning}
            </AppText>
          )}
        </View>
      </View>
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
    texts: {flexGrow: 1, flexShrink: 1},
    status: {alignItems: 'flex-start', gap: 2},
  });
