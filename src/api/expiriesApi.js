import {HISTORY_TAG, serverApi} from './serverApi';

export const {useGetCertificateExpiriesQuery} = serverApi.injectEndpoints({
  endpoints: builder => ({
    getCertificateExpiries: builder.query({
      query: params => ({url: '/certificate-expiries', params}),
      providesTags: [HISTORY_TAG],
    }),
  }),
});
