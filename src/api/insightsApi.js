import {defineListEndpoint, HISTORY_TAG, serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** Its argument is `{startDate, endDate, siteId?, teamId?}`. */
const defineMetricsEndpoint = (builder, url) =>
  builder.query({
    query: params => ({url, params}),
    providesTags: [HISTORY_TAG],
  });

export const {
  useGetPerformanceQuery,
  useGetAnalyticsQuery,
  useListIdleAssetsInfiniteQuery,
  useGetAssetLifecycleQuery,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    getPerformance: defineMetricsEndpoint(builder, '/performance'),
    getAnalytics: defineMetricsEndpoint(builder, '/analytics'),
    listIdleAssets: defineListEndpoint(builder, '/analytics/idle-assets'),
    getAssetLifecycle: builder.query({
      query: id => `/assets/${id}/lifecycle`,
      providesTags: [HISTORY_TAG],
    }),
  }),
});
