import {useEffect, useState} from 'react';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useToast} from '@providers/ToastProvider';

/** Requests the camera permission on mount, and returns whether it is granted: undefined until that is known. */
export const useCameraPermission = () => {
  const {network, permissions} = usePlatformServices();
  const {showError} = useToast();
  const [isGranted, setIsGranted] = useState();

  useEffect(() => {
    permissions.requestPermission('camera').then(setIsGranted, showError);
    // On Android a request pauses the activity, so another request here would loop.
    return network.subscribeToForeground(() =>
      permissions.hasPermission('camera').then(setIsGranted, showError),
    );
  }, [network, permissions, showError]);

  return isGranted;
};
