import {Platform} from 'react-native';

const createNativeError = message =>
  Object.assign(new Error(message), {code: 'E_INTERNAL_ERROR'});

/**
 * A write to one of `failingServices` rejects; on iOS it has deleted the previous item by then.
 * One of `damagedServices` has an unusable Keystore key until it is reset.
 */
export const createKeychainModule = () => {
  const itemsByService = new Map();
  const failingServices = new Set();
  const damagedServices = new Set();
  return {
    failingServices,
    damagedServices,
    getAllGenericPasswordServices: async () => [...itemsByService.keys()],
    async getGenericPasswordForOptions({service}) {
      if (damagedServices.has(service)) {
        throw createNativeError('Authentication tag verification failed.');
      }
      return itemsByService.get(service) ?? false;
    },
    async setGenericPasswordForOptions({service}, username, password) {
      if (Platform.OS === 'ios') {
        itemsByService.delete(service);
      }
      if (failingServices.has(service) || damagedServices.has(service)) {
        throw createNativeError('I/O error.');
      }
      itemsByService.set(service, {service, username, password});
      return {service};
    },
    async resetGenericPasswordForOptions({service}) {
      damagedServices.delete(service);
      itemsByService.delete(service);
      return true;
    },
  };
};
