/** A window holds what expires after the previous window and at most `maxDayCount` days from today. */
export const EXPIRED_DAY_COUNT = -1;
export const WINDOW_DAY_COUNTS = [EXPIRED_DAY_COUNT, 30, 60, 90];

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * Returns the `maxDayCount` of the window that holds `expiresOn`, or undefined if it is later or null.
 * Both dates are YYYY-MM-DD.
 */
export const findExpiryWindow = (expiresOn, today) => {
  if (!expiresOn) {
    return undefined;
  }
  const dayCount = (Date.parse(expiresOn) - Date.parse(today)) / DAY_MS;
  return WINDOW_DAY_COUNTS.find(maxDayCount => dayCount <= maxDayCount);
};
