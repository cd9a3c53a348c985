import {
  defineDetailEndpoint,
  defineListEndpoint,
  defineWriteEndpoint,
  serverApi,
} from './serverApi';

/** @typedef {import('./schema').components['schemas']['DataRequest']} DataRequest */
/** @typedef {import('./schema').components['schemas']['RetentionPreview']} RetentionPreview */

export const {
  useCloseDataRequestMutation,
  useCreateDataRequestMutation,
  useGetDataRequestQuery,
  useGetRetentionPreviewQuery,
  useListDataRequestsInfiniteQuery,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    listDataRequests: defineListEndpoint(builder, '/data-requests'),
    getDataRequest: defineDetailEndpoint(builder, '/data-requests'),
    createDataRequest: defineWriteEndpoint(builder, data => ({
      url: '/data-requests',
      data,
    })),
    /** `action` is `erase`, `complete`, `decline` or `withdraw`. */
    closeDataRequest: defineWriteEndpoint(builder, ({id, action, ...data}) => ({
      url: `/data-requests/${id}/${action}`,
      data,
    })),
    // Not HISTORY_TAG: counting years of records is too costly to repeat on every change.
    getRetentionPreview: builder.query({
      query: retentionYears => ({
        url: '/organisation/retention-preview',
        params: {retentionYears},
      }),
    }),
  }),
});
