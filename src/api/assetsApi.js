import {
  defineDeleteEndpoint,
  defineSaveEndpoint,
  defineWriteEndpoint,
  serverApi,
} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {
  useSaveAssetMutation,
  useDeleteAssetMutation,
  useRestoreAssetMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    /** @param {{id?: string} & Schemas['PatchedAssetInputRequest']} asset */
    saveAsset: defineSaveEndpoint(builder, '/assets'),
    /** Resolves to the archived asset if it has history, otherwise to null. */
    deleteAsset: defineDeleteEndpoint(builder, '/assets'),
    restoreAsset: defineWriteEndpoint(builder, id => ({
      url: `/assets/${id}/restore`,
    })),
  }),
});
