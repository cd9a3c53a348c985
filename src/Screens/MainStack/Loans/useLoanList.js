import {useListLoansInfiniteQuery} from '@api/loansApi';
import {listLocallyReturnedLoans, listOpenLoans} from '@sync/queries/loans';
import {useLocalList, useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {prependLocalItems} from './prependLocalItems';
import {useLoanRequestList} from './Requests/useLoanRequestList';

/** Returns those of `filters` that apply to every tab. */
export const selectCommonFilters = ({search, siteId}) => ({search, siteId});

/**
 * The list of one tab of Loans. Open records come from the working set, and closed ones from the server.
 * @returns {import('@utils/Hooks/useLists').ListState}
 */
export const useLoanList = ({tab, filters, nowMs}) => {
  const commonFilters = selectCommonFilters(filters);
  const openLoans = useLocalList(listOpenLoans, {
    ...filters,
    dueBeforeMs: tab === 'overdue' ? nowMs : undefined,
  });
  const locallyReturnedLoans = useLocalQuery(
    listLocallyReturnedLoans,
    commonFilters,
  );
  const requests = useLoanRequestList(filters, {skip: tab !== 'requests'});
  const returnedLoans = useServerList(
    useListLoansInfiniteQuery(
      {...commonFilters, status: 'returned'},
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
