import {
  defineListEndpoint,
  defineWriteEndpoint,
  HISTORY_TAG,
  serverApi,
} from './serverApi';

export const {
  useGetLoanConflictQuery,
  useListMissingReportsInfiniteQuery,
  useMarkAssetFoundMutation,
  useReviewReturnMutation,
  useWriteOffLoanMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    getLoanConflict: builder.query({
      query: id => `/loans/${id}/conflict`,
      providesTags: [HISTORY_TAG],
    }),
    listMissingReports: defineListEndpoint(builder, '/missing-reports'),
    markAssetFound: defineWriteEndpoint(builder, id => ({
      url: `/assets/${id}/found`,
    })),
    reviewReturn: defineWriteEndpoint(builder, id => ({
      url: `/loans/${id}/review`,
    })),
    writeOffLoan: defineWriteEndpoint(builder, ({id, ...data}) => ({
      url: `/loans/${id}/write-off`,
      data,
    })),
  }),
});
