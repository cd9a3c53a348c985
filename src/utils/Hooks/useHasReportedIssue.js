import {listSubmittedRecords} from '@sync/queries/outbox';
import {useLocalQuery} from './useLocalQuery';

/** True if this user has reported an issue with `assetId` on this device at or after the ISO instant `startAt`. */
export const useHasReportedIssue = (assetId, startAt) => {
  const ownIssues =
    useLocalQuery(listSubmittedRecords, 'issue', 'assetId', assetId) ?? [];
  return ownIssues.some(
    ({reportedAt}) => Date.parse(reportedAt) >= Date.parse(startAt),
  );
};
