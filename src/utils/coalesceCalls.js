/**
 * Wraps an async `operation` so that runs never overlap. Calls made during a
 * run share one further run, so each call resolves after a run that began
 * after the call.
 */
export const coalesceCalls = operation => {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  const startRun = () => {
    isRunQueued = false;
    return operation();
  };

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
};
