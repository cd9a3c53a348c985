import {HISTORY_TAG, serverApi} from './serverApi';

export const {useGetReportSizeQuery} = serverApi.injectEndpoints({
  endpoints: builder => ({
    getReportSize: builder.query({
      query: ({type, ...params}) => ({url: `/reports/${type}/count`, params}),
      providesTags: [HISTORY_TAG],
    }),
  }),
});
