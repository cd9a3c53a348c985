import {useEffect, useRef, useState} from 'react';
import {useLazyVerifyStepQuery} from '@api/auditApi';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {verifyInSteps} from './verifyInSteps';

/**
 * `startVerification(printedHead?)` takes the `{printedSequence, printedHash}` of a PDF.
 * After an `error`, `resumeVerification()` continues from the last completed step.
 */
export const useVerification = () => {
  const [verifyStep] = useLazyVerifyStepQuery();
  const [run, setRun] = useState({});
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const [continueRun, isVerifying] = useAsyncAction(
    async ({printedHead, result: partialResult}) => {
      abortControllerRef.current = new AbortController();
      setRun({printedHead, result: partialResult});
      try {
        await verifyInSteps({
          verifyStep: params =>
            verifyStep({...params, ...printedHead}).unwrap(),
          partialResult,
          onResult: result => setRun({printedHead, result}),
          signal: abortControllerRef.current.signal,
        });
      } catch (error) {
        setRun(currentRun => ({...currentRun, error}));
      }
    },
  );

  return {
    startVerification: printedHead => continueRun({printedHead}),
    resumeVerification: () => continueRun(run),
    isVerifying,
    result: run.result,
    error: run.error,
  };
};
