// A step also reads the photos of its entries, so it must be small enough for a slow storage.
const STEP_SIZE = 2000;
export const MAX_MISMATCH_COUNT = 1000;

export const getMismatchKey = ({entity, entityId}) => `${entity}:${entityId}`;

/** Two steps can report the same record if the chain grows between them. */
const mergeMismatches = mismatches =>
  [
    ...new Map(
      mismatches.map(mismatch => [getMismatchKey(mismatch), mismatch]),
    ).values(),
  ].slice(0, MAX_MISMATCH_COUNT);

export const isComplete = result => result?.nextAfterSequence === null;

export const getProgress = result =>
  result
    ? 1 -
      (result.headSequence -
        (result.nextAfterSequence ?? result.headSequence)) /
        (result.entryCount || 1)
    : 0;

/**
 * Calls `verifyStep(params)` until the head or an invalid entry is reached, or `signal` is aborted.
 * `onResult` receives each step's response, with the mismatches of all steps so far.
 * @param [options.partialResult] the last such value of an interrupted run, from which to resume
 */
export const verifyInSteps = async ({
  verifyStep,
  partialResult,
  onResult,
  signal,
}) => {
  let result = partialResult ?? {nextAfterSequence: 0, mismatches: []};
  while (!isComplete(result) && !signal.aborted) {
    const step = await verifyStep({
      afterSequence: result.nextAfterSequence,
      stepSize: STEP_SIZE,
    });
    const mismatches = mergeMismatches([
      ...result.mismatches,
      ...step.mismatches,
    ]);
    result = {...step, mismatches, areRecordsValid: mismatches.length === 0};
    onResult(result);
  }
};
