import {
  defineDeleteEndpoint,
  defineListEndpoint,
  defineSaveEndpoint,
  defineWriteEndpoint,
  serverApi,
} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {
  useSaveAssetMutation,
  useArchiveAssetMutation,
  useDeleteAssetMutation,
  useRestoreAssetMutation,
  useListMissingReportsInfiniteQuery,
  useMarkAssetFoundMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    /** @param {{id?: string} & Schemas['PatchedAssetInputRequest']} asset */
    saveAsset: defineSaveEndpoint(builder, '/assets'),
    /** Resolves to the archived asset if it has history, otherwise to null. */
    deleteAsset: defineDeleteEndpoint(builder, '/assets'),
    archiveAsset: defineWriteEndpoint(builder, ({id, reason}) => ({
      url: `/assets/${id}/archive`,
      data: {reason},
    })),
    restoreAsset: defineWriteEndpoint(builder, id => ({
      url: `/assets/${id}/restore`,
    })),
    listMissingReports: defineListEndpoint(builder, '/missing-reports'),
    markAssetFound: defineWriteEndpoint(builder, id => ({
      url: `/assets/${id}/found`,
    })),
  }),
});
