import {defineWriteEndpoint, serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {
  useSaveAssetMutation,
  useDeleteAssetMutation,
  useRestoreAssetMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    saveAsset: defineWriteEndpoint(
      builder,
      /** @param {{id?: string} & Schemas['PatchedAssetInputRequest']} asset */
      ({id, ...data}) =>
        id
          ? {method: 'PATCH', url: `/assets/${id}`, data}
          : {url: '/assets', data},
    ),
    /** Resolves to the archived asset if it has history, otherwise to null. */
    deleteAsset: defineWriteEndpoint(builder, id => ({
      method: 'DELETE',
      url: `/assets/${id}`,
    })),
    restoreAsset: defineWriteEndpoint(builder, id => ({
      url: `/assets/${id}/restore`,
    })),
  }),
});
