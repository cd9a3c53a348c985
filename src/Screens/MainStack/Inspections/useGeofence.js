import {useCallback, useEffect, useEffectEvent, useRef} from 'react';
import {
  chooseDraftReading,
  classifyReading,
  improvesDraftReading,
  isReadingFinal,
} from '@domain/geofence';
import {hasAnswers} from '@domain/inspectionDraft';
import {useDeviceReading} from './useDeviceReading';

/**
 * Keeps in `draft.reading` the position at which the answers were given. An answer takes the
 * device's current reading and then its next one, in case the user has moved since the last.
 *
 * `updateAnswers` is `updateDraft` for any change that is an answer. `isFinal` is true once the
 * inspection can no longer be verified. `isNextAnswerFinal` is true if another answer would do that.
 */
export const useGeofence = ({site, draft, updateDraft}) => {
  const {
    reading: deviceReading,
    requestReading,
    refreshReading,
  } = useDeviceReading(site);
  // A ref keeps `updateAnswers` stable, so that a new reading does not re-render every item.
  const deviceReadingRef = useRef(null);
  const isAnswerAwaitingReadingRef = useRef(false);

  const updateAnswers = useCallback(
    getChanges => {
      updateDraft(currentDraft => ({
        ...getChanges(currentDraft),
        reading: chooseDraftReading(
          currentDraft.reading,
          deviceReadingRef.current,
          site,
        ),
      }));
      isAnswerAwaitingReadingRef.current = true;
      refreshReading();
    },
    [refreshReading, site, updateDraft],
  );

  const storeDeviceReading = useEffectEvent(() => {
    const appliesToAnswers =
      isAnswerAwaitingReadingRef.current ||
      (hasAnswers(draft) &&
        improvesDraftReading(draft.reading, deviceReading, site));
    isAnswerAwaitingReadingRef.current = false;
    if (appliesToAnswers) {
      updateDraft(currentDraft => ({
        reading: chooseDraftReading(currentDraft.reading, deviceReading, site),
      }));
    }
  });
  useEffect(() => {
    deviceReadingRef.current = deviceReading;
    if (deviceReading) {
      storeDeviceReading();
    }
  }, [deviceReading]);

  const reading = draft.reading ?? deviceReading;
  const outcome = classifyReading(reading, site);
  const reason = draft.locationReason ?? '';
  const isFinal = isReadingFinal(draft.reading, site);
  return {
    outcome,
    position: reading?.position,
    reason,
    isComplete: outcome === 'verified' || reason.trim() !== '',
    isLocating: !deviceReading,
    isFinal,
    isNextAnswerFinal: !isFinal && isReadingFinal(deviceReading, site),
    changeReason: locationReason => updateDraft(() => ({locationReason})),
    updateAnswers,
    requestReading,
    refreshReading,
  };
};
