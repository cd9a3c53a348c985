import {useListInspectionsInfiniteQuery} from '@api/inspectionsApi';
import {useServerList} from '@utils/Hooks/useLists';

/** The failed, unverified and flagged inspections that no Supervisor has reviewed. */
export const useReviewList = ({siteId, pageSize}) =>
  useServerList(
    useListInspectionsInfiniteQuery({needsReview: true, siteId, pageSize}),
  );
