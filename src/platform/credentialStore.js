import {Platform} from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {AppError} from '@utils/AppError';

const getOptions = key => ({service: `uk.kitproof.${key}`});
const getBackupKey = key => `${key}.backup`;

const getItem = async key => {
  const item = await getGenericPassword(getOptions(key));
  return item ? JSON.parse(item.password) : null;
};

const setItem = async (key, value) => {
  const result = await setGenericPassword(key, JSON.stringify(value), {
    ...getOptions(key),
    // A token refresh can finish after the screen has locked.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  }).catch(error => {
    throw new AppError('storage_failed', error.message);
  });
  if (!result) {
    throw new AppError('storage_failed', `The keychain refused item ${key}.`);
  }
};

const removeItem = async key => {
  await resetGenericPassword(getOptions(key));
};

/** On iOS the library deletes an item before it adds the new one. A backup survives an error or a kill between the two. */
const storeWithBackups = {
  getItem: async key => (await getItem(key)) ?? getItem(getBackupKey(key)),

  async setItem(key, value) {
    const previousValue = await getItem(key);
    if (previousValue !== null) {
      await setItem(getBackupKey(key), previousValue);
    }
    await setItem(key, value);
    await removeItem(getBackupKey(key));
  },

  async removeItem(key) {
    await removeItem(getBackupKey(key));
    await removeItem(key);
  },
};

/** JSON values in the Keychain or Keystore. They never leave the device, and a failed write keeps the previous value. */
export const credentialStore = Platform.select({
  android: {getItem, setItem, removeItem},
  ios: storeWithBackups,
});
