import {useEffect, useRef} from 'react';

/**
 * Returns a function that gives an `AbortSignal`, which aborts when the component unmounts.
 * A slow sign-in that its user has abandoned must not unlock a shared device for the next user.
 */
export const useUnmountSignal = () => {
  const controllerRef = useRef(null);

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    return () => controller.abort();
  }, []);

  return () => controllerRef.current.signal;
};
