import {coalesceCalls} from '@utils/coalesceCalls';
import {createTimer} from '@utils/createTimer';

const BATCH_INTERVAL_MS = 60000;
const BATCH_SIZE = 10;

const getLastSyncedAt = engine => engine.getStatus().lastSyncedAt ?? 0;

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
  // A brief connection or background run cannot serve every user, so the next one starts with the rest.
  const listOldestFirst = () =>
    listEngines().sort(
      (first, second) => getLastSyncedAt(first) - getLastSyncedAt(second),
    );

  const pullNextBatch = coalesceCalls(() =>
    pullSequentially(listOldestFirst().slice(0, BATCH_SIZE)),
  );

  const batchTimer = createTimer(() => {
    batchTimer.scheduleCall(BATCH_INTERVAL_MS);
    pullNextBatch();
  });

  return {
    pullNextBatch,
    pullAll: coalesceCalls(() => pullSequentially(listOldestFirst())),
    startPulls: () => batchTimer.scheduleCall(BATCH_INTERVAL_MS),
    stopPulls: batchTimer.cancelCall,
  };
};
