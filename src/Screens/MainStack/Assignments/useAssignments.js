import {countAssignments, listAssignments} from '@sync/queries/assignments';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useTimeDependentList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/** Both hooks run again each minute, so an assignment moves to Overdue without a connection. */

export const useAssignmentCounts = filters =>
  useLocalQuery(countAssignments, {...filters, nowMs: useCurrentMinute()});

export const useAssignmentList = filters =>
  useTimeDependentList(listAssignments, filters);
