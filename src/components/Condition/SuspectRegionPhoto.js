import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import StoredImage from '@components/Media/StoredImage';
import AppText from '@components/Text/AppText';
import {useStyles} from '@providers/ThemeProvider';

const MAX_PHOTO_HEIGHT = 260;

const formatPercentage = fraction => `${fraction * 100}%`;

/** @param {import('@api/assessmentApi').Assessment['suspectRegions'][number]} props.region */
const SuspectRegionPhoto = ({photoKeys, region}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const {photoIndex, photoAspectRatio: aspectRatio} = region;
  const caption = t('condition.assessment.suspectRegion', {
    count: photoKeys.length,
    number: photoIndex + 1,
  });
  const size = {aspectRatio, maxWidth: MAX_PHOTO_HEIGHT * aspectRatio};
  const bounds = {
    left: formatPercentage(region.left),
    top: formatPercentage(region.top),
    width: formatPercentage(region.width),
    height: formatPercentage(region.height),
  };

  return (
    <View accessible role="img" aria-label={caption} style={styles.figure}>
      <View style={[styles.frame, size]}>
        <StoredImage
          mediaKey={photoKeys[photoIndex]}
          resolution="full"
          style={StyleSheet.absoluteFill}
        />
        <View testID="suspect-region" style={[styles.outline, bounds]} />
      </View>
      <AppText variant="secondary" align="center">
        {caption}
      </AppText>
    </View>
  );
};

export default SuspectRegionPhoto;

const buildStyles = ({colors, fills}) =>
  StyleSheet.create({
    figure: {alignItems: 'center', gap: 4},
    frame: {width: '100%'},
    outline: {
      position: 'absolute',
      borderWidth: 3,
      borderRadius: 10,
      borderColor: fills.due.background,
      // Keeps the yellow outline visible on yellow paint.
      boxShadow: `0 0 0 1.5px ${colors.scrim}`,
    },
  });
