import {useSyncEngine} from '@providers/AccountContext';
import {useClientId} from '@utils/Hooks/useClientId';

/** Returns `submitBody(body)`, which uploads the body's documents and then passes it to `sendRequest`. */
export const useDocumentSubmission = sendRequest => {
  const {outbox} = useSyncEngine();
  const getClientId = useClientId();
  return async body => {
    await outbox.uploadMedia(body.documentKeys);
    return sendRequest({...body, clientId: getClientId(body)}).unwrap();
  };
};
