import {defineListEndpoint, serverApi} from './serverApi';

const VERIFICATION_STEP_TIMEOUT_MS = 120000;

export const {useListAuditEntriesInfiniteQuery, useLazyVerifyStepQuery} =
  serverApi.injectEndpoints({
    endpoints: builder => ({
      listAuditEntries: defineListEndpoint(builder, '/audit-entries'),
      verifyStep: builder.query({
        query: params => ({
          url: '/audit-entries/verify',
          params,
          timeout: VERIFICATION_STEP_TIMEOUT_MS,
        }),
      }),
    }),
  });
