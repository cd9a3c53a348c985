const REPEAT_TIMEOUT_MS = 2000;

/** Returns `isRepeat(code, nowMs)`, which is true until `code` has been out of view for `REPEAT_TIMEOUT_MS`. */
export const createRepeatDetector = () => {
  const lastReadMsByCode = new Map();
  return (code, nowMs) => {
    const lastReadMs = lastReadMsByCode.get(code) ?? -Infinity;
    lastReadMsByCode.set(code, nowMs);
    return Math.abs(nowMs - lastReadMs) < REPEAT_TIMEOUT_MS;
  };
};
