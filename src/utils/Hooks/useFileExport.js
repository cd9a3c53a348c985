import axios from 'axios';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {retryWhileBusy} from '@api/retryWhileBusy';
import {EXPORT_DIRECTORY} from '@constants/directories';
import {useHttpClient} from '@providers/AccountContext';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useToast} from '@providers/ToastProvider';
import {AppError} from '@utils/AppError';
import {useAsyncAction} from './useAsyncAction';

const MEDIA_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  pdf: 'application/pdf',
};
const UNSAFE_FILE_NAME_CHARACTERS = /[^\w.-]+/g;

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
 */
export const useFileExport = () => {
  const {t} = useTranslation();
  const {showNotice} = useToast();
  const httpClient = useHttpClient();
  const {files, shareSheet} = usePlatformServices();
  const [receivedByteCount, setReceivedByteCount] = useState(0);

  const downloadFile = ({url, params, path}) =>
    httpClient.runWithAccessToken(async accessToken => {
      const response = await files.downloadFile({
        url: axios.getUri({baseURL: httpClient.apiUrl, url, params}),
        path,
        headers: {Authorization: `Bearer ${accessToken}`},
        onProgress: setReceivedByteCount,
      });
      if (response.status !== 200) {
        throw parseDownloadError(response);
      }
    });

  const [exportFile, isExporting] = useAsyncAction(
    async ({url, params, fileName}) => {
      const name = fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-');
      const path = `${EXPORT_DIRECTORY}/${name}`;
      setReceivedByteCount(0);
      // The receiving app may read a file after the sheet has closed, so it is kept until the next export.
      await files.deleteFile(EXPORT_DIRECTORY);
      await retryWhileBusy(() => downloadFile({url, params, path}), {
        onWaitStart: () => showNotice(t('common.waitingForServer')),
      });
      await shareSheet.shareFile({
        uri: await files.getUri(path),
        name,
        type: MEDIA_TYPES[name.split('.').pop()],
      });
    },
  );

  return {exportFile, isExporting, receivedByteCount};
};
