const BACKOFF_BASE_MS = 1000;
const BACKOFF_MAX_MS = 60000;

/** Returns a capped exponential delay, with its second half random. */
export const computeBackoffMs = failureCount => {
  const ceilingMs = Math.min(
    BACKOFF_MAX_MS,
    BACKOFF_BASE_MS * 2 ** (failureCount - 1),
  );
  return (ceilingMs / 2) * (1 + Math.random());
};
