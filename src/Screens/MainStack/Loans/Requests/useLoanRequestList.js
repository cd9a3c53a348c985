import {useListLoanRequestsInfiniteQuery} from '@api/loansApi';
import {isRequestOpen} from '@domain/loanRules';
import {listOpenLoanRequests} from '@sync/queries/loans';
import {useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {prependLocalItems} from '../prependLocalItems';

/**
 * The open requests from the working set, then the closed ones from the server.
 * @param {{search?: string, borrowerUserId?: string}} filters
 * @returns {import('@utils/Hooks/useLists').ListState}
 */
export const useLoanRequestList = (filters, queryOptions) => {
  const openRequests = useLocalQuery(listOpenLoanRequests, filters);
  const serverList = useServerList(
    useListLoanRequestsInfiniteQuery(filters, queryOptions),
  );
  return prependLocalItems(openRequests, {
    ...serverList,
    items: serverList.items?.filter(item => !isRequestOpen(item)),
  });
};
