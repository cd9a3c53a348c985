import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {AppError} from '@utils/AppError';

const getOptions = key => ({service: `uk.kitproof.${key}`});

/** JSON values in the Keychain or Keystore. They never leave the device. */
export const credentialStore = {
  async getItem(key) {
    const item = await getGenericPassword(getOptions(key));
    return item ? JSON.parse(item.password) : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, JSON.stringify(value), {
      ...getOptions(key),
      // A token refresh can finish after the screen has locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new AppError('storage_failed', `The keychain refused item ${key}.`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword(getOptions(key));
  },
};
