import {createContext, useContext} from 'react';

export const LockContext = createContext(false);

/** True behind a lock screen. A `Modal` has its own native window, so it must hide itself then. */
export const useIsLocked = () => useContext(LockContext);
