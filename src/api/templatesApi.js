import {defineWriteEndpoint, serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {
  useSaveTemplateMutation,
  useReviewTemplateMutation,
  useArchiveTemplateMutation,
  useRestoreTemplateMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    saveTemplate: defineWriteEndpoint(
      builder,
      /** @param {{id?: string} & Schemas['PatchedTemplateEditRequest']} template */
      ({id, ...data}) =>
        id
          ? {method: 'PATCH', url: `/templates/${id}`, data}
          : {url: '/templates', data},
    ),
    reviewTemplate: defineWriteEndpoint(builder, id => ({
      url: `/templates/${id}/review`,
    })),
    archiveTemplate: defineWriteEndpoint(builder, id => ({
      url: `/templates/${id}/archive`,
    })),
    restoreTemplate: defineWriteEndpoint(builder, id => ({
      url: `/templates/${id}/restore`,
    })),
  }),
});
