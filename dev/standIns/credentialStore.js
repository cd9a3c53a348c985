const getStorageKey = key => `kitproof.keychain.${key}`;

export const credentialStore = {
  getItem: async key => JSON.parse(localStorage.getItem(getStorageKey(key))),
  setItem: async (key, value) =>
    localStorage.setItem(getStorageKey(key), JSON.stringify(value)),
  removeItem: async key => localStorage.removeItem(getStorageKey(key)),
};
