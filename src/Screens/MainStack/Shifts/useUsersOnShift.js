import {useMemo} from 'react';
import {listShiftsAt} from '@sync/queries/shifts';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/**
 * @param {string | null} instant an ISO instant
 * @returns {Set<string>} the ids of the users who are on shift at `instant`
 */
export const useUsersOnShift = instant => {
  const shifts = useLocalQuery(listShiftsAt, instant);
  return useMemo(() => new Set(shifts?.map(shift => shift.userId)), [shifts]);
};
