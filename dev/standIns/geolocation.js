import {AppError} from '@utils/AppError';
import {getControls} from '../preview/controls';

const LEEDS = {lat: 53.7862, lng: -1.5281, accuracyM: 8, isMocked: false};

const APPROXIMATE_ACCURACY_M = 2000;

const POSITIONS = {
  leeds: LEEDS,
  york: {...LEEDS, lat: 53.9765, lng: -1.1203},
  away: {...LEEDS, lat: LEEDS.lat + 0.018},
  inaccurate: {...LEEDS, accuracyM: 900},
  mocked: {...LEEDS, isMocked: true},
};

export const geolocation = {
  async getPosition({timeoutMs}) {
    if (!getControls().locationPermission) {
      throw new AppError(
        'location_denied',
        'The location permission is not granted.',
      );
    }
    const position = POSITIONS[getControls().position];
    if (!position) {
      throw new AppError(
        'location_timeout',
        `No position within ${timeoutMs} ms.`,
      );
    }
    return getControls().preciseLocationPermission
      ? position
      : {...position, accuracyM: APPROXIMATE_ACCURACY_M};
  },
};
