/** A timeout that has at most one pending call of `callback`. */
export const createTimer = callback => {
  let timeoutId = null;

  const cancelCall = () => {
    clearTimeout(timeoutId);
    timeoutId = null;
  };

  return {
    cancelCall,
    isPending: () => timeoutId !== null,
    scheduleCall(delayMs) {
      cancelCall();
      timeoutId = setTimeout(() => {
        timeoutId = null;
        callback();
      }, delayMs);
    },
  };
};
