import {useRef} from 'react';
import {v4 as generateUuid} from 'uuid';

/**
 * Returns `getClientId(body)`. It repeats the id for an unchanged `body`, so that a retry after a lost
 * response creates no duplicate. A changed `body` gets a new id, or the server would ignore the change.
 */
export const useClientId = () => {
  const lastRequestRef = useRef(null);
  return body => {
    const serializedBody = JSON.stringify(body);
    if (lastRequestRef.current?.serializedBody !== serializedBody) {
      lastRequestRef.current = {serializedBody, clientId: generateUuid()};
    }
    return lastRequestRef.current.clientId;
  };
};
