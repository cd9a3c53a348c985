import {useRef, useState} from 'react';
import {useToast} from '@providers/ToastProvider';

/** Returns `[runAction, isRunning]`. A second call during a run is ignored, and a failure shows a toast. */
export const useAsyncAction = action => {
  const {showError} = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = async (...actionArguments) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return [runAction, isRunning];
};
