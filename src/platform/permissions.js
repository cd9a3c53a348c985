import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const NATIVE_PERMISSIONS = Platform.select({
  ios: {
    camera: [PERMISSIONS.IOS.CAMERA],
    location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  },
  android: {
    camera: [PERMISSIONS.ANDROID.CAMERA],
    // Android 12 ignores a request for fine location without coarse location.
    location: [
      PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
      PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    ],
  },
});

const isAnyGranted = statuses =>
  Object.values(statuses).includes(RESULTS.GRANTED);

export const permissions = {
  /**
   * @param {'camera' | 'location' | 'notifications'} name
   * @returns {Promise<boolean>} whether it is granted
   */
  async requestPermission(name) {
    if (name === 'notifications') {
      const {status} = await requestNotifications(['alert', 'sound']);
      return status === RESULTS.GRANTED;
    }
    return isAnyGranted(await requestMultiple(NATIVE_PERMISSIONS[name]));
  },

  /** As `requestPermission` for `camera` or `location`, without prompting the user. */
  hasPermission: async name =>
    isAnyGranted(await checkMultiple(NATIVE_PERMISSIONS[name])),

  openSettings: () => openSettings('application'),
};
