import {useEffect, useMemo} from 'react';
import {useListShiftsInfiniteQuery} from '@api/shiftsApi';
import {useSyncEngine} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {isPeriodReplicated, listShifts} from '@sync/queries/shifts';
import {useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {getCalendarDate} from '@utils/periods';
import {getWeekPeriod} from './weeks';

const MAX_PAGE_SIZE = 200;

const listShiftsWithPeriod = async (database, period) => ({
  periodKey: JSON.stringify(period),
  shifts: await listShifts(database, period),
});

/** Returns undefined while a new period loads. The previous period's shifts would show as an empty week. */
const useLocalShifts = period => {
  const result = useLocalQuery(listShiftsWithPeriod, period);
  return result?.periodKey === JSON.stringify(period)
    ? result.shifts
    : undefined;
};

/** Reads the working set, or every page from the server for a period before it. */
const usePeriodShifts = period => {
  const {synchroniseNow} = useSyncEngine();
  const isReplicated = isPeriodReplicated(period.endsAfter);
  const localShifts = useLocalShifts(period);
  const {items, error, hasMore, loadMore, refreshItems} = useServerList(
    useListShiftsInfiniteQuery(
      {...period, pageSize: MAX_PAGE_SIZE},
      {skip: isReplicated},
    ),
  );

  useEffect(() => {
    if (!isReplicated && !error) {
      loadMore();
    }
  });

  return isReplicated
    ? {items: localShifts, refreshItems: synchroniseNow}
    : {items: hasMore ? undefined : items, error, refreshItems};
};

/**
 * Returns the shifts in and around `days` that match the filters, each with its `day` and `timeZone`.
 * @returns {import('@utils/Hooks/useLists').ListState}
 */
export const useWeekShifts = (days, {siteId, teamId, userId}) => {
  const sitesById = useLookup('site').byId;
  const usersById = useLookup('user').byId;
  const list = usePeriodShifts({...getWeekPeriod(days), userId});
  const items = useMemo(
    () =>
      list.items
        ?.filter(shift => !siteId || shift.siteId === siteId)
        .filter(
          shift => !teamId || usersById[shift.userId]?.teamIds.includes(teamId),
        )
        .map(shift => {
          const timeZone = sitesById[shift.siteId]?.timeZone;
          return {
            ...shift,
            timeZone,
            day: getCalendarDate(shift.start, timeZone),
          };
        }),
    [list.items, siteId, teamId, sitesById, usersById],
  );
  return {...list, items};
};
