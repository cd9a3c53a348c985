import {useState} from 'react';
import {usePlatformServices} from '@providers/RuntimeContext';
import {AppError} from '@utils/AppError';
import {buildColumnMapping, chooseField} from './columnChoices';
import {getNextStep} from './importSteps';
import {useImportRequests} from './useImportRequests';

/** The server enforces the same limit. */
const MAX_FILE_BYTES = 10 * 1024 * 1024;
const INITIAL_STATE = {step: 'file', options: {}, columnChoices: {}};
/** These options refer to particular rows, so they do not apply to another file or sheet. */
const NO_ROW_OPTIONS = {
  duplicateDecisions: undefined,
  skipInvalidRows: undefined,
};

/** Going on from the values step also accepts the default site for each value that was left on it. */
const buildSiteMapping = ({result, options}) => ({
  ...Object.fromEntries(
    result.siteValues.map(({value, siteId}) => [value, siteId]),
  ),
  ...options.siteMapping,
});

/**
 * The state of an import. `step` is file, columns, values, review or done, and `result` is the last response.
 * The server stores nothing between dry runs, so every request uploads the file again.
 */
export const useFileImport = kind => {
  const {documentPicker} = usePlatformServices();
  const {progress, sendFile, pullImportedRows, clearProgress} =
    useImportRequests(kind);
  const [state, setState] = useState(INITIAL_STATE);
  const updateState = changes =>
    setState(previous => ({...previous, error: null, ...changes}));

  /** Applies the state changes that `operation` resolves to, or stores its error. */
  const runOperation = async operation => {
    try {
      updateState(await operation());
    } catch (error) {
      updateState({error});
    } finally {
      clearProgress();
    }
  };

  /** Reads the columns of `file`. One that cannot be decoded is kept, so that the user can choose an encoding. */
  const readFile = async (file, optionChanges) => {
    const options = {...state.options, ...NO_ROW_OPTIONS, ...optionChanges};
    try {
      const result = await sendFile(file, {...options, dryRun: true});
      return {step: 'columns', file, options, result};
    } catch (error) {
      if (error.code === 'import_encoding_invalid') {
        return {step: 'file', file, options, result: null, error};
      }
      throw error;
    }
  };

  const chooseFile = () =>
    runOperation(async () => {
      const file = await documentPicker.pickSpreadsheet();
      if (!file) {
        return {error: state.error};
      }
      if (file.size > MAX_FILE_BYTES) {
        throw new AppError(
          'import_file_too_large',
          `The file has ${file.size} bytes; the limit is ${MAX_FILE_BYTES}.`,
        );
      }
      const changes = await readFile(file, {sheetName: undefined});
      const hasChosenSheet = changes.result?.sheetNames.includes(
        state.options.sheetName,
      );
      return hasChosenSheet ? readFile(file) : changes;
    });

  const sendWithColumnChoices = options =>
    sendFile(state.file, {
      ...options,
      hasHeader: state.result.hasHeader,
      columnMapping: buildColumnMapping(state.result, state.columnChoices),
    });

  const runDryRun = async optionChanges => {
    const options = {...state.options, ...optionChanges};
    const result = await sendWithColumnChoices({...options, dryRun: true});
    return {options, result, isResultStale: false};
  };

  const showNextStep = () =>
    runOperation(async () => {
      const changes = await runDryRun(
        state.step === 'values' && {siteMapping: buildSiteMapping(state)},
      );
      return {...changes, step: getNextStep({...state, ...changes, kind})};
    });

  const confirmImport = () =>
    runOperation(async () => {
      const result = await sendWithColumnChoices(state.options);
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
    showNextStep,
    confirmImport,
    /** For options that change which columns and rows the file has. */
    rereadFile: changes => runOperation(() => readFile(state.file, changes)),
    updatePreview: changes => runOperation(() => runDryRun(changes)),
    showStep: step => updateState({step}),
    updateOptions: changes =>
      updateState({
        options: {...state.options, ...changes},
        isResultStale: true,
      }),
    chooseColumnField: (columnIndex, fieldName) =>
      updateState({
        columnChoices: chooseField(
          state.result,
          state.columnChoices,
          columnIndex,
          fieldName,
        ),
        options: {...state.options, ...NO_ROW_OPTIONS},
      }),
  };
};
