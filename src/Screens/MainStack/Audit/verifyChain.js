// Small enough that a slow server answers well within the request timeout.
const STEP_SIZE = 50000;

/**
 * Calls `verifyStep(params)` until the head or an invalid entry is reached.
 * @returns the last step's response, or null if `signal` was aborted before it
 */
export const verifyChain = async ({verifyStep, onProgress, signal}) => {
  let afterSequence = 0;
  while (!signal.aborted) {
    const step = await verifyStep({afterSequence, stepSize: STEP_SIZE});
    afterSequence = step.nextAfterSequence;
    if (afterSequence === null) {
      return step;
    }
    onProgress(1 - (step.headSequence - afterSequence) / step.entryCount);
  }
  return null;
};
