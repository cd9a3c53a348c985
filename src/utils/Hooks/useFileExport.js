import axios from 'axios';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {retryWhileBusy} from '@api/retryWhileBusy';
import {EXPORT_DIRECTORY} from '@constants/directories';
import {useHttpClient, useSyncEngine} from '@providers/AccountContext';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useToast} from '@providers/ToastProvider';
import {AppError} from '@utils/AppError';
import {getExtension, getMediaType, sanitiseFileName} from '@utils/fileNames';
import {useAsyncAction} from './useAsyncAction';

const parseDownloadError = ({status, errorText, retryAfter}) => {
  try {
    const {code, message} = JSON.parse(errorText);
    return new AppError(code, message, {status, retryAfter});
  } catch {
    return new AppError(
      'service_unavailable',
      `The download returned status ${status}.`,
    );
  }
};

/**
 * Downloads a file from the API and opens the share sheet. A failure shows a toast.
 * `exportFile({url, params, fileName})` takes the media type from the file name's extension.
 * With `data`, the request is a POST of that JSON.
 * Its `documents`, a list of `{key, fileStem}`, are shared together with the file.
 * `exportText({text, fileName})` shares a file that the app has built.
 */
export const useFileExport = () => {
  const {t} = useTranslation();
  const {showNotice} = useToast();
  const httpClient = useHttpClient();
  const {media} = useSyncEngine();
  const {files, shareSheet} = usePlatformServices();
  const [receivedByteCount, setReceivedByteCount] = useState(0);

  const downloadFile = ({url, params, data, path}) =>
    httpClient.runWithAccessToken(async accessToken => {
      const response = await files.downloadFile({
        url: axios.getUri({baseURL: httpClient.apiUrl, url, params}),
        path,
        headers: {
          Authorization: `Bearer ${accessToken}`,
          ...(data && {'Content-Type': 'application/json'}),
        },
        ...(data && {method: 'POST', body: JSON.stringify(data)}),
        onProgress: setReceivedByteCount,
      });
      if (response.status !== 200) {
        throw parseDownloadError(response);
      }
    });

  const describeExportedFile = async name => ({
    uri: await files.getUri(`${EXPORT_DIRECTORY}/${name}`),
    name,
    type: getMediaType(name),
  });

  const exportDocument = async ({key, fileStem}) => {
    const {uri, path} = await media.getDocument(key);
    const name = sanitiseFileName(`${fileStem}.${getExtension(path)}`);
    await files.copyFile(uri, `${EXPORT_DIRECTORY}/${name}`);
    return describeExportedFile(name);
  };

  const [exportFile, isExporting] = useAsyncAction(
    async ({url, params, data, fileName, documents = []}) => {
      const name = sanitiseFileName(fileName);
      const path = `${EXPORT_DIRECTORY}/${name}`;
      setReceivedByteCount(0);
      // The receiving app may read a file after the sheet has closed, so it is kept until the next export.
      await files.deleteFile(EXPORT_DIRECTORY);
      await retryWhileBusy(() => downloadFile({url, params, data, path}), {
        onWaitStart: () => showNotice(t('common.waitingForServer')),
      });
      const file = await describeExportedFile(name);
      const documentFiles = await Promise.all(documents.map(exportDocument));
      await (documentFiles.length > 0
        ? shareSheet.shareFiles([file, ...documentFiles])
        : shareSheet.shareFile(file));
    },
  );

  const [exportText] = useAsyncAction(async ({text, fileName}) => {
    const name = sanitiseFileName(fileName);
    await files.deleteFile(EXPORT_DIRECTORY);
    await files.writeText(`${EXPORT_DIRECTORY}/${name}`, text);
    await shareSheet.shareFile(await describeExportedFile(name));
  });

  return {exportFile, exportText, isExporting, receivedByteCount};
};
