import ReactNativeBiometrics from 'react-native-biometrics';

const sensor = new ReactNativeBiometrics();

/**
 * The library reports the cause only as text: an `LAError` description on iOS and a constant's name
 * on Android. An Android lock-out arrives as translated text, so it counts as an ordinary failure.
 */
const parseCause = (errorText = '') => {
  if (/Code=-8\b/.test(errorText)) {
    return 'locked_out';
  }
  return /Code=-[57]\b|NONE_ENROLLED/.test(errorText) ? 'not_enrolled' : null;
};

/** @returns {Promise<{status: 'available' | 'not_enrolled' | 'locked_out' | 'unavailable', type?: 'FaceID' | 'TouchID' | 'Biometrics'}>} */
const getSensor = async () => {
  const {available, biometryType, error} = await sensor
    .isSensorAvailable()
    .catch(() => ({available: false}));
  return available
    ? {status: 'available', type: biometryType}
    : {status: parseCause(error) ?? 'unavailable'};
};

export const biometrics = {
  getSensor,

  /** @returns {Promise<'succeeded' | 'cancelled' | 'failed' | 'not_enrolled' | 'locked_out' | 'unavailable'>} */
  async promptUser({message, cancelLabel}) {
    const {status} = await getSensor();
    if (status !== 'available') {
      return status;
    }
    try {
      const {success} = await sensor.simplePrompt({
        promptMessage: message,
        cancelButtonText: cancelLabel,
      });
      return success ? 'succeeded' : 'cancelled';
    } catch (error) {
      return parseCause(error.message) ?? 'failed';
    }
  },
};
