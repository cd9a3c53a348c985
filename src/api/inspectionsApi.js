import {
  defineDetailEndpoint,
  defineListEndpoint,
  defineWriteEndpoint,
  serverApi,
} from './serverApi';

/** @typedef {import('./schema').components['schemas']['Inspection']} Inspection */

export const {
  useListInspectionsInfiniteQuery,
  useGetInspectionQuery,
  useReviewInspectionMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    listInspections: defineListEndpoint(builder, '/inspections'),
    getInspection: defineDetailEndpoint(builder, '/inspections'),
    reviewInspection: defineWriteEndpoint(builder, ({id, isRejected}) => ({
      url: `/inspections/${id}/review`,
      data: {isRejected},
    })),
  }),
});
