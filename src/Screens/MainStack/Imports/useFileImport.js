import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {sendImportFile} from '@api/importsApi';
import {useHttpClient, useSyncEngine} from '@providers/AccountContext';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useToast} from '@providers/ToastProvider';
import {AppError} from '@utils/AppError';
import {parseInteger} from '@utils/numbers';

/** The server enforces the same limit. */
const MAX_FILE_BYTES = 10 * 1024 * 1024;
const ENTITIES_BY_KIND = {assets: 'asset', shifts: 'shift'};

/**
 * The state of an import. `step` is file, columns, review or done. While a request runs,
 * `progress` is `{isDryRun, stage, fraction?}`, with a `progressId` while the server works on the file.
 * The server stores nothing between dry runs, so every request uploads the file again.
 */
export const useFileImport = kind => {
  const {t} = useTranslation();
  const {showNotice} = useToast();
  const httpClient = useHttpClient();
  const {pullChanges, subscribeToPages} = useSyncEngine();
  const {documentPicker, files} = usePlatformServices();
  const [state, setState] = useState({step: 'file', options: {}});
  const [progress, setProgress] = useState(null);
  const updateState = changes =>
    setState(previous => ({...previous, error: null, ...changes}));

  /** Applies the state changes that `operation` resolves to, or stores its error. */
  const runOperation = async operation => {
    try {
      updateState(await operation());
    } catch (error) {
      updateState({error});
    } finally {
      setProgress(null);
    }
  };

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
        ({entity}) => entity === ENTITIES_BY_KIND[kind],
      ).length;
      setProgress({
        stage: 'syncing',
        fraction: Math.min(1, receivedCount / Math.max(1, expectedCount)),
      });
    });
    await pullChanges();
    unsubscribe();
  };

  const chooseFile = () =>
    runOperation(async () => {
      const file = await documentPicker.pickSpreadsheet();
      if (!file) {
        return {};
      }
      if (file.size > MAX_FILE_BYTES) {
        throw new AppError(
          'import_file_too_large',
          `The file has ${file.size} bytes; the limit is ${MAX_FILE_BYTES}.`,
        );
      }
      const result = await sendFile(file, {dryRun: true});
      const {siteId, templateId, intervalDays} = state.options;
      return {
        step: 'columns',
        file,
        result,
        options: {siteId, templateId, intervalDays},
      };
    });

  /** Runs a dry run with changed options, then shows `step`. */
  const previewFile = (step, optionChanges) =>
    runOperation(async () => {
      const options = {...state.options, ...optionChanges};
      return {
        step,
        options,
        result: await sendFile(state.file, {...options, dryRun: true}),
      };
    });

  const confirmImport = () =>
    runOperation(async () => {
      const result = await sendFile(state.file, state.options);
      if (result.isImported) {
        await pullImportedRows(result.createdCount + result.updatedCount);
      }
      return {step: result.isImported ? 'done' : 'review', result};
    });

  return {
    ...state,
    kind,
    progress,
    chooseFile,
    previewFile,
    confirmImport,
    showStep: step => updateState({step}),
    updateOptions: changes =>
      updateState({options: {...state.options, ...changes}}),
  };
};
