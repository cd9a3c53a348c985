import {Semaphore} from 'async-mutex';
import {v4 as generateUuid} from 'uuid';
import {AppError} from '@utils/AppError';
import {getCurrentTime} from '@utils/clock';
import {NO_ENTITIES} from './localDatabase';

const MAX_CACHE_BYTES = 200 * 1024 * 1024;
const MAX_PARALLEL_DOWNLOADS = 4;
// A counter orders the cache, because after the clock is set back a timestamp would evict each new download.
const NEXT_USE_SEQUENCE =
  '(SELECT coalesce(max(use_sequence), 0) + 1 FROM media_cache)';

/** One user's photos on disk: those captured here, and a size-capped cache of downloads. */
export const createMediaStore = ({
  database,
  httpClient,
  files,
  maxCacheBytes = MAX_CACHE_BYTES,
}) => {
  const userDirectory = `users/${database.userId}`;
  const downloadSemaphore = new Semaphore(MAX_PARALLEL_DOWNLOADS);
  const downloadsByPath = new Map();

  const getCachePath = (key, size) =>
    `${userDirectory}/cache/${key}.${size}.jpg`;

  const storeCapture = async ({kind, extension, writeFile}) => {
    const key = generateUuid();
    const path = `${userDirectory}/captures/${key}.${extension}`;
    await database.runStatement(
      'INSERT INTO uploads (key, kind, path, created_at_ms) VALUES (?, ?, ?, ?)',
      [key, kind, path, getCurrentTime()],
      NO_ENTITIES,
    );
    try {
      await writeFile(path);
    } catch (error) {
      throw new AppError('storage_failed', error.message);
    }
    return key;
  };

  const evictLeastRecentFiles = async () => {
    const rows = await database.selectRows(
      `SELECT path FROM (SELECT path, sum(byte_count) OVER (ORDER BY use_sequence DESC) AS total FROM media_cache)
       WHERE total > ?`,
      [maxCacheBytes],
    );
    for (const {path} of rows) {
      await files.deleteFile(path);
      await database.runStatement(
        'DELETE FROM media_cache WHERE path = ?',
        [path],
        NO_ENTITIES,
      );
    }
  };

  const downloadToCache = async ({key, size, path}) => {
    const {url} = await httpClient.sendRequest({
      url: `/media/${key}`,
      params: {size},
    });
    const {status, byteCount} = await files.downloadFile({url, path});
    if (status !== 200) {
      throw new AppError(
        'service_unavailable',
        `The download of media ${key} returned status ${status}.`,
      );
    }
    await database.runStatement(
      `INSERT OR REPLACE INTO media_cache VALUES (?, ?, ${NEXT_USE_SEQUENCE})`,
      [path, byteCount],
      NO_ENTITIES,
    );
    await evictLeastRecentFiles();
    return files.getUri(path);
  };

  return {
    /** Copies a temporary photo into permanent storage and resolves to its media key. */
    storePhoto: (uri, kind) =>
      storeCapture({
        kind,
        extension: 'jpg',
        writeFile: path => files.copyFile(uri, path),
      }),

    storeSignature: pngBase64 =>
      storeCapture({
        kind: 'signature',
        extension: 'png',
        writeFile: path => files.writeBase64(path, pngBase64),
      }),

    async listUncachedKeys(keys, size) {
      const rows = await database.selectRows(
        'SELECT path FROM media_cache WHERE path IN (SELECT value FROM json_each(?))',
        [JSON.stringify(keys.map(key => getCachePath(key, size)))],
      );
      const cachedPaths = new Set(rows.map(row => row.path));
      return keys.filter(key => !cachedPaths.has(getCachePath(key, size)));
    },

    /**
     * Resolves to a local URI, downloading the file if this device does not have it.
     * @param {'thumbnail' | 'full'} size
     */
    async getMediaUri(key, size) {
      const [capture] = await database.selectRows(
        'SELECT path FROM uploads WHERE key = ?',
        [key],
      );
      const captureUri = capture && (await files.getUri(capture.path));
      if (captureUri) {
        return captureUri;
      }
      const path = getCachePath(key, size);
      const cachedUri = await files.getUri(path);
      if (cachedUri) {
        // On a full disk the photo is still shown, with an outdated eviction order.
        database
          .runStatement(
            `UPDATE media_cache SET use_sequence = ${NEXT_USE_SEQUENCE} WHERE path = ?`,
            [path],
            NO_ENTITIES,
          )
          .catch(() => {});
        return cachedUri;
      }
      if (!downloadsByPath.has(path)) {
        const download = downloadSemaphore.runExclusive(() =>
          downloadToCache({key, size, path}),
        );
        downloadsByPath.set(
          path,
          download.finally(() => downloadsByPath.delete(path)),
        );
      }
      return downloadsByPath.get(path);
    },
  };
};
