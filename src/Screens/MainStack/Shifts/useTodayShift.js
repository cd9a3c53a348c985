import moment from 'moment';
import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {listShifts} from '@sync/queries/shifts';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {findTodayShift, getShiftPhase, startsToday} from './shiftTimes';

/** Returns the signed-in user's `{shift, site, phase}` for today, or undefined. `phase` may also be `tomorrow`. */
export const useTodayShift = () => {
  const nowMs = useCurrentMinute();
  const sitesById = useLookup('site').byId;
  const nearbyShifts = useLocalQuery(listShifts, {
    userId: useCurrentUser().id,
    endsAfter: moment(nowMs).startOf('day').subtract(2, 'days'),
    startsBefore: moment(nowMs).endOf('day').add(2, 'days'),
  });
  const shift = findTodayShift(nearbyShifts ?? [], sitesById, nowMs);
  if (!shift) {
    return undefined;
  }

  const site = sitesById[shift.siteId];
  const phase = getShiftPhase(shift, nowMs);
  const isTomorrow =
    phase === 'upcoming' && !startsToday(shift, site?.timeZone, nowMs);
  return {shift, site, phase: isTomorrow ? 'tomorrow' : phase};
};
