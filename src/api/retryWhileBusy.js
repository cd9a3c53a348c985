const DEFAULT_RETRY_AFTER_SECONDS = 2;
const MAX_DELAY_MULTIPLIER = 5;
// About ten minutes, which outlasts two bulk requests that reach the server's timeout.
const MAX_RETRY_COUNT = 60;

const waitSeconds = seconds =>
  new Promise(resolve => setTimeout(resolve, seconds * 1000));

/**
 * Repeats `sendRequest` while it rejects with `organisation_busy`. The server refuses such a request
 * before it does any work, so a write is safe to repeat. `onWaitStart` is called before the first delay.
 */
export const retryWhileBusy = async (sendRequest, {onWaitStart} = {}) => {
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      return await sendRequest();
    } catch (error) {
      if (
        error.code !== 'organisation_busy' ||
        attemptNumber > MAX_RETRY_COUNT
      ) {
        throw error;
      }
      if (attemptNumber === 1) {
        onWaitStart?.();
      }
      // The delay grows, because every attempt of an import uploads its file again.
      const multiplier = Math.min(attemptNumber, MAX_DELAY_MULTIPLIER);
      await waitSeconds(
        multiplier * (Number(error.retryAfter) || DEFAULT_RETRY_AFTER_SECONDS),
      );
    }
  }
};
