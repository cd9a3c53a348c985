import {useTranslation} from 'react-i18next';
import {Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconButton from '@components/Buttons/IconButton';
import AppText from '@components/Text/AppText';
import {useIsLocked} from '@providers/LockContext';
import {useStyles} from '@providers/ThemeProvider';
import StoredImage from './StoredImage';

/** Shows `mediaKeys[index]` full screen while it is mounted. */
const PhotoViewer = ({mediaKeys, index, onIndexChange, onRemove, onClose}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isLocked = useIsLocked();
  const photoCount = mediaKeys.length;
  const moveIndex = offset =>
    onIndexChange((index + offset + photoCount) % photoCount);

  return (
    <Modal
      visible={!isLocked}
      animationType="fade"
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('photos.label')}
      onRequestClose={onClose}>
      <View
        style={[
          styles.backdrop,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
          },
        ]}>
        <View style={styles.toolbar}>
          <IconButton
            icon="close"
            color="onPhoto"
            label={t('common.close')}
            onPress={onClose}
          />
          <AppText variant="label" color="onPhoto" style={styles.counter}>
            {t('photos.position', {number: index + 1, count: photoCount})}
          </AppText>
          {onRemove && (
            <IconButton
              icon="trash-can-outline"
              color="onPhoto"
              label={t('photos.remove')}
              onPress={onRemove}
            />
          )}
        </View>
        <StoredImage
          mediaKey={mediaKeys[index]}
          resolution="full"
          resizeMode="contain"
          style={styles.photo}
        />
        {photoCount > 1 && (
          <View style={styles.toolbar}>
            <IconButton
              icon="chevron-left"
              size={32}
              color="onPhoto"
              label={t('photos.previous')}
              onPress={() => moveIndex(-1)}
            />
            <IconButton
              icon="chevron-right"
              size={32}
              color="onPhoto"
              label={t('photos.next')}
              onPress={() => moveIndex(1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
};

export default PhotoViewer;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    backdrop: {flex: 1, backgroundColor: colors.photoBackdrop},
    toolbar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      padding: 4,
    },
    counter: {flex: 1},
    photo: {flex: 1, borderRadius: 0, backgroundColor: colors.photoBackdrop},
  });
