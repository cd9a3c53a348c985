import {useTranslation} from 'react-i18next';
import {useAddReferencePhotoMutation} from '@api/recognitionApi';
import {MAX_REFERENCE_PHOTO_COUNT} from '@constants/limits';
import {isArchived} from '@domain/restrictions';
import {
  useHasRole,
  useSyncEngine,
  useSyncStatus,
} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {isOffline} from '@sync/syncEngine';

/** Lets a Supervisor keep the captured photo as one of an asset's reference photos. */
export const useReferencePhoto = photoUri => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const {media, outbox} = useSyncEngine();
  const isSupervisor = useHasRole('supervisor');
  const isDisconnected = useSyncStatus(isOffline);
  const [addReferencePhoto] = useAddReferencePhotoMutation();

  return {
    canSaveTo: asset =>
      Boolean(photoUri) &&
      isSupervisor &&
      !isArchived(asset) &&
      !isDisconnected &&
      asset.photoKeys.length < MAX_REFERENCE_PHOTO_COUNT,

    async savePhotoTo(asset) {
      const photoKey = await media.storePhoto(photoUri, 'reference');
      await outbox.uploadMedia([photoKey]);
      await addReferencePhoto({assetId: asset.id, photoKey}).unwrap();
      showSuccess(t('identify.referenceSaved', {name: asset.name}));
    },
  };
};
