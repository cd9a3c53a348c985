import {
  defineDetailEndpoint,
  defineListEndpoint,
  defineWriteEndpoint,
  serverApi,
} from './serverApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const {
  useListIssuesInfiniteQuery,
  useGetIssueQuery,
  useAcknowledgeIssueMutation,
  useResolveIssueMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    listIssues: defineListEndpoint(builder, '/issues'),
    getIssue: defineDetailEndpoint(builder, '/issues'),
    acknowledgeIssue: defineWriteEndpoint(builder, id => ({
      url: `/issues/${id}/acknowledge`,
    })),
    resolveIssue: defineWriteEndpoint(
      builder,
      /** @param {{id: string} & Schemas['ResolutionRequest']} resolution */
      ({id, ...data}) => ({url: `/issues/${id}/resolve`, data}),
    ),
  }),
});
