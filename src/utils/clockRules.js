/**
 * How the offset between the server's clock and the device's follows each observation.
 *
 * @typedef {object} ClockState
 * @property {number} offsetMs the server's time minus the device's
 * @property {number} deviceTimeMs the device's time at the last reading
 * @property {number} serverTimeMs the last time that the server reported
 */

// Automatic time keeping moves a clock by less than this.
export const MIN_STEP_MS = 2000;
// A clock that is set by hand is right only to the minute.
const MAX_SETTING_ERROR_MS = 90000;
// A longer gap between readings is more likely a change of the clock than elapsed time.
const MAX_PLAUSIBLE_GAP_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Returns the offset after a response that took `roundTripMs` and arrived at `deviceTimeMs`.
 * The server read `serverTimeMs` at an unknown moment of that round trip, so `offsetMs` changes
 * only as far as the response contradicts it. A slow response thus never spoils a correct clock.
 */
export const computeOffsetAfterResponse = (
  offsetMs,
  {serverTimeMs, deviceTimeMs, roundTripMs},
) => {
  const minOffsetMs = serverTimeMs - deviceTimeMs;
  return Math.min(Math.max(offsetMs, minOffsetMs), minOffsetMs + roundTripMs);
};

/** Time spent asleep or closed also appears as a forward step, so only a step that matches the offset counts. */
const isSlowClockCorrected = (offsetMs, stepMs) => {
  const toleranceMs = Math.min(MAX_SETTING_ERROR_MS, offsetMs / 10);
  const excessMs = stepMs - offsetMs;
  return (
    offsetMs > 0 &&
    excessMs >= -toleranceMs &&
    (excessMs <= toleranceMs || offsetMs > MAX_PLAUSIBLE_GAP_MS)
  );
};

/** Returns the time before which the corrected clock must not go, so that nothing overdue comes back in date. */
const getMinimumTimeMs = ({offsetMs, deviceTimeMs, serverTimeMs}) => {
  const lastTimeMs = deviceTimeMs + offsetMs;
  return lastTimeMs - serverTimeMs > MAX_PLAUSIBLE_GAP_MS
    ? serverTimeMs
    : lastTimeMs;
};

/**
 * Returns the offset at a new reading of the device's clock, which the user may have set since `state`.
 * @param {ClockState} state
 * @param {number} reading.elapsedMs the time since `state` by the monotonic clock
 */
export const computeOffsetAfterReading = (state, {deviceTimeMs, elapsedMs}) => {
  const stepMs = deviceTimeMs - state.deviceTimeMs - elapsedMs;
  if (stepMs < -MIN_STEP_MS) {
    return Math.max(0, getMinimumTimeMs(state) + elapsedMs - deviceTimeMs);
  }
  if (stepMs > MIN_STEP_MS && isSlowClockCorrected(state.offsetMs, stepMs)) {
    return 0;
  }
  return state.offsetMs;
};
