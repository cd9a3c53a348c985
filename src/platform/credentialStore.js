import {Platform} from 'react-native';
import {DATABASE_DIRECTORY} from '@constants/directories';
import {memoiseAsync} from '@utils/memoiseAsync';
import {createDirectory, files} from './files';
import {deleteItem, listItemKeys, readItem, writeItem} from './keychainItems';

const getBackupKey = key => `${key}.backup`;

/** An item that the Keystore can no longer decrypt reads as absent. It is deleted only when it is replaced. */
const createAndroidStore = () => {
  const unreadableKeys = new Set();

  /**
   * The library reports a lost key and an unavailable Keystore alike, as E_INTERNAL_ERROR.
   * The probe's write rejects in the second case, which is temporary.
   */
  const retryRead = async key => {
    const probeKey = `${key}.probe`;
    await writeItem(probeKey, true);
    await deleteItem(probeKey);
    return readItem(key).catch(() => {
      unreadableKeys.add(key);
      return null;
    });
  };

  return {
    getItem: key => readItem(key).catch(() => retryRead(key)),

    async setItem(key, value) {
      // The library would reuse the item's encryption key, which may be the damaged part.
      if (unreadableKeys.has(key)) {
        await deleteItem(key);
        unreadableKeys.delete(key);
      }
      await writeItem(key, value);
    },

    removeItem: deleteItem,
  };
};

/** Keychain items outlive an uninstall. The database directory does not, and no device backup restores it. */
const deleteItemsOfPreviousInstall = async () => {
  if (!(await files.getUri(DATABASE_DIRECTORY))) {
    await Promise.all((await listItemKeys()).map(deleteItem));
    await createDirectory(DATABASE_DIRECTORY);
  }
};

/** The library deletes an item before it adds the new one. A backup survives an error or a kill between the two. */
const createIosStore = () => {
  const prepareKeychain = memoiseAsync(deleteItemsOfPreviousInstall);

  return {
    async getItem(key) {
      await prepareKeychain();
      return (await readItem(key)) ?? readItem(getBackupKey(key));
    },

    async setItem(key, value) {
      await prepareKeychain();
      const previousValue = await readItem(key);
      if (previousValue !== null) {
        await writeItem(getBackupKey(key), previousValue);
      }
      await writeItem(key, value);
      // The write has succeeded. A backup that stays is never read, and the next write replaces it.
      await deleteItem(getBackupKey(key)).catch(() => {});
    },

    async removeItem(key) {
      await deleteItem(getBackupKey(key));
      await deleteItem(key);
    },
  };
};

/** JSON values in the Keychain or Keystore. They never leave the device, and a failed write keeps the previous value. */
export const createCredentialStore = Platform.select({
  android: createAndroidStore,
  ios: createIosStore,
});
