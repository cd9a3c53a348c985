import {useGetIssueQuery} from '@api/issuesApi';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';

/**
 * Resolution removes an issue from the working set. The server's copy of an open issue
 * is fetched too, so that its screen stays mounted when that happens.
 */
export const useIssue = id => {
  const localIssue = useLocalRecord('issue', id);
  const {
    data: serverIssue,
    error,
    refetch,
  } = useGetIssueQuery(id, {
    skip: localIssue === undefined || localIssue?.isUnsent,
  });
  const issue = localIssue ?? serverIssue;
  const asset = useLocalRecord('asset', issue?.assetId);
  return {issue, asset, error, refetch};
};
