import {v4 as generateUuid} from 'uuid';
import {AppError} from '@utils/AppError';
import {getCurrentTime} from '@utils/clock';
import {hasRole} from '@utils/roles';
import {NO_ENTITIES} from './localDatabase';
import {createMediaCache, findFile, getMediaExtension} from './mediaCache';

/** The photos and documents on disk that one user may read: those captured on this device, and cached downloads. */
export const createMediaStore = ({
  database,
  httpClient,
  files,
  maxCacheBytes,
}) => {
  const cache = createMediaCache({database, httpClient, files, maxCacheBytes});

  // As on the server, Staff read the photos of their colleagues but not their signatures or documents.
  const findCapture = async key => {
    const user = database.getUser();
    const [capture] = await database.selectRows(
      `SELECT path FROM device_uploads
       WHERE key = ? AND (user_id = ? OR org_id = ? AND (kind IN ('evidence', 'reference') OR ?))`,
      [key, user.id, user.orgId, Number(hasRole(user, 'supervisor'))],
    );
    return capture ? findFile(files, capture.path) : null;
  };

  const storeCapture = async ({kind, extension, writeFile}) => {
    const key = generateUuid();
    const {id: userId, orgId} = database.getUser();
    const path = `users/${userId}/captures/${key}.${extension}`;
    await database.runStatement(
      'INSERT INTO device_uploads (key, user_id, org_id, kind, path, created_at_ms) VALUES (?, ?, ?, ?, ?, ?)',
      [key, userId, orgId, kind, path, getCurrentTime()],
      NO_ENTITIES,
    );
    try {
      await writeFile(path);
    } catch (error) {
      throw new AppError('storage_failed', error.message);
    }
    return key;
  };

  return {
    /** Copies a temporary photo into permanent storage and resolves to its media key. */
    storePhoto: (uri, kind) =>
      storeCapture({
        kind,
        extension: 'jpg',
        writeFile: path => files.copyFile(uri, path),
      }),

    storeDocument: ({uri, type}) =>
      storeCapture({
        kind: 'document',
        extension: getMediaExtension(type),
        writeFile: path => files.copyFile(uri, path),
      }),

    storeSignature: pngBase64 =>
      storeCapture({
        kind: 'signature',
        extension: 'png',
        writeFile: path => files.writeBase64(path, pngBase64),
      }),

    listUncachedKeys: cache.listUncachedKeys,

    /**
     * Resolves to a local URI, downloading the file if this device does not have it.
     * @param {'thumbnail' | 'full'} size
     */
    async getMediaUri(key, size) {
      const capture = await findCapture(key);
      // The thumbnail of a PDF is rendered by the server.
      if (capture?.type.startsWith('image/')) {
        return capture.uri;
      }
      const file =
        (await cache.findCachedFile(key, size)) ??
        (await cache.downloadFile(key, size));
      return file?.uri;
    },

    /** Resolves to `{uri, path, type}`, downloading the document if this device does not have it. */
    getDocument: async key =>
      (await cache.findCachedFile(key, 'document')) ??
      (await findCapture(key)) ??
      cache.downloadFile(key, 'document'),
  };
};
