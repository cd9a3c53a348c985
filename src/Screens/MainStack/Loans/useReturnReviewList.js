import {useListLoansInfiniteQuery} from '@api/loansApi';
import {useServerList} from '@utils/Hooks/useLists';

/** The loans that were returned with a lower score, and that no Supervisor has reviewed. */
export const useReturnReviewList = ({siteId, pageSize}) =>
  useServerList(
    useListLoansInfiniteQuery({needsReview: true, siteId, pageSize}),
  );
