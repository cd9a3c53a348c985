import {useCallback, useState} from 'react';

/** Returns a function that passes an asynchronous error to the nearest error boundary. */
export const useThrowInRender = () => {
  const [, setState] = useState();
  return useCallback(
    error =>
      setState(() => {
        throw error;
      }),
    [],
  );
};
