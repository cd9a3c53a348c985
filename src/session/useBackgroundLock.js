import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useSessionManager} from '@providers/RuntimeContext';

const BACKGROUND_TIMEOUT_MS = 5 * 60 * 1000;

/** Locks the session when the app returns after the timeout. Returns true while it is in the background. */
export const useBackgroundLock = isEnabled => {
  const {lockSession} = useSessionManager();
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    let backgroundStartMs = null;
    // The state `inactive` is ignored: on iOS the biometric prompt itself causes it.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        backgroundStartMs ??= Date.now();
        setIsInBackground(true);
      } else if (appState === 'active') {
        const elapsedMs =
          backgroundStartMs === null ? 0 : Date.now() - backgroundStartMs;
        // A negative duration means that the clock was set back.
        if (
          isEnabled &&
          (elapsedMs >= BACKGROUND_TIMEOUT_MS || elapsedMs < 0)
        ) {
          lockSession();
        }
        backgroundStartMs = null;
        setIsInBackground(false);
      }
    });
    return () => subscription.remove();
  }, [isEnabled, lockSession]);

  return isEnabled && isInBackground;
};
