import {HISTORY_TAG, serverApi} from './serverApi';

export const {useListAvailableAssetsQuery} = serverApi.injectEndpoints({
  endpoints: builder => ({
    listAvailableAssets: builder.query({
      query: params => ({url: '/available-assets', params}),
      transformResponse: page => page.results,
      providesTags: [HISTORY_TAG],
    }),
  }),
});
