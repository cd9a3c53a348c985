import {AppError} from '@utils/AppError';
import {getControls} from '../preview/controls';

const getStorageKey = key => `kitproof.keychain.${key}`;

export const credentialStore = {
  getItem: async key => JSON.parse(localStorage.getItem(getStorageKey(key))),
  async setItem(key, value) {
    if (getControls().isStorageFull) {
      throw new AppError('storage_failed', `No space is left for item ${key}.`);
    }
    localStorage.setItem(getStorageKey(key), JSON.stringify(value));
  },
  removeItem: async key => localStorage.removeItem(getStorageKey(key)),
};
