import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '@providers/RuntimeContext';

/** Returns the sensor's `status` (undefined until it is read), and its `name` and `icon` for users. */
export const useBiometricSensor = () => {
  const {t} = useTranslation();
  const {biometrics, network} = usePlatformServices();
  const [{status, type = 'Biometrics'}, setSensor] = useState({});

  useEffect(() => {
    const readSensor = () => biometrics.getSensor().then(setSensor);
    readSensor();
    // The user may return from enrolling in the device's settings.
    return network.subscribeToForeground(readSensor);
  }, [biometrics, network]);

  return {
    status,
    name: t(`biometrics.names.${type}`),
    icon: type === 'FaceID' ? 'face-recognition' : 'fingerprint',
  };
};
