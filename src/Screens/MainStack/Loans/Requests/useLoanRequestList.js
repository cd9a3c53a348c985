import {useListLoanRequestsInfiniteQuery} from '@api/loansApi';
import {isRequestOpen} from '@domain/loanRules';
import {useSyncEngine} from '@providers/AccountContext';
import {listOpenLoanRequests} from '@sync/queries/loans';
import {useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {prependLocalItems} from '../prependLocalItems';

/**
 * The open requests from the working set, then the closed ones from the server.
 * @param {{search?: string, borrowerUserId?: string, siteId?: string, isUndecided?: boolean}} filters
 * @returns {import('@utils/Hooks/useLists').ListState}
 */
export const useLoanRequestList = (filters, {skip} = {}) => {
  const {synchroniseNow} = useSyncEngine();
  const openRequests = useLocalQuery(listOpenLoanRequests, filters);
  const serverList = useServerList(
    useListLoanRequestsInfiniteQuery(filters, {
      skip: skip || filters.isUndecided,
    }),
  );
  if (filters.isUndecided) {
    return {items: openRequests, refreshItems: synchroniseNow};
  }
  return prependLocalItems(openRequests, {
    ...serverList,
    items: serverList.items?.filter(item => !isRequestOpen(item)),
  });
};
