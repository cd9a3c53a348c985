import {AppError} from '@utils/AppError';

// Metro defers a `require` until its first use; a default import would load at launch.
const Geolocation = require('react-native-geolocation-service').default;

const ERROR_CODES = {1: 'location_denied', 3: 'location_timeout'};

export const geolocation = {
  /**
   * Only Android reports a simulated position, so `isMocked` is always false on iOS.
   * @returns {Promise<{lat: number, lng: number, accuracyM: number, isMocked: boolean}>}
   */
  getPosition: ({timeoutMs, canPrompt}) =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({coords, mocked}) =>
          resolve({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            isMocked: Boolean(mocked),
          }),
        ({code, message}) =>
          reject(
            new AppError(ERROR_CODES[code] ?? 'location_unavailable', message),
          ),
        {
          enableHighAccuracy: true,
          timeout: timeoutMs,
          maximumAge: 10000,
          showLocationDialog: canPrompt,
          // Uses GPS alone if an Android user declines Google's location accuracy service.
          forceRequestLocation: true,
        },
      );
    }),
};
