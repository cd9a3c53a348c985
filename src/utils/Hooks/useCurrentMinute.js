import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {getCurrentTime, subscribeToClockOffset} from '@utils/clock';

const MINUTE_MS = 60000;

// All components share one timer, so that a list of badges updates in one render.
const listeners = new Set();
let stopTimer = null;

const notifyListeners = () => {
  const nowMs = getCurrentTime();
  listeners.forEach(listener => listener(nowMs));
};

const startTimer = () => {
  const intervalId = setInterval(notifyListeners, MINUTE_MS);
  // Timers do not run in the background.
  const appStateSubscription = AppState.addEventListener(
    'change',
    notifyListeners,
  );
  const unsubscribeFromOffset = subscribeToClockOffset(notifyListeners);
  return () => {
    clearInterval(intervalId);
    appStateSubscription.remove();
    unsubscribeFromOffset();
  };
};

const subscribeToMinutes = listener => {
  if (listeners.size === 0) {
    stopTimer = startTimer();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopTimer();
    }
  };
};

/**
 * Returns the time in milliseconds. It updates each minute, on a return to the foreground and when
 * the clock is corrected, so that "due" becomes "overdue" on screen.
 */
export const useCurrentMinute = () => {
  const [nowMs, setNowMs] = useState(getCurrentTime);
  useEffect(() => subscribeToMinutes(setNowMs), []);
  return nowMs;
};
