import {AppError} from '@utils/AppError';
import {getMediaType} from '@utils/fileNames';
import {isRefusal} from './requestErrors';
import {createSendAttempt} from './sendAttempt';

const UPLOAD_TIMEOUT_MS = 300000;

export const createMediaUploader = ({
  database,
  httpClient,
  files,
  onProgress,
}) => {
  const uploadFile = async ({key, kind, path}) => {
    const uri = await files.getUri(path);
    if (!uri) {
      throw new AppError('file_missing', `The file ${path} does not exist.`);
    }
    const type = getMediaType(path);
    const data = new FormData();
    data.append('clientId', key);
    data.append('kind', kind);
    data.append(
      'file',
      await files.createUploadPart({uri, name: path.split('/').pop(), type}),
    );
    try {
      const response = await httpClient.sendRequest({
        method: 'POST',
        url: '/media',
        data,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({progress = 0}) =>
          onProgress({key, fraction: progress}),
      });
      if (response?.key !== key) {
        throw new AppError(
          'network_error',
          `The response to the upload does not name key ${key}.`,
        );
      }
    } finally {
      onProgress(null);
    }
    await database.runStatement(
      "UPDATE device_uploads SET state = 'acknowledged', error_code = NULL, expires_at_ms = NULL WHERE key = ?",
      [key],
      ['upload'],
    );
  };

  return {
    /** Uploads the photos of an online-only form. Keys that are already uploaded are skipped. */
    async uploadKeys(keys) {
      const uploads = await database.selectRows(
        "SELECT * FROM uploads WHERE state != 'acknowledged' AND key IN (SELECT value FROM json_each(?))",
        [JSON.stringify(keys)],
      );
      await Promise.all(uploads.map(uploadFile));
    },

    /** Stores a refusal, and rejects if the upload must be repeated. */
    async uploadPendingFile(upload) {
      try {
        await uploadFile(upload);
      } catch (error) {
        if (!isRefusal(error) && error.code !== 'file_missing') {
          throw error;
        }
        await database.runStatement(
          "UPDATE device_uploads SET state = 'refused', error_code = ? WHERE key = ?",
          [error.code, upload.key],
          ['upload'],
        );
      }
    },
  };
};

/** Uploads each pending file of every user once, as its author. Rejects if any must be repeated. */
export const uploadPendingFiles = async ({database, getAuthor}) => {
  const attempt = createSendAttempt(getAuthor);
  for (const upload of await database.selectRows(
    "SELECT * FROM device_uploads WHERE state = 'pending' ORDER BY created_at_ms",
  )) {
    try {
      await attempt
        .getAuthor(upload.user_id)
        ?.uploader.uploadPendingFile(upload);
    } catch (error) {
      attempt.recordError(error, upload.user_id);
    }
  }
  attempt.throwIfFailed();
};
