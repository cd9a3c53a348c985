import {defineDetailEndpoint, defineListEndpoint, serverApi} from './serverApi';

/** @typedef {import('./schema').components['schemas']['Issue']} Issue */

export const {useListIssuesInfiniteQuery, useGetIssueQuery} =
  serverApi.injectEndpoints({
    endpoints: builder => ({
      listIssues: defineListEndpoint(builder, '/issues'),
      getIssue: defineDetailEndpoint(builder, '/issues'),
    }),
  });
