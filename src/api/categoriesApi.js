import {
  defineDeleteEndpoint,
  defineSaveEndpoint,
  defineWriteEndpoint,
  HISTORY_TAG,
  serverApi,
} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {
  useSaveCategoryMutation,
  useDeleteCategoryMutation,
  usePreviewCategoryMutation,
  useMergeCategoryMutation,
  useGetMergePreviewQuery,
  useListStarterCategoriesQuery,
  useAddStarterCategoriesMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    /** @param {{id?: string} & Schemas['PatchedCategoryEditRequest']} category */
    saveCategory: defineSaveEndpoint(builder, '/categories'),
    deleteCategory: defineDeleteEndpoint(builder, '/categories'),
    /** @returns {Schemas['CategoryPreview']} */
    previewCategory: builder.mutation({
      query: ({id, schedules}) => ({
        method: 'POST',
        url: `/categories/${id}/preview`,
        data: {schedules},
        isReadOnly: true,
      }),
    }),
    /** Resolves to the target. */
    mergeCategory: defineWriteEndpoint(builder, ({id, targetCategoryId}) => ({
      url: `/categories/${id}/merge`,
      data: {targetCategoryId},
    })),
    /** @returns {Schemas['MergePreview']} */
    getMergePreview: builder.query({
      query: ({id, targetCategoryId}) => ({
        url: `/categories/${id}/merge-preview`,
        params: {targetCategoryId},
      }),
    }),
    /** @returns {Schemas['StarterCategory'][]} those that can still be added */
    listStarterCategories: builder.query({
      query: () => '/categories/starters',
      providesTags: [HISTORY_TAG],
    }),
    addStarterCategories: defineWriteEndpoint(builder, names => ({
      url: '/categories/starters',
      data: {names},
    })),
  }),
});
