import {describeReservation} from '@domain/bookings';
import {describeBlock} from '@domain/loanRules';
import {listRestrictions} from '@domain/restrictions';
import {listRecordsByIds} from '@sync/queries/records';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useUserStates} from '@utils/Hooks/useUserRestrictions';

/** Returns, by asset id, why each of `bookingRequests` cannot be approved, or undefined if it can. */
export const useApprovalRefusals = (loanRequest, bookingRequests) => {
  const assetIds = bookingRequests.map(request => request.assetId);
  const assets = useLocalQuery(listRecordsByIds, 'asset', assetIds) ?? [];
  const getUserState = useUserStates();
  const nowMs = useCurrentMinute();
  const period = {startAt: loanRequest.startAt, dueAt: loanRequest.dueAt};

  const describeRefusal = asset => {
    const user = getUserState(asset, loanRequest.borrowerUserId);
    return (
      describeBlock(asset, listRestrictions(asset, {at: nowMs, user}), user) ??
      describeReservation(asset, {period, nowMs, timeZone: user.timeZone})
    );
  };
  return Object.fromEntries(
    assets.map(asset => [asset.id, describeRefusal(asset)]),
  );
};
