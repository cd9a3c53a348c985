import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useSessionManager} from '@providers/RuntimeContext';
import {startStopwatch} from '@utils/clock';

const BACKGROUND_TIMEOUT_MS = 5 * 60 * 1000;

/** Locks the session when the app returns after the timeout. Returns true while it is in the background. */
export const useBackgroundLock = isEnabled => {
  const {lockSession} = useSessionManager();
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    let getBackgroundMs = null;
    // The state `inactive` is ignored: on iOS the biometric prompt itself causes it.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        getBackgroundMs ??= startStopwatch();
        setIsInBackground(true);
      } else if (appState === 'active') {
        if (getBackgroundMs && getBackgroundMs() >= BACKGROUND_TIMEOUT_MS) {
          lockSession();
        }
        getBackgroundMs = null;
        setIsInBackground(false);
      }
    });
    return () => subscription.remove();
  }, [lockSession]);

  return isEnabled && isInBackground;
};
