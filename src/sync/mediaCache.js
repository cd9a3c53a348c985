import {Semaphore} from 'async-mutex';
import {MEDIA_TYPES_BY_EXTENSION} from '@constants/mediaTypes';
import {AppError} from '@utils/AppError';
import {getMediaType} from '@utils/fileNames';
import {NO_ENTITIES} from './localDatabase';
import {getRegisterScope, getWorkScope} from './scopes';

const MAX_CACHE_BYTES = 200 * 1024 * 1024;
const MAX_PARALLEL_DOWNLOADS = 4;
// A counter orders the cache, because after the clock is set back a timestamp would evict each new download.
const NEXT_USE_SEQUENCE =
  '(SELECT coalesce(max(use_sequence), 0) + 1 FROM device_media_cache)';

export const getMediaExtension = type =>
  type === MEDIA_TYPES_BY_EXTENSION.pdf ? 'pdf' : 'jpg';

export const findFile = async (files, path) => {
  const uri = await files.getUri(path);
  return uri ? {uri, path, type: getMediaType(path)} : null;
};

/**
 * One user's access to the device's cache of downloads. A file that every member may read is stored once, and
 * any other in the user's work scope. A `variant` is thumbnail, full or document. `maxCacheBytes` applies to
 * documents and to photos separately, so that photos never evict a certificate.
 */
export const createMediaCache = ({
  database,
  httpClient,
  files,
  maxCacheBytes = MAX_CACHE_BYTES,
}) => {
  const downloadSemaphore = new Semaphore(MAX_PARALLEL_DOWNLOADS);
  const downloadsById = new Map();

  const findCachedFile = async (key, variant) => {
    const [row] = await database.selectRows(
      'SELECT path FROM media_cache WHERE key = ? AND variant = ? ORDER BY use_sequence DESC',
      [key, variant],
    );
    const file = row ? await findFile(files, row.path) : null;
    if (file) {
      // On a full disk the file is still shown, with an outdated eviction order.
      database
        .runStatement(
          `UPDATE device_media_cache SET use_sequence = ${NEXT_USE_SEQUENCE} WHERE path = ?`,
          [file.path],
          NO_ENTITIES,
        )
        .catch(() => {});
    }
    return file;
  };

  const evictLeastRecentFiles = async () => {
    const rows = await database.selectRows(
      `SELECT path FROM (
         SELECT path, sum(byte_count) OVER (PARTITION BY variant = 'document' ORDER BY use_sequence DESC) AS total
         FROM device_media_cache
       ) WHERE total > ?`,
      [maxCacheBytes],
    );
    for (const {path} of rows) {
      await files.deleteFile(path);
      await database.runStatement(
        'DELETE FROM device_media_cache WHERE path = ?',
        [path],
        NO_ENTITIES,
      );
    }
  };

  const downloadToCache = async (key, variant) => {
    const user = database.getUser();
    const {url, contentType, isShared} = await httpClient.sendRequest({
      url: `/media/${key}`,
      params: {size: variant === 'thumbnail' ? 'thumbnail' : 'full'},
    });
    const scope = isShared ? getRegisterScope(user.orgId) : getWorkScope(user);
    const directory = `media/${scope.replaceAll(':', '-')}`;
    const path = `${directory}/${key}.${variant}.${getMediaExtension(contentType)}`;
    const {status, byteCount} = await files.downloadFile({url, path});
    if (status !== 200) {
      throw new AppError(
        'service_unavailable',
        `The download of media ${key} returned status ${status}.`,
      );
    }
    await database.runStatement(
      `INSERT OR REPLACE INTO device_media_cache (path, scope, key, variant, byte_count, use_sequence)
       VALUES (?, ?, ?, ?, ?, ${NEXT_USE_SEQUENCE})`,
      [path, scope, key, variant, byteCount],
      NO_ENTITIES,
    );
    await evictLeastRecentFiles();
    return findFile(files, path);
  };

  return {
    findCachedFile,

    /** Simultaneous calls for the same file share one download. */
    downloadFile(key, variant) {
      const id = `${key}.${variant}`;
      if (!downloadsById.has(id)) {
        const download = downloadSemaphore.runExclusive(() =>
          downloadToCache(key, variant),
        );
        downloadsById.set(
          id,
          download.finally(() => downloadsById.delete(id)),
        );
      }
      return downloadsById.get(id);
    },

    async listUncachedKeys(keys, variant) {
      const rows = await database.selectRows(
        'SELECT key FROM media_cache WHERE variant = ? AND key IN (SELECT value FROM json_each(?))',
        [variant, JSON.stringify(keys)],
      );
      const cachedKeys = new Set(rows.map(row => row.key));
      return keys.filter(key => !cachedKeys.has(key));
    },
  };
};
