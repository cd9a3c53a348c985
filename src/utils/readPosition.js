import {AppError} from './AppError';

const POSITION_TIMEOUT_MS = 15000;

/**
 * Rejects with the code `location_denied`, `location_timeout` or `location_unavailable`.
 * @param {boolean} [options.canPrompt] false never asks the user for the permission or to turn location on
 */
export const readPosition = async (
  {permissions, geolocation},
  {canPrompt = true} = {},
) => {
  if (canPrompt && !(await permissions.requestPermission('location'))) {
    throw new AppError(
      'location_denied',
      'The location permission is not granted.',
    );
  }
  return geolocation.getPosition({timeoutMs: POSITION_TIMEOUT_MS, canPrompt});
};
