import {useGetIssueQuery} from '@api/issuesApi';
import {useClosableRecord} from '@utils/Hooks/useClosableRecord';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {getCalendarDate} from '@utils/periods';

/** The returned `issue` also has `isBlocking` if it is a timed defect that was open after its date. */
export const useIssue = id => {
  const {
    record: issue,
    error,
    refetch,
  } = useClosableRecord('issue', id, useGetIssueQuery);
  const asset = useLocalRecord('asset', issue?.assetId);
  const timeZone = useSiteTimeZone(asset?.siteId);
  const nowMs = useCurrentMinute();
  const isLate =
    Boolean(issue?.fixBy) &&
    issue.fixBy < getCalendarDate(issue.resolvedAt ?? nowMs, timeZone);
  return {
    issue: isLate ? {...issue, isBlocking: true} : issue,
    asset,
    error,
    refetch,
  };
};
