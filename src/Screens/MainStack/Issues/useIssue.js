import {useGetIssueQuery} from '@api/issuesApi';
import {useClosableRecord} from '@utils/Hooks/useClosableRecord';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';

export const useIssue = id => {
  const {
    record: issue,
    error,
    refetch,
  } = useClosableRecord('issue', id, useGetIssueQuery);
  const asset = useLocalRecord('asset', issue?.assetId);
  return {issue, asset, error, refetch};
};
