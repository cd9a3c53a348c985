import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import UnauthorisedBanner from '@components/Banners/UnauthorisedBanner';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {findMainRestriction} from '@domain/restrictions';
import {useStyles} from '@providers/ThemeProvider';
import {describeRestriction} from '@utils/describeRestriction';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {joinDetails} from '@utils/text';

const SelectedAssetSummary = ({asset}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const {name, assetTag, serial} = asset;
  const {restrictions, readiness} = useRestrictions(asset);
  const timeZone = useSiteTimeZone(asset.siteId);

  return (
    <>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant="section">{name}</AppText>
          <AppText variant="secondary">
            {joinDetails(assetTag, serial && t('identify.serial', {serial}))}
          </AppText>
        </View>
        <ReadinessBadge asset={asset} />
        {readiness === 'check_required' && (
          <AppText variant="emphasis" style={styles.reason}>
            {describeRestriction(findMainRestriction(restrictions), {
              asset,
              timeZone,
            })}
          </AppText>
        )}
      </View>
      <UnauthorisedBanner asset={asset} />
    </>
  );
};

export default SelectedAssetSummary;

const buildStyles = ({colors}) =>
  StyleSheet.create({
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
    reason: {width: '100%'},
  });
