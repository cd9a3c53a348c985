import {useRef} from 'react';
import isEqual from 'react-fast-compare';
import {v4 as generateUuid} from 'uuid';

/** The server enforces the same limit. */
const MAX_REPLACED_ID_COUNT = 50;

/**
 * Returns `addClientIds(body)`, for a record that cannot be edited. An unchanged `body` repeats its `clientId`.
 * A changed one gets a new id and `replacedClientIds`, so the server withdraws what an earlier attempt stored.
 */
export const useClientIds = () => {
  const attemptsRef = useRef([]);
  return body => {
    const attempts = attemptsRef.current;
    if (!isEqual(attempts.at(-1)?.body, body)) {
      attempts.push({body, clientId: generateUuid()});
    }
    const clientIds = attempts.map(attempt => attempt.clientId);
    const clientId = clientIds.pop();
    return {
      ...body,
      clientId,
      replacedClientIds: clientIds.slice(-MAX_REPLACED_ID_COUNT),
    };
  };
};
