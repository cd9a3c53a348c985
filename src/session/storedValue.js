import {Mutex} from 'async-mutex';

/** A credential store item with a synchronous in-memory copy. Writes keep their order. */
export const loadStoredValue = async (
  credentialStore,
  key,
  defaultValue = null,
) => {
  const writeMutex = new Mutex();
  let value = (await credentialStore.getItem(key)) ?? defaultValue;

  return {
    getValue: () => value,

    /** `changes` take effect at once, also if the write then fails. */
    updateValue(changes) {
      value = {...value, ...changes};
      return writeMutex.runExclusive(() => credentialStore.setItem(key, value));
    },

    /** `changes` take effect only after the write has succeeded. */
    commitValue: changes =>
      writeMutex.runExclusive(async () => {
        await credentialStore.setItem(key, {...value, ...changes});
        value = {...value, ...changes};
      }),

    removeValue() {
      value = null;
      return writeMutex.runExclusive(() => credentialStore.removeItem(key));
    },
  };
};
