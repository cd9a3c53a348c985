import {AppError} from './AppError';

const POSITION_TIMEOUT_MS = 15000;

/**
 * The position has `isApproximate` if the user has turned precise location off. Rejects with the code
 * `location_denied`, `location_approximate`, `location_timeout` or `location_unavailable`.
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
  const isApproximate = !(await permissions.hasPermission('preciseLocation'));
  try {
    const position = await geolocation.getPosition({
      timeoutMs: POSITION_TIMEOUT_MS,
      canPrompt,
    });
    return {...position, isApproximate};
  } catch (error) {
    // Both systems update an approximate position only a few times an hour.
    throw isApproximate && error.code === 'location_timeout'
      ? new AppError('location_approximate', error.message)
      : error;
  }
};
