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
  let timeoutId;
  // Each update is at the start of a minute, so that a certificate expires on screen at midnight exactly.
  const scheduleUpdate = () => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(
      updateTime,
      MINUTE_MS - (getCurrentTime() % MINUTE_MS),
    );
  };
  const updateTime = () => {
    scheduleUpdate();
    notifyListeners();
  };
  scheduleUpdate();
  // Timers do not run in the background.
  const appStateSubscription = AppState.addEventListener('change', updateTime);
  const unsubscribeFromOffset = subscribeToClockOffset(updateTime);
  return () => {
    clearTimeout(timeoutId);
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
