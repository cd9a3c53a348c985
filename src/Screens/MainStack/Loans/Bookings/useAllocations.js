import {listAllocations} from '@domain/bookings';
import {getOpenLoanRecords} from '@sync/queries/bookings';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/** See `listAllocations`. */
export const useAllocations = asset => {
  const {loans = [], loanRequests = []} =
    useLocalQuery(getOpenLoanRecords, asset.id) ?? {};
  return listAllocations(asset, {loans, loanRequests, at: useCurrentMinute()});
};
