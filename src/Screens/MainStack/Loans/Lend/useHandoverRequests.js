import {useState} from 'react';
import {isCollectable, isInGracePeriod} from '@domain/bookings';
import {getRequestState} from '@domain/loanRules';
import {useHasRole} from '@providers/AccountContext';
import {listBookingRequests} from '@sync/queries/bookings';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';

/** The requests in the booking of `requestId` that the user can hand over or collect now. Undefined while loading. */
export const useHandoverRequests = requestId => {
  const isSupervisor = useHasRole('supervisor');
  const storedRequests = useLocalQuery(listBookingRequests, requestId);
  const [requests, setRequests] = useState(storedRequests);
  const timeZone = useSiteTimeZone(requests?.[0]?.siteId);
  useCurrentMinute();

  // An expired request leaves the working set, so its last copy is kept for the grace period.
  const keepsLastCopy =
    storedRequests?.length === 0 && requests?.some(isInGracePeriod);
  if (requests !== storedRequests && !keepsLastCopy) {
    setRequests(storedRequests);
  }

  const isCurrent = request =>
    isSupervisor
      ? getRequestState(request) === 'approved'
      : isCollectable(request, timeZone);
  return requests?.filter(
    request => isCurrent(request) || isInGracePeriod(request),
  );
};
