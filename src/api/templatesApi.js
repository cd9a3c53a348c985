import {defineSaveEndpoint, defineWriteEndpoint, serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {
  useSaveTemplateMutation,
  useReviewTemplateMutation,
  useArchiveTemplateMutation,
  useRestoreTemplateMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    /** @param {{id?: string} & Schemas['PatchedTemplateEditRequest']} template */
    saveTemplate: defineSaveEndpoint(builder, '/templates'),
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
