import {
  getClockState,
  restoreClockState,
  subscribeToClockOffset,
} from '@utils/clock';
import {loadStoredValue} from './storedValue';

// The stored reading reveals a clock that is set back while the app is closed, so it must be recent.
const SAVE_INTERVAL_MS = 5 * 60 * 1000;

/** Restores the clock's state, which all users of the device share, and keeps it stored. */
export const loadClockStore = async credentialStore => {
  const item = await loadStoredValue(credentialStore, 'clock');
  restoreClockState(item.getValue());

  const saveState = () => {
    if (getClockState()) {
      // A write that fails is repeated at the next interval.
      item.updateValue(getClockState()).catch(() => {});
    }
  };
  const unsubscribeFromOffset = subscribeToClockOffset(saveState);
  const intervalId = setInterval(saveState, SAVE_INTERVAL_MS);

  return {
    stopSaving() {
      unsubscribeFromOffset();
      clearInterval(intervalId);
    },
  };
};
