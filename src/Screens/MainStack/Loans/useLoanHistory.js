import {useListLoansInfiniteQuery} from '@api/loansApi';
import {listLocallyReturnedLoans, listOpenLoans} from '@sync/queries/loans';
import {useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {prependLocalItems} from './prependLocalItems';

/**
 * Every loan that matches `filters`, the open ones first.
 * @param {{assetId?: string, borrowerUserId?: string}} filters
 * @returns {import('@utils/Hooks/useLists').ListState}
 */
export const useLoanHistory = filters => {
  const openLoans = useLocalQuery(listOpenLoans, filters) ?? [];
  const locallyReturnedLoans =
    useLocalQuery(listLocallyReturnedLoans, filters) ?? [];
  const serverList = useServerList(useListLoansInfiniteQuery(filters));
  return prependLocalItems([...openLoans, ...locallyReturnedLoans], serverList);
};
