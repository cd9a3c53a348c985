import {Semaphore} from 'async-mutex';
import {v4 as generateUuid} from 'uuid';
import {MEDIA_TYPES_BY_EXTENSION} from '@constants/mediaTypes';
import {AppError} from '@utils/AppError';
import {getCurrentTime} from '@utils/clock';
import {getMediaType} from '@utils/fileNames';
import {NO_ENTITIES} from './localDatabase';

const MAX_CACHE_BYTES = 200 * 1024 * 1024;
const MAX_PARALLEL_DOWNLOADS = 4;
// A counter orders the cache, because after the clock is set back a timestamp would evict each new download.
const NEXT_USE_SEQUENCE =
  '(SELECT coalesce(max(use_sequence), 0) + 1 FROM media_cache)';

const {pdf: PDF_TYPE, jpg: JPEG_TYPE} = MEDIA_TYPES_BY_EXTENSION;

const getDocumentExtension = type => (type === PDF_TYPE ? 'pdf' : 'jpg');

/**
 * One user's photos and documents on disk: those added here, and a cache of downloads.
 * `maxCacheBytes` applies to each of the two, so that photos never evict a certificate.
 */
export const createMediaStore = ({
  database,
  httpClient,
  files,
  maxCacheBytes = MAX_CACHE_BYTES,
}) => {
  const userDirectory = `users/${database.userId}`;
  const downloadSemaphore = new Semaphore(MAX_PARALLEL_DOWNLOADS);
  const downloadsById = new Map();

  const getCachePath = (key, size) =>
    `${userDirectory}/cache/${key}.${size}.jpg`;

  const getDocumentPath = (key, type) =>
    `${userDirectory}/documents/${key}.${getDocumentExtension(type)}`;

  const findFile = async path => {
    const uri = await files.getUri(path);
    return uri ? {uri, path, type: getMediaType(path)} : null;
  };

  const findCapture = async key => {
    const [capture] = await database.selectRows(
      'SELECT path FROM uploads WHERE key = ?',
      [key],
    );
    return capture ? findFile(capture.path) : null;
  };

  const findCachedFile = async path => {
    const file = await findFile(path);
    if (file) {
      // On a full disk the file is still shown, with an outdated eviction order.
      database
        .runStatement(
          `UPDATE media_cache SET use_sequence = ${NEXT_USE_SEQUENCE} WHERE path = ?`,
          [path],
          NO_ENTITIES,
        )
        .catch(() => {});
    }
    return file;
  };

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
      `SELECT path FROM (
         SELECT path, sum(byte_count) OVER (PARTITION BY path LIKE '%/documents/%' ORDER BY use_sequence DESC) AS total
         FROM media_cache
       ) WHERE total > ?`,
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

  const downloadToCache = async ({key, size, getPath}) => {
    const {url, contentType} = await httpClient.sendRequest({
      url: `/media/${key}`,
      params: {size},
    });
    const path = getPath(contentType);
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
    return findFile(path);
  };

  const downloadOnce = request => {
    const id = `${request.key}.${request.size}`;
    if (!downloadsById.has(id)) {
      const download = downloadSemaphore.runExclusive(() =>
        downloadToCache(request),
      );
      downloadsById.set(
        id,
        download.finally(() => downloadsById.delete(id)),
      );
    }
    return downloadsById.get(id);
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
        extension: getDocumentExtension(type),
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
      const capture = await findCapture(key);
      // The thumbnail of a PDF is rendered by the server.
      if (capture?.type.startsWith('image/')) {
        return capture.uri;
      }
      const path = getCachePath(key, size);
      const file =
        (await findCachedFile(path)) ??
        (await downloadOnce({key, size, getPath: () => path}));
      return file?.uri;
    },

    /** Resolves to `{uri, path, type}`, downloading the document if this device does not have it. */
    getDocument: async key =>
      (await findCachedFile(getDocumentPath(key, PDF_TYPE))) ??
      (await findCachedFile(getDocumentPath(key, JPEG_TYPE))) ??
      (await findCapture(key)) ??
      downloadOnce({
        key,
        size: 'full',
        getPath: contentType => getDocumentPath(key, contentType),
      }),
  };
};
