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
  useAcceptReadingMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    listInspections: defineListEndpoint(builder, '/inspections'),
    getInspection: defineDetailEndpoint(builder, '/inspections'),
    reviewInspection: defineWriteEndpoint(builder, ({id, isRejected}) => ({
      url: `/inspections/${id}/review`,
      data: {isRejected},
    })),
    acceptReading: defineWriteEndpoint(builder, ({id, acceptance}) => ({
      url: `/inspections/${id}/accept-reading`,
      data: {acceptance},
    })),
  }),
});
