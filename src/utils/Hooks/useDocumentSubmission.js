import {useSyncEngine} from '@providers/AccountContext';
import {useClientIds} from '@utils/Hooks/useClientIds';

/** Returns `submitBody(body)`, which uploads the body's documents and then passes it to `sendRequest`. */
export const useDocumentSubmission = sendRequest => {
  const {outbox} = useSyncEngine();
  const addClientIds = useClientIds();
  return async body => {
    await outbox.uploadMedia(body.documentKeys);
    return sendRequest(addClientIds(body)).unwrap();
  };
};
