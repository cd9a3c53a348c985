/** The app's only source of the current time: the device's clock, corrected by the server's last known offset. */
import {
  computeOffsetAfterReading,
  computeOffsetAfterResponse,
  MIN_STEP_MS,
} from './clockRules';
import {createListenerSet} from './createListenerSet';

const offsetListeners = createListenerSet();
/** @type {import('./clockRules').ClockState | null} null until the server has reported its time */
let state = null;
let lastMonotonicMs = 0;

/** Setting the device's clock does not move this one. It restarts with the app and may pause during sleep. */
const getMonotonicTime = () => Math.round(globalThis.performance.now());

const updateState = changes => {
  const hasOffsetChanged = changes.offsetMs !== state?.offsetMs;
  state = {...state, ...changes};
  lastMonotonicMs = getMonotonicTime();
  if (hasOffsetChanged) {
    // Deferred, because the clock is read during renders, where a listener must not update a component.
    Promise.resolve().then(offsetListeners.notifyListeners);
  }
};

/** Returns the time in ms since the epoch. */
export const getCurrentTime = () => {
  const deviceTimeMs = Date.now();
  if (!state) {
    return deviceTimeMs;
  }
  const elapsedMs = getMonotonicTime() - lastMonotonicMs;
  const offsetMs = computeOffsetAfterReading(state, {deviceTimeMs, elapsedMs});
  updateState({offsetMs, deviceTimeMs});
  return deviceTimeMs + offsetMs;
};

/** Returns `getCurrentTime()` as the ISO 8601 string that records carry. */
export const getCurrentTimestamp = () =>
  new Date(getCurrentTime()).toISOString();

/**
 * Returns `getElapsedMs()` for a timeout that setting the device's clock must not extend. The device's
 * clock also counts sleep. If it has been set back, the length of any sleep is unknown, and the result is Infinity.
 */
export const startStopwatch = () => {
  const start = {deviceTimeMs: Date.now(), monotonicMs: getMonotonicTime()};
  return () => {
    const deviceMs = Date.now() - start.deviceTimeMs;
    const monotonicMs = getMonotonicTime() - start.monotonicMs;
    return deviceMs < monotonicMs - MIN_STEP_MS
      ? Infinity
      : Math.max(deviceMs, monotonicMs);
  };
};

/** Returns the uncorrected time in ms, which the system uses for its alarms and files. */
export const getDeviceTime = () => Date.now();

/** Returns the server's time minus the device's, in ms. */
export const getClockOffset = () => state?.offsetMs ?? 0;

/**
 * Resolves to the response of `sendRequest()`, and corrects the clock by its `serverTime`.
 * The HTTP Date header is not used, because a captive portal sends one too.
 */
export const requestWithClockSync = async sendRequest => {
  const start = {deviceTimeMs: Date.now(), monotonicMs: getMonotonicTime()};
  const response = await sendRequest();
  const serverTimeMs = Date.parse(response?.serverTime);
  if (!Number.isNaN(serverTimeMs)) {
    const deviceTimeMs = Date.now();
    // The monotonic clock omits sleep, and the device's clock may have been set back.
    const roundTripMs = Math.max(
      getMonotonicTime() - start.monotonicMs,
      deviceTimeMs - start.deviceTimeMs,
    );
    const offsetMs = computeOffsetAfterResponse(getClockOffset(), {
      serverTimeMs,
      deviceTimeMs,
      roundTripMs,
    });
    updateState({offsetMs, deviceTimeMs, serverTimeMs});
  }
  return response;
};

export const subscribeToClockOffset = offsetListeners.addListener;

/** Returns the state to pass to `restoreClockState` at the next launch. */
export const getClockState = () => state;

export const restoreClockState = storedState => {
  state = storedState;
  lastMonotonicMs = getMonotonicTime();
};
