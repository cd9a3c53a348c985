import {useEffect, useState} from 'react';
import {
  RECOGNITION_TIMEOUT_MS,
  useRecognisePhotoMutation,
} from '@api/recognitionApi';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useTodayShift} from '@screens/MainStack/Shifts/useTodayShift';
import {selectListedMatches} from './candidates';

/**
 * @typedef {object} Step
 * @property {'capture' | 'matching' | 'candidates' | 'search'} name
 * @property {string} [photoUri]
 * @property {string} [siteId] the site of the user's shift when the photo was taken
 * @property {{assetId: string, confidence?: number}[]} [matches] a manual choice has no confidence
 * @property {'noMatch' | 'offline' | 'timeout' | 'failed'} [fallbackReason] why the search opened
 */

const buildFallbackStep = fallbackReason => ({name: 'search', fallbackReason});

const buildResultStep = matches =>
  matches.length > 0
    ? {name: 'candidates', matches}
    : buildFallbackStep('noMatch');

const buildErrorStep = ({code}) =>
  buildFallbackStep(code === 'network_error' ? 'offline' : 'failed');

/** Holds the current `Step`. Every way in which matching can fail ends at the manual search. */
export const useIdentification = () => {
  const {files} = usePlatformServices();
  const [recognisePhoto] = useRecognisePhotoMutation();
  const siteId = useTodayShift()?.shift.siteId;
  const [step, setStep] = useState({name: 'capture'});
  const {photoUri} = step;

  useEffect(() => {
    if (step.name !== 'matching') {
      return undefined;
    }
    // A response that arrives after the user or the timeout has left this step is ignored.
    const finishMatching = nextStep =>
      setStep(currentStep =>
        currentStep === step
          ? {...nextStep, photoUri: step.photoUri}
          : currentStep,
      );
    // The HTTP client restarts its timeout after a token refresh, so this timer limits the total wait.
    const timeoutId = setTimeout(
      () => finishMatching(buildFallbackStep('timeout')),
      RECOGNITION_TIMEOUT_MS,
    );
    files
      .createUploadPart({
        uri: step.photoUri,
        name: 'photo.jpg',
        type: 'image/jpeg',
      })
      .then(photoPart =>
        recognisePhoto({photoPart, siteId: step.siteId}).unwrap(),
      )
      .then(selectListedMatches)
      .then(buildResultStep, buildErrorStep)
      .then(finishMatching);
    return () => clearTimeout(timeoutId);
  }, [step, files, recognisePhoto]);

  return {
    step,
    matchPhoto: uri => setStep({name: 'matching', photoUri: uri, siteId}),
    openCapture: () => setStep({name: 'capture'}),
    openSearch: () => setStep({name: 'search', photoUri}),
    compareWithAsset: assetId =>
      setStep({name: 'candidates', photoUri, matches: [{assetId}]}),
  };
};
