import {useCallback} from 'react';
import {countAssignments, listAssignments} from '@sync/queries/assignments';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/** Both hooks run again each minute, so an assignment moves to Overdue without a connection. */

export const useAssignmentCounts = filters =>
  useLocalQuery(countAssignments, {...filters, nowMs: useCurrentMinute()});

export const useAssignmentList = filters => {
  const nowMs = useCurrentMinute();
  // `nowMs` stays out of `filters`, because a change of those returns the list to its first page.
  const runQuery = useCallback(
    (database, pageFilters, limit) =>
      listAssignments(database, {...pageFilters, nowMs}, limit),
    [nowMs],
  );
  return useLocalList(runQuery, filters);
};
