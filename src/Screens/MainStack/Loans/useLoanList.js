import {
  useListLoanRequestsInfiniteQuery,
  useListLoansInfiniteQuery,
} from '@api/loansApi';
import {
  listLocallyReturnedLoans,
  listOpenLoanRequests,
  listOpenLoans,
} from '@sync/queries/loans';
import {useLocalList, useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {isRequestOpen} from '@domain/loanRules';
import {prependLocalItems} from './prependLocalItems';

/**
 * The list of one tab of Loans. Open records come from the working set, and closed ones from the server.
 * @returns {import('@utils/Hooks/useLists').ListState}
 */
export const useLoanList = ({tab, search, nowMs}) => {
  const openLoans = useLocalList(listOpenLoans, {
    search,
    dueBeforeMs: tab === 'overdue' ? nowMs : undefined,
  });
  const openRequests = useLocalQuery(listOpenLoanRequests, {search});
  const locallyReturnedLoans = useLocalQuery(listLocallyReturnedLoans, {
    search,
  });
  const requests = useServerList(
    useListLoanRequestsInfiniteQuery({search}, {skip: tab !== 'requests'}),
  );
  const returnedLoans = useServerList(
    useListLoansInfiniteQuery(
      {search, status: 'returned'},
      {skip: tab !== 'returned'},
    ),
  );

  if (tab === 'requests') {
    const closedRequests = requests.items?.filter(item => !isRequestOpen(item));
    return prependLocalItems(openRequests, {
      ...requests,
      items: closedRequests,
    });
  }
  return tab === 'returned'
    ? prependLocalItems(locallyReturnedLoans, returnedLoans)
    : openLoans;
};
