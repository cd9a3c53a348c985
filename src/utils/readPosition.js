import {AppError} from './AppError';

const POSITION_TIMEOUT_MS = 15000;

/** Rejects with the code `location_denied`, `location_timeout` or `location_unavailable`. */
export const readPosition = async ({permissions, geolocation}) => {
  if (!(await permissions.requestPermission('location'))) {
    throw new AppError(
      'location_denied',
      'The location permission is not granted.',
    );
  }
  return geolocation.getPosition({timeoutMs: POSITION_TIMEOUT_MS});
};
