import moment from 'moment';
import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {listShifts} from '@sync/queries/shifts';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {findTodayShift, getShiftPhase} from './shiftTimes';

/** Returns the signed-in user's `{shift, site, phase}` for today, or undefined. */
export const useTodayShift = () => {
  const nowMs = useCurrentMinute();
  const sitesById = useLookup('site').byId;
  const nearbyShifts = useLocalQuery(listShifts, {
    userId: useCurrentUser().id,
    endsAfter: moment(nowMs).startOf('day').subtract(2, 'days'),
    startsBefore: moment(nowMs).endOf('day').add(2, 'days'),
  });
  const shift = findTodayShift(nearbyShifts ?? [], sitesById, nowMs);

  return (
    shift && {
      shift,
      site: sitesById[shift.siteId],
      phase: getShiftPhase(shift, nowMs),
    }
  );
};
