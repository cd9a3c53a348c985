import {defineListEndpoint, serverApi} from './serverApi';

export const {useListAuditEntriesInfiniteQuery, useLazyVerifyChainStepQuery} =
  serverApi.injectEndpoints({
    endpoints: builder => ({
      listAuditEntries: defineListEndpoint(builder, '/audit-entries'),
      verifyChainStep: builder.query({
        query: params => ({url: '/audit-entries/verify', params}),
      }),
    }),
  });
