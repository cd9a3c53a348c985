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
  useGetSiteComparisonQuery,
  useListCountedAssetsInfiniteQuery,
  useListCountedAssignmentsInfiniteQuery,
  useListCountedInspectionsInfiniteQuery,
  useListCountedLoansInfiniteQuery,
  useListIdleAssetsInfiniteQuery,
  useListOutagesInfiniteQuery,
  useListResolvedIssuesInfiniteQuery,
  useListWriteOffsInfiniteQuery,
  useGetAssetLifecycleQuery,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    getPerformance: defineMetricsEndpoint(builder, '/performance'),
    getAnalytics: defineMetricsEndpoint(builder, '/analytics'),
    getSiteComparison: defineMetricsEndpoint(builder, '/analytics/sites'),
    listCountedAssets: defineListEndpoint(builder, '/analytics/assets'),
    listCountedAssignments: defineListEndpoint(
      builder,
      '/analytics/assignments',
    ),
    listCountedInspections: defineListEndpoint(
      builder,
      '/analytics/inspections',
    ),
    listCountedLoans: defineListEndpoint(builder, '/analytics/loans'),
    listIdleAssets: defineListEndpoint(builder, '/analytics/idle-assets'),
    listOutages: defineListEndpoint(builder, '/analytics/outages'),
    listResolvedIssues: defineListEndpoint(
      builder,
      '/analytics/resolved-issues',
    ),
    listWriteOffs: defineListEndpoint(builder, '/analytics/write-offs'),
    getAssetLifecycle: builder.query({
      query: id => `/assets/${id}/lifecycle`,
      providesTags: [HISTORY_TAG],
    }),
  }),
});
