import {coalesceCalls} from '@utils/coalesceCalls';
import {createTimer} from '@utils/createTimer';
import {computeBackoffMs} from './backoff';

/**
 * Repeats `operation` with backoff until it succeeds. After a 401 it pauses until
 * `runJob` is called again. `runJob` resolves to the run's error, or null.
 */
export const createRetryingJob = operation => {
  let failureCount = 0;
  let isEnabled = false;

  const runJob = coalesceCalls(async () => {
    retryTimer.cancelCall();
    if (!isEnabled) {
      return null;
    }
    try {
      await operation();
      failureCount = 0;
      return null;
    } catch (error) {
      failureCount += 1;
      if (isEnabled && error.status !== 401) {
        retryTimer.scheduleCall(computeBackoffMs(failureCount));
      }
      return error;
    }
  });
  const retryTimer = createTimer(runJob);

  return {
    runJob,
    startJob() {
      isEnabled = true;
      return runJob();
    },
    stopJob() {
      isEnabled = false;
      retryTimer.cancelCall();
    },
  };
};
