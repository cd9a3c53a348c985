import ReactNativeBiometrics from 'react-native-biometrics';

const sensor = new ReactNativeBiometrics();

export const biometrics = {
  /** @returns {Promise<'FaceID' | 'TouchID' | 'Biometrics' | null>} null if no enrolled sensor is usable */
  async getSensorType() {
    const {available, biometryType} = await sensor.isSensorAvailable();
    return available ? biometryType : null;
  },

  /** @returns {Promise<'succeeded' | 'cancelled' | 'failed'>} */
  async promptUser({message, cancelLabel}) {
    try {
      const {success} = await sensor.simplePrompt({
        promptMessage: message,
        cancelButtonText: cancelLabel,
      });
      return success ? 'succeeded' : 'cancelled';
    } catch {
      return 'failed';
    }
  },
};
