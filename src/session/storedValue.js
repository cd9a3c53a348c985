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
    updateValue(changes) {
      const newValue = {...value, ...changes};
      value = newValue;
      return writeMutex.runExclusive(() =>
        credentialStore.setItem(key, newValue),
      );
    },
    removeValue() {
      value = null;
      return writeMutex.runExclusive(() => credentialStore.removeItem(key));
    },
  };
};
