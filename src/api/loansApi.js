import {
  defineDetailEndpoint,
  defineListEndpoint,
  defineWriteEndpoint,
  HISTORY_TAG,
  serverApi,
} from './serverApi';

/** @typedef {import('./schema').components['schemas']['Loan']} Loan */
/** @typedef {import('./schema').components['schemas']['LoanRequest']} LoanRequest */

const defineActionEndpoint = (builder, url, action) =>
  defineWriteEndpoint(builder, ({id, ...data}) => ({
    url: `${url}/${id}/${action}`,
    data,
  }));

export const {
  useListLoansInfiniteQuery,
  useGetLoanQuery,
  useExtendLoanMutation,
  useGetLoanConflictQuery,
  useSettleLoanMutation,
  useReviewReturnMutation,
  useWriteOffLoanMutation,
  useListAvailableAssetsQuery,
  useListLoanRequestsInfiniteQuery,
  useGetLoanRequestQuery,
  useRequestLoanMutation,
  useApproveLoanRequestMutation,
  useDeclineLoanRequestMutation,
  useCancelLoanRequestMutation,
} = serverApi.injectEndpoints({
  endpoints: builder => ({
    listLoans: defineListEndpoint(builder, '/loans'),
    getLoan: defineDetailEndpoint(builder, '/loans'),
    extendLoan: defineActionEndpoint(builder, '/loans', 'extend'),
    getLoanConflict: builder.query({
      query: id => `/loans/${id}/conflict`,
      providesTags: [HISTORY_TAG],
    }),
    settleLoan: defineActionEndpoint(builder, '/loans', 'settle'),
    reviewReturn: defineActionEndpoint(builder, '/loans', 'review'),
    writeOffLoan: defineActionEndpoint(builder, '/loans', 'write-off'),
    listAvailableAssets: builder.query({
      query: params => ({url: '/available-assets', params}),
      transformResponse: page => page.results,
      providesTags: [HISTORY_TAG],
    }),
    listLoanRequests: defineListEndpoint(builder, '/loan-requests'),
    getLoanRequest: defineDetailEndpoint(builder, '/loan-requests'),
    requestLoan: defineWriteEndpoint(builder, data => ({
      url: '/loan-requests',
      data,
    })),
    approveLoanRequest: defineActionEndpoint(
      builder,
      '/loan-requests',
      'approve',
    ),
    declineLoanRequest: defineActionEndpoint(
      builder,
      '/loan-requests',
      'decline',
    ),
    cancelLoanRequest: defineActionEndpoint(
      builder,
      '/loan-requests',
      'cancel',
    ),
  }),
});
