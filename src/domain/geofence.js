/**
 * Whether an inspection was made at its site. `computeDistanceM` and `isLocationVerified` are the
 * server's rules too, and are tested on test/rule-cases.json.
 *
 * @typedef {{position: object} | {errorCode: string}} Reading the result of one attempt to locate the device
 */

const EARTH_RADIUS_M = 6371000;
const OUTCOMES_BY_ERROR_CODE = {
  location_approximate: 'approximate',
  location_denied: 'denied',
  location_timeout: 'timeout',
};
const FINAL_OUTCOMES = ['outside', 'denied', 'mocked'];

const convertToRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the haversine distance. */
export const computeDistanceM = (position, site) => {
  const haversine =
    Math.sin(convertToRadians(site.lat - position.lat) / 2) ** 2 +
    Math.cos(convertToRadians(position.lat)) *
      Math.cos(convertToRadians(site.lat)) *
      Math.sin(convertToRadians(site.lng - position.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

export const isLocationVerified = (position, site) => {
  if (!position || position.accuracyM === null || position.isMocked) {
    return false;
  }
  return computeDistanceM(position, site) + position.accuracyM <= site.radiusM;
};

/**
 * @param {Reading | null} reading null until the first attempt has finished
 * @returns {'locating' | 'verified' | 'outside' | 'inaccurate' | 'approximate' | 'mocked' | 'denied' | 'timeout' | 'unavailable'}
 */
export const classifyReading = (reading, site) => {
  if (!reading) {
    return 'locating';
  }
  const {position, errorCode} = reading;
  if (!position) {
    return OUTCOMES_BY_ERROR_CODE[errorCode] ?? 'unavailable';
  }
  if (position.isMocked) {
    return 'mocked';
  }
  if (isLocationVerified(position, site)) {
    return 'verified';
  }
  if (computeDistanceM(position, site) - position.accuracyM > site.radiusM) {
    return 'outside';
  }
  return position.isApproximate ? 'approximate' : 'inaccurate';
};

export const isReadingVerified = (reading, site) =>
  classifyReading(reading, site) === 'verified';

/** True if one answer given under `reading` leaves the inspection unverified, whatever is read later. */
export const isReadingFinal = (reading, site) =>
  FINAL_OUTCOMES.includes(classifyReading(reading, site));

/** Returns where the device is now. A weak or failed `newReading` does not replace a verified one. */
export const chooseDeviceReading = (previousReading, newReading, site) => {
  const isConclusive =
    isReadingVerified(newReading, site) || isReadingFinal(newReading, site);
  return isReadingVerified(previousReading, site) && !isConclusive
    ? previousReading
    : newReading;
};

/** Returns the reading of a draft after an answer is given under `deviceReading`, which may be null. */
export const chooseDraftReading = (draftReading, deviceReading, site) =>
  deviceReading && !isReadingFinal(draftReading, site)
    ? deviceReading
    : draftReading;

/** True if `deviceReading` replaces `draftReading` although no answer was given under it. */
export const improvesDraftReading = (draftReading, deviceReading, site) =>
  !draftReading ||
  (isReadingVerified(deviceReading, site) &&
    !isReadingVerified(draftReading, site) &&
    !isReadingFinal(draftReading, site));
