import {delMany, get, keys, set} from 'idb-keyval';
import {AppError} from '@utils/AppError';
import {getControls} from '../preview/controls';
import {isOnline} from './network';

const objectUrlsByPath = new Map();

export const assertWritable = () => {
  if (getControls().isStorageFull) {
    throw new Error('database or disk is full');
  }
};

const readBlob = async uri => (await fetch(uri)).blob();

const writeBlob = (path, blob) => {
  assertWritable();
  objectUrlsByPath.delete(path);
  return set(path, blob);
};

/** Files are Blobs in IndexedDB. */
export const files = {
  copyFile: async (sourceUri, path) =>
    writeBlob(path, await readBlob(sourceUri)),
  writeBase64: async (path, base64) =>
    writeBlob(path, await readBlob(`data:image/png;base64,${base64}`)),
  writeText: async (path, text) => writeBlob(path, new Blob([text])),
  createUploadPart: async ({uri, name, type}) =>
    new File([await readBlob(uri)], name, {type}),

  async deleteFile(path) {
    const deletedPaths = (await keys()).filter(key =>
      `${key}/`.startsWith(`${path}/`),
    );
    deletedPaths.forEach(deletedPath => objectUrlsByPath.delete(deletedPath));
    await delMany(deletedPaths);
  },

  async getUri(path) {
    const blob = objectUrlsByPath.has(path) ? null : await get(path);
    if (blob) {
      objectUrlsByPath.set(path, URL.createObjectURL(blob));
    }
    return objectUrlsByPath.get(path) ?? null;
  },

  async downloadFile({method, url, path, headers, body, onProgress}) {
    const response =
      isOnline() &&
      (await fetch(url, {method, headers, body}).catch(() => null));
    if (!response) {
      throw new AppError('network_error', 'The download failed.');
    }
    if (response.status !== 200) {
      return {
        status: response.status,
        errorText: await response.text(),
        retryAfter: response.headers.get('Retry-After') ?? undefined,
      };
    }
    const blob = await response.blob();
    onProgress?.(blob.size);
    await writeBlob(path, blob);
    return {status: 200, byteCount: blob.size};
  },
};
