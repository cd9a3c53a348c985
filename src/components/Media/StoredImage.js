import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {useStyles} from '@providers/ThemeProvider';
import {useMediaUri} from '@utils/Hooks/useMediaUri';

const PLACEHOLDERS = {
  media_pending: {
    icon: 'cloud-upload-outline',
    captionKey: 'photos.stillUploading',
  },
  network_error: {
    icon: 'cloud-off-outline',
    captionKey: 'photos.needsConnection',
  },
};
const FAILED_PLACEHOLDER = {
  icon: 'image-off-outline',
  captionKey: 'photos.unavailable',
};

/**
 * The photo or signature with `mediaKey`, or a placeholder that says why it is absent.
 * @param {'thumbnail' | 'full'} [props.resolution]
 */
const StoredImage = ({
  mediaKey,
  resolution = 'thumbnail',
  resizeMode = 'cover',
  hasCaption = true,
  style,
}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const {uri: requestedUri, errorCode} = useMediaUri(mediaKey, resolution);
  // The cached thumbnail stands in while the full photo loads, and offline.
  const {uri: thumbnailUri} = useMediaUri(
    resolution === 'full' ? mediaKey : null,
    'thumbnail',
  );
  const uri = requestedUri ?? thumbnailUri;
  const placeholder =
    !uri && errorCode ? (PLACEHOLDERS[errorCode] ?? FAILED_PLACEHOLDER) : null;

  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          alt=""
          source={{uri}}
          resizeMode={resizeMode}
          style={styles.image}
        />
      )}
      {!mediaKey && <Icon name="toolbox-outline" color="secondaryText" />}
      {placeholder && (
        <Icon name={placeholder.icon} size={20} color="secondaryText" />
      )}
      {placeholder && hasCaption && (
        <AppText
          variant="badge"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={1}>
          {t(placeholder.captionKey)}
        </AppText>
      )}
    </View>
  );
};

export default StoredImage;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: 10,
      backgroundColor: colors.placeholder,
    },
    image: {position: 'absolute', width: '100%', height: '100%'},
  });
