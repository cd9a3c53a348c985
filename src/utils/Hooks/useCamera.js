import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSyncEngine} from '@providers/AccountContext';
import {usePlatformServices} from '@providers/RuntimeContext';
import {clearPendingCapture, savePendingCapture} from '@sync/pendingCapture';
import {
  getRestorableValues,
  useRestorableForm,
  useRestorableState,
  useRestorationKey,
} from './useRestorableState';

/** Calls `onRecovered(uri, photoIndex)` for a photo that `CaptureRecovery` restores under the returned key. */
const useRecoveredPhoto = (fieldId, onRecovered) => {
  const stateName = `photo:${fieldId}`;
  // It passes through state, so `onRecovered` sees the field's restored value.
  const [photo, setPhoto] = useRestorableState(stateName, null);
  const reportPhoto = useEffectEvent(onRecovered);

  useEffect(() => {
    if (photo) {
      setPhoto(null);
      reportPhoto(photo.uri, photo.photoIndex);
    }
  }, [photo, setPhoto]);

  return useRestorationKey(stateName);
};

/**
 * The only way to open the system camera. `takePhoto(photoIndex?)` resolves to a temporary URI, or to null
 * if the user cancels or the permission is denied. If the app is killed first, its next launch reopens the
 * screen and calls `onRecovered(uri, photoIndex)`.
 * @param {string} options.fieldId unique within the screen, and the same after a restart
 */
export const useCamera = ({fieldId, onRecovered, onDenied}) => {
  const {camera, permissions} = usePlatformServices();
  const {database} = useSyncEngine();
  const navigation = useContext(NavigationContext);
  const [isDenied, setIsDenied] = useState(false);
  const photoStateKey = useRecoveredPhoto(fieldId, onRecovered);
  useRestorableForm();

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const saveScreens = async photoIndex =>
    savePendingCapture(database, {
      routes: navigation.getState().routes.slice(1),
      valuesByKey: getRestorableValues(),
      photoStateKey,
      photoIndex,
    });

  // On a full disk the camera still opens, because identifying an asset stores nothing.
  const capturePhoto = async photoIndex => {
    await Promise.allSettled([saveScreens(photoIndex)]);
    try {
      const uri = await camera.takePhoto();
      return isMountedRef.current ? uri : null;
    } finally {
      // Android can also destroy only the screens. The next ones then recover the photo.
      if (isMountedRef.current) {
        await Promise.allSettled([clearPendingCapture(database)]);
      }
    }
  };

  const takePhoto = async photoIndex => {
    const isGranted = await permissions.requestPermission('camera');
    setIsDenied(!isGranted);
    if (!isGranted) {
      onDenied?.();
      return null;
    }
    return capturePhoto(photoIndex);
  };

  return {
    isDenied,
    takePhoto,
    choosePhoto: camera.choosePhoto,
    openSettings: permissions.openSettings,
  };
};
