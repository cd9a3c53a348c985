import {useImperativeHandle} from 'react';
import {useTranslation} from 'react-i18next';
import FieldFrame from '@components/Forms/FieldFrame';
import {MAX_PHOTO_COUNT} from '@constants/limits';
import {useSyncEngine} from '@providers/AccountContext';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useCamera} from '@utils/Hooks/useCamera';
import AddTile from './AddTile';
import CameraDeniedBanner from './CameraDeniedBanner';
import PhotoGrid from './PhotoGrid';

/**
 * `value` is a list of media keys. Evidence must come from the camera; a reference
 * photo may also come from the library. `ref.current.retakePhoto(index)` replaces one photo.
 * @param {'evidence' | 'reference'} [props.kind]
 * @param {string} [props.fieldId] required if a screen has several photo fields
 */
const PhotoField = ({
  ref,
  fieldId = 'photos',
  value,
  onChange,
  kind = 'evidence',
  maxCount = MAX_PHOTO_COUNT,
  ...frameProps
}) => {
  const {t} = useTranslation();
  const {media} = useSyncEngine();
  const canAddPhoto = value.length < maxCount;

  const [addPhoto] = useAsyncAction(
    async (getPhotoUri, index = value.length) => {
      const uri = await getPhotoUri(index);
      if (uri) {
        const key = await media.storePhoto(uri, kind);
        onChange([...value.slice(0, index), key, ...value.slice(index + 1)]);
      }
    },
  );

  const {isDenied, takePhoto, choosePhoto, openSettings} = useCamera({
    fieldId,
    onRecovered: (uri, index) => addPhoto(() => uri, index),
  });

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
      {isDenied && <CameraDeniedBanner onOpenSettings={openSettings} />}
    </FieldFrame>
  );
};

export default PhotoField;
