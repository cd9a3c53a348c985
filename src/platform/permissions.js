import {Platform} from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestLocationAccuracy,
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
    preciseLocation: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION],
  },
});

// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const PRECISE_LOCATION_PURPOSE_KEY = 'SiteVerification';

const isAnyGranted = statuses =>
  Object.values(statuses).includes(RESULTS.GRANTED);

export const permissions = {
  /**
   * `location` is granted also if it is only approximate. Both systems then offer to make it precise.
   * @param {'camera' | 'location' | 'notifications'} name
   * @returns {Promise<boolean>} whether it is granted
   */
  async requestPermission(name) {
    if (name === 'notifications') {
      const {status} = await requestNotifications(['alert', 'sound']);
      return status === RESULTS.GRANTED;
    }
    const isGranted = isAnyGranted(
      await requestMultiple(NATIVE_PERMISSIONS[name]),
    );
    if (isGranted && name === 'location' && Platform.OS === 'ios') {
      // It rejects if iOS declines to show the prompt, which leaves the location approximate.
      await Promise.allSettled([
        requestLocationAccuracy({purposeKey: PRECISE_LOCATION_PURPOSE_KEY}),
      ]);
    }
    return isGranted;
  },

  /**
   * Never prompts the user.
   * @param {'camera' | 'location' | 'preciseLocation'} name
   */
  async hasPermission(name) {
    if (name === 'preciseLocation' && Platform.OS === 'ios') {
      // It rejects without the location permission.
      return (await checkLocationAccuracy().catch(() => null)) === 'full';
    }
    return isAnyGranted(await checkMultiple(NATIVE_PERMISSIONS[name]));
  },

  openSettings: () => openSettings('application'),
};
