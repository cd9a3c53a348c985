import {coalesceCalls} from '@utils/coalesceCalls';
import {listBorrowedDocumentKeys} from './queries/certificates';
import {affectsAllRequests} from './requestErrors';

/** Returns a function that caches the certificates of the assets that the user has borrowed. */
export const createCertificatePrefetch = ({database, media}) => {
  const cachedKeys = new Set();

  return coalesceCalls(async () => {
    const keys = await listBorrowedDocumentKeys(database);
    for (const key of keys.filter(candidate => !cachedKeys.has(candidate))) {
      try {
        await media.getDocument(key);
        await media.getMediaUri(key, 'thumbnail');
        cachedKeys.add(key);
      } catch (error) {
        // The next call tries again.
        if (affectsAllRequests(error)) {
          return;
        }
      }
    }
  });
};
