import {useCallback, useEffect, useRef, useState} from 'react';
import {chooseDeviceReading} from '@domain/geofence';
import {usePlatformServices} from '@providers/RuntimeContext';
import {readPosition} from '@utils/readPosition';

const takeReading = (platformServices, options) =>
  readPosition(platformServices, options).then(
    position => ({position}),
    error => ({errorCode: error.code}),
  );

/**
 * Locates the device on mount and whenever the app returns to the foreground. `reading` is null
 * until that attempt has finished. `requestReading` may show the system's location prompts;
 * `refreshReading` never does, and keeps `reading` until it has a newer one.
 */
export const useDeviceReading = site => {
  const platformServices = usePlatformServices();
  const [reading, setReading] = useState(null);
  const pendingAttemptRef = useRef(null);

  const locateDevice = useCallback(
    async options => {
      const attempt = takeReading(platformServices, options);
      pendingAttemptRef.current = attempt;
      const newReading = await attempt;
      if (pendingAttemptRef.current === attempt) {
        pendingAttemptRef.current = null;
        setReading(previousReading =>
          chooseDeviceReading(previousReading, newReading, site),
        );
      }
    },
    [platformServices, site],
  );

  const requestReading = useCallback(() => {
    setReading(null);
    locateDevice({canPrompt: true});
  }, [locateDevice]);
  useEffect(requestReading, [requestReading]);

  const refreshReading = useCallback(() => {
    if (!pendingAttemptRef.current) {
      locateDevice({canPrompt: false});
    }
  }, [locateDevice]);

  // On Android, closing a system prompt is also a return to the foreground, so this must not prompt.
  useEffect(
    () =>
      platformServices.network.subscribeToForeground(() => {
        setReading(null);
        refreshReading();
      }),
    [platformServices, refreshReading],
  );

  return {reading, requestReading, refreshReading};
};
