import {serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

const IMPORT_TIMEOUT_MS = 300000;

/**
 * @param {'assets' | 'shifts' | 'users'} request.kind
 * @param request.options the other multipart fields; an empty one is left out
 * @returns {Promise<Schemas['AssetImportResult'] | Schemas['ShiftImportResult'] | Schemas['UserImportResult']>}
 */
export const sendImportFile = (
  httpClient,
  {kind, filePart, options, onUploadProgress, onWaitStart},
) => {
  const data = new FormData();
  data.append('file', filePart);
  Object.entries(options)
    .filter(([, value]) => value || value === false)
    .forEach(([name, value]) =>
      data.append(
        name,
        typeof value === 'string' ? value : JSON.stringify(value),
      ),
    );
  return httpClient.sendRequest({
    method: 'POST',
    url: `/${kind}/import`,
    data,
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({progress = 0}) => onUploadProgress(progress),
    onWaitStart,
  });
};

export const {useGetImportProgressQuery} = serverApi.injectEndpoints({
  endpoints: builder => ({
    getImportProgress: builder.query({
      query: progressId => ({url: '/imports/progress', params: {progressId}}),
      /** @param {Schemas['ImportProgress']} progress */
      transformResponse: ({stage, rowCount, completedRowCount}) =>
        rowCount
          ? {stage, rowCount, fraction: completedRowCount / rowCount}
          : {stage: 'reading'},
    }),
  }),
});
