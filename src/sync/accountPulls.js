import {coalesceCalls} from '@utils/coalesceCalls';
import {createTimer} from '@utils/createTimer';

const BATCH_INTERVAL_MS = 60000;
const BATCH_SIZE = 10;

const pullSequentially = async engines => {
  let firstError = null;
  for (const engine of engines) {
    try {
      await engine.pullAllPages();
    } catch (error) {
      firstError ??= error;
      if (error.code === 'network_error') {
        break;
      }
    }
  }
  return firstError;
};

/**
 * Keeps the scopes of the engines that `listEngines()` returns current, without a socket for each.
 * Both pull functions resolve to the first error, or null.
 */
export const createAccountPulls = listEngines => {
  let nextIndex = 0;

  const pullNextBatch = coalesceCalls(() => {
    const engines = listEngines();
    const startIndex = nextIndex < engines.length ? nextIndex : 0;
    nextIndex = startIndex + BATCH_SIZE;
    return pullSequentially(engines.slice(startIndex, nextIndex));
  });

  const batchTimer = createTimer(() => {
    batchTimer.scheduleCall(BATCH_INTERVAL_MS);
    pullNextBatch();
  });

  return {
    pullNextBatch,
    pullAll: coalesceCalls(() => pullSequentially(listEngines())),
    startPulls: () => batchTimer.scheduleCall(BATCH_INTERVAL_MS),
    stopPulls: batchTimer.cancelCall,
  };
};
