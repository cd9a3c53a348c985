import {useEffect, useRef, useState} from 'react';
import {useLazyVerifyChainStepQuery} from '@api/auditApi';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {verifyChain} from './verifyChain';

/** `startVerification(printedHead?)` takes the `{printedSequence, printedHash}` of a PDF. */
export const useChainVerification = () => {
  const [verifyChainStep] = useLazyVerifyChainStepQuery();
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const [startVerification, isVerifying] = useAsyncAction(async printedHead => {
    abortControllerRef.current = new AbortController();
    setResult(null);
    setProgress(0);
    setResult(
      await verifyChain({
        verifyStep: params =>
          verifyChainStep({...params, ...printedHead}).unwrap(),
        onProgress: setProgress,
        signal: abortControllerRef.current.signal,
      }),
    );
  });

  return {startVerification, isVerifying, progress, result};
};
