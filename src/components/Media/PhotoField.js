import {useImperativeHandle} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Banner from '@components/Banners/Banner';
import Touchable from '@components/Buttons/Touchable';
import FieldFrame from '@components/Forms/FieldFrame';
import Icon from '@components/Icons/Icon';
import {MAX_PHOTO_COUNT} from '@constants/limits';
import {useSyncEngine} from '@providers/AccountContext';
import {useStyles} from '@providers/ThemeProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useCamera} from '@utils/Hooks/useCamera';
import PhotoGrid, {PHOTO_TILE_SIZE} from './PhotoGrid';

const AddTile = ({icon, label, onPress}) => {
  const styles = useStyles(buildStyles);
  return (
    <Touchable aria-label={label} style={styles.tile} onPress={onPress}>
      <Icon name={icon} size={26} color="link" />
    </Touchable>
  );
};

/**
 * `value` is a list of media keys. Evidence must come from the camera; a reference
 * photo may also come from the library. `ref.current.retakePhoto(index)` replaces one photo.
 * @param {'evidence' | 'reference'} [props.kind]
 */
const PhotoField = ({
  ref,
  value,
  onChange,
  kind = 'evidence',
  maxCount = MAX_PHOTO_COUNT,
  ...frameProps
}) => {
  const {t} = useTranslation();
  const {media} = useSyncEngine();
  const {isDenied, takePhoto, choosePhoto, openSettings} = useCamera();
  const canAddPhoto = value.length < maxCount;

  const [addPhoto] = useAsyncAction(
    async (getPhotoUri, index = value.length) => {
      const uri = await getPhotoUri();
      if (uri) {
        const key = await media.storePhoto(uri, kind);
        onChange([...value.slice(0, index), key, ...value.slice(index + 1)]);
      }
    },
  );

  useImperativeHandle(ref, () => ({
    retakePhoto: index => addPhoto(isDenied ? choosePhoto : takePhoto, index),
  }));

  return (
    <FieldFrame {...frameProps}>
      <PhotoGrid
        mediaKeys={value}
        onRemove={removedKey =>
          onChange(value.filter(key => key !== removedKey))
        }>
        {canAddPhoto && (
          <AddTile
            icon="camera-plus-outline"
            label={t('photos.take')}
            onPress={() => addPhoto(takePhoto)}
          />
        )}
        {/* Without the camera, the library is the only way to record a failure. */}
        {canAddPhoto && (kind === 'reference' || isDenied) && (
          <AddTile
            icon="image-plus-outline"
            label={t('photos.choose')}
            onPress={() => addPhoto(choosePhoto)}
          />
        )}
      </PhotoGrid>
      {isDenied && (
        <Banner
          isAnnounced
          tone="warning"
          icon="camera-off-outline"
          message={t('errors.camera_denied')}
          action={{label: t('common.openSettings'), onPress: openSettings}}
        />
      )}
    </FieldFrame>
  );
};

export default PhotoField;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    tile: {
      width: PHOTO_TILE_SIZE,
      height: PHOTO_TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderStyle: 'dashed',
      borderRadius: 10,
      borderColor: colors.link,
      backgroundColor: colors.tint,
    },
  });
