export const createListenerSet = () => {
  const listeners = new Set();
  return {
    /** Returns a function that removes the listener. */
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    notifyListeners: value => [...listeners].map(listener => listener(value)),
  };
};
