import {useListLoansInfiniteQuery} from '@api/loansApi';
import {listLocallyReturnedLoans, listOpenLoans} from '@sync/queries/loans';
import {useLocalList, useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {prependLocalItems} from './prependLocalItems';
import {useLoanRequestList} from './Requests/useLoanRequestList';

/**
 * The list of one tab of Loans. Open records come from the working set, and closed ones from the server.
 * @returns {import('@utils/Hooks/useLists').ListState}
 */
export const useLoanList = ({tab, search, nowMs}) => {
  const openLoans = useLocalList(listOpenLoans, {
    search,
    dueBeforeMs: tab === 'overdue' ? nowMs : undefined,
  });
  const locallyReturnedLoans = useLocalQuery(listLocallyReturnedLoans, {
    search,
  });
  const requests = useLoanRequestList({search}, {skip: tab !== 'requests'});
  const returnedLoans = useServerList(
    useListLoansInfiniteQuery(
      {search, status: 'returned'},
      {skip: tab !== 'returned'},
    ),
  );

  if (tab === 'requests') {
    return requests;
  }
  return tab === 'returned'
    ? prependLocalItems(locallyReturnedLoans, returnedLoans)
    : openLoans;
};
