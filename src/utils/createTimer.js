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

/** A timeout that has at most one pending call of `callback`. */
export const createTimer = callback => {
  let timeoutId = null;

  const cancelCall = () => {
    clearTimeout(timeoutId);
    timeoutId = null;
  };

  return {
    cancelCall,
    isPending: () => timeoutId !== null,
    scheduleCall(delayMs) {
      cancelCall();
      timeoutId = setTimeout(() => {
        timeoutId = null;
        callback();
      }, delayMs);
    },
  };
};
