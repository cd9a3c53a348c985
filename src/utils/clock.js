let offsetMs = 0;

/** Returns the time in ms since the epoch: the device's clock plus the server's last known offset from it. */
export const getCurrentTime = () => Date.now() + offsetMs;

/** Returns `getCurrentTime()` as the ISO 8601 string that records carry. */
export const getCurrentTimestamp = () =>
  new Date(getCurrentTime()).toISOString();

export const setClockOffset = newOffsetMs => {
  offsetMs = newOffsetMs;
};
