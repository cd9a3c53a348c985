import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {sendImportFile} from '@api/importsApi';
import {useHttpClient, useSyncEngine} from '@providers/AccountContext';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useToast} from '@providers/ToastProvider';
import {parseInteger} from '@utils/numbers';
import {IMPORT_KINDS} from './importKinds';

/**
 * The requests of an import. From the start of one until `clearProgress`, `progress` is
 * `{isDryRun, stage, fraction?}`, with a `progressId` while the server works on the file.
 */
export const useImportRequests = kind => {
  const {t} = useTranslation();
  const {showNotice} = useToast();
  const httpClient = useHttpClient();
  const {pullChanges, subscribeToPages} = useSyncEngine();
  const {files} = usePlatformServices();
  const [progress, setProgress] = useState(null);

  const sendFile = async (file, options) => {
    const progressId = generateUuid();
    const isDryRun = options.dryRun;
    setProgress({isDryRun, stage: 'uploading', fraction: 0});
    return sendImportFile(httpClient, {
      kind,
      options: {
        ...options,
        intervalDays: parseInteger(options.intervalDays),
        progressId,
      },
      filePart: await files.createUploadPart(file),
      onWaitStart: () => showNotice(t('common.waitingForServer')),
      onUploadProgress: fraction =>
        // axios throttles these events, so the last one can arrive after the response.
        setProgress(previous => {
          const next =
            fraction < 1
              ? {isDryRun, stage: 'uploading', fraction}
              : {isDryRun, stage: 'reading', progressId};
          return previous?.stage === 'uploading' ? next : previous;
        }),
    });
  };

  const pullImportedRows = async expectedCount => {
    let receivedCount = 0;
    setProgress({stage: 'syncing', fraction: 0});
    const unsubscribe = subscribeToPages(({changes}) => {
      receivedCount += changes.filter(
        ({entity}) => entity === IMPORT_KINDS[kind].entity,
      ).length;
      setProgress({
        stage: 'syncing',
        fraction: Math.min(1, receivedCount / Math.max(1, expectedCount)),
      });
    });
    await pullChanges();
    unsubscribe();
  };

  return {
    progress,
    sendFile,
    pullImportedRows,
    clearProgress: () => setProgress(null),
  };
};
