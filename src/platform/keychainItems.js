import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import {AppError, throwStorageError} from '@utils/AppError';

const SERVICE_PREFIX = 'uk.kitproof.';

const getOptions = key => ({service: SERVICE_PREFIX + key});

export const readItem = async key => {
  const item = await getGenericPassword(getOptions(key));
  return item ? JSON.parse(item.password) : null;
};

export const writeItem = async (key, value) => {
  const result = await setGenericPassword(key, JSON.stringify(value), {
    ...getOptions(key),
    // A token refresh can finish after the screen has locked.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  }).catch(throwStorageError);
  if (!result) {
    throw new AppError('storage_failed', `The keychain refused item ${key}.`);
  }
};

export const deleteItem = async key => {
  await resetGenericPassword(getOptions(key)).catch(throwStorageError);
};

export const listItemKeys = async () =>
  (await getAllGenericPasswordServices())
    .filter(service => service.startsWith(SERVICE_PREFIX))
    .map(service => service.slice(SERVICE_PREFIX.length));
