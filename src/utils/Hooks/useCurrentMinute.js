import {useEffect, useState} from 'react';

const MINUTE_MS = 60000;

/** Returns the time in milliseconds and re-renders each minute, so "due" becomes "overdue" on screen. */
export const useCurrentMinute = () => {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(intervalId);
  }, []);
  return nowMs;
};
