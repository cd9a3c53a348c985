import {useState} from 'react';
import {usePlatformServices} from '@providers/RuntimeContext';

/** `takePhoto` resolves to a temporary URI, or to null if the user cancels or the permission is denied. */
export const useCamera = () => {
  const {camera, permissions} = usePlatformServices();
  const [isDenied, setIsDenied] = useState(false);

  const takePhoto = async () => {
    const isGranted = await permissions.requestPermission('camera');
    setIsDenied(!isGranted);
    return isGranted ? camera.takePhoto() : null;
  };

  return {
    isDenied,
    takePhoto,
    choosePhoto: camera.choosePhoto,
    openSettings: permissions.openSettings,
  };
};
