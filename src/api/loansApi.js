import {
  defineDetailEndpoint,
  defineListEndpoint,
  defineWriteEndpoint,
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
  useSettleLoanMutation,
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
    settleLoan: defineActionEndpoint(builder, '/loans', 'settle'),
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
