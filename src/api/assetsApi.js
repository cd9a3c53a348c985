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
  useEditAssetsMutation,
  useArchiveAssetMutation,
  useArchiveAssetsMutation,
  useDeleteAssetMutation,
  useRestoreAssetMutation,
  useListMissingReportsInfiniteQuery,
  useMarkAssetFoundMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    /** @param {{id?: string} & Schemas['PatchedAssetEditRequest']} asset */
    saveAsset: defineSaveEndpoint(builder, '/assets'),
    /** Resolves to the archived asset if it has history, otherwise to null. */
    deleteAsset: defineDeleteEndpoint(builder, '/assets'),
    archiveAsset: defineWriteEndpoint(builder, ({id, reason}) => ({
      url: `/assets/${id}/archive`,
      data: {reason},
    })),
    /** @param {Schemas['BulkAssetEditRequest']} data */
    editAssets: defineWriteEndpoint(builder, data => ({
      url: '/assets/bulk-edit',
      data,
    })),
    /** @param {Schemas['BulkAssetArchiveRequest']} data */
    archiveAssets: defineWriteEndpoint(builder, data => ({
      url: '/assets/bulk-archive',
      data,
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
