import {useEffect, useEffectEvent} from 'react';
import {usePlatformServices} from '@providers/RuntimeContext';
import {startStopwatch} from '@utils/clock';
import {createTimer} from '@utils/createTimer';
import {subscribeToUserActivity} from '@utils/userActivity';

const IDLE_TIMEOUT_MS = 2 * 60 * 1000;

/** While `isEnabled`, calls `onIdle()` after each two minutes without user activity, in the background too. */
export const useIdleTimeout = (isEnabled, onIdle) => {
  const {network} = usePlatformServices();
  const reportIdle = useEffectEvent(onIdle);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let getIdleMs;
    const restartTimeout = () => {
      getIdleMs = startStopwatch();
      timer.scheduleCall(IDLE_TIMEOUT_MS);
    };
    // Timers pause in the background and during sleep, so the stopwatch decides.
    const checkTimeout = () => {
      const remainingMs = IDLE_TIMEOUT_MS - getIdleMs();
      if (remainingMs > 0) {
        timer.scheduleCall(remainingMs);
      } else {
        restartTimeout();
        reportIdle();
      }
    };
    const timer = createTimer(checkTimeout);

    restartTimeout();
    const subscriptions = [
      timer.cancelCall,
      network.subscribeToForeground(checkTimeout),
      subscribeToUserActivity(() => {
        checkTimeout();
        restartTimeout();
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [isEnabled, network]);
};
