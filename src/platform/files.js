import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {AxiosHeaders} from 'axios';
import {AppError} from '@utils/AppError';
import {createTimer} from '@utils/createTimer';

// Metro defers a `require` until its first use; a default import would load at launch.
const ReactNativeBlobUtil = require('react-native-blob-util').default;

const DOWNLOAD_IDLE_TIMEOUT_MS = 120000;

// Callers store relative paths, because iOS moves the app's container on update.
const resolvePath = path => `${DocumentDirectoryPath}/${path}`;

export const createDirectory = async path => {
  await mkdir(resolvePath(path), {NSURLIsExcludedFromBackupKey: true});
  return resolvePath(path);
};

/** `path` may also be a directory, which is deleted with its content. */
const deleteFile = async path => {
  if (await exists(resolvePath(path))) {
    await unlink(resolvePath(path));
  }
};

const prepareDestination = async path => {
  await createDirectory(path.slice(0, path.lastIndexOf('/')));
  await deleteFile(path);
  return resolvePath(path);
};

const fetchToFile = async ({
  method,
  url,
  headers,
  body,
  absolutePath,
  onProgress,
}) => {
  const request = ReactNativeBlobUtil.config({
    path: absolutePath,
    timeout: DOWNLOAD_IDLE_TIMEOUT_MS,
  }).fetch(method, url, headers, body);
  // On Android, `timeout` limits only the connection, so a stalled download would never settle.
  const idleTimer = createTimer(() => request.cancel());
  idleTimer.scheduleCall(DOWNLOAD_IDLE_TIMEOUT_MS);
  try {
    return await request.progress(byteCount => {
      idleTimer.scheduleCall(DOWNLOAD_IDLE_TIMEOUT_MS);
      onProgress?.(byteCount);
    });
  } catch (error) {
    throw new AppError('network_error', error.message);
  } finally {
    idleTimer.cancelCall();
  }
};

/** Every `path` is relative to the app's private storage and includes a directory. */
export const files = {
  deleteFile,

  /** @returns {Promise<string | null>} null if the file does not exist */
  async getUri(path) {
    return (await exists(resolvePath(path)))
      ? `file://${resolvePath(path)}`
      : null;
  },

  async copyFile(sourceUri, path) {
    await copyFile(sourceUri, await prepareDestination(path));
  },

  async writeBase64(path, base64) {
    await writeFile(await prepareDestination(path), base64, 'base64');
  },

  async writeText(path, text) {
    await writeFile(await prepareDestination(path), text, 'utf8');
  },

  /**
   * The file exists afterwards only if `status` is 200.
   * @returns {Promise<{status: number, byteCount?: number, errorText?: string, retryAfter?: string}>}
   */
  async downloadFile({
    method = 'GET',
    url,
    path,
    headers = {},
    body,
    onProgress,
  }) {
    const partialPath = await prepareDestination(`${path}.partial`);
    try {
      const response = await fetchToFile({
        method,
        url,
        headers,
        body,
        absolutePath: partialPath,
        onProgress,
      });
      const {status, headers: responseHeaders} = response.info();
      if (status !== 200) {
        return {
          status,
          errorText: await response.text(),
          // The letter case of header names depends on the platform and HTTP version.
          retryAfter: AxiosHeaders.from(responseHeaders).get('Retry-After'),
        };
      }
      await moveFile(partialPath, await prepareDestination(path));
      return {status, byteCount: (await stat(resolvePath(path))).size};
    } finally {
      await deleteFile(`${path}.partial`);
    }
  },

  /** Returns the value that FormData accepts for a local file. */
  createUploadPart: async ({uri, name, type}) => ({uri, name, type}),
};
