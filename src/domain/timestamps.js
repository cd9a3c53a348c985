/** Compares two ISO 8601 timestamps. False if either is null or undefined. */
export const isEarlier = (timestamp, otherTimestamp) =>
  Date.parse(timestamp) < Date.parse(otherTimestamp);

/**
 * Returns `timestamp`, or `minimum` if that is not earlier. `minimum` may be null. It wins a tie
 * because a timestamp from the server has microseconds, which `Date` drops.
 */
export const clampTimestamp = (timestamp, minimum) =>
  Date.parse(timestamp) <= Date.parse(minimum) ? minimum : timestamp;

/** Returns the earliest of `timestamps` that is not null, or null if there is none. */
export const findEarliest = timestamps =>
  timestamps
    .filter(Boolean)
    .sort((first, second) => Date.parse(first) - Date.parse(second))[0] ?? null;
