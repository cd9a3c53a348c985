import FindingBanners from '@components/Drafts/FindingBanners';
import TwoColumns from '@components/Layout/TwoColumns';
import Skeleton from '@components/States/Skeleton';
import {ROUTES} from '@constants/routeNames';
import {useOpenRoute} from '@navigations/RouteTableContext';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import {useAssignmentCounts} from '@screens/MainStack/Assignments/useAssignments';
import OpenIssuesCard from '@screens/MainStack/Issues/OpenIssuesCard';
import LoansDueBackCard from '@screens/MainStack/Loans/LoansDueBackCard';
import ApprovedRequestsCard from '@screens/MainStack/Loans/Requests/ApprovedRequestsCard';
import TodayShiftCard from '@screens/MainStack/Shifts/TodayShiftCard';
import {buildAssigneeFilter} from '@sync/queries/assignments';
import AttentionCard from './AttentionCard';
import DraftsCard from './DraftsCard';
import DueAssignmentsCard from './DueAssignmentsCard';
import HomeMetrics from './HomeMetrics';
import SetupCard from './SetupCard';

/** Staff see their own checks and a Supervisor everyone's. */
const HomeCards = () => {
  const openRoute = useOpenRoute();
  const user = useCurrentUser();
  const isSupervisor = useHasRole('supervisor');
  const isAdmin = useHasRole('admin');
  const filters = isSupervisor ? {} : {assignee: buildAssigneeFilter(user)};
  const counts = useAssignmentCounts(filters);
  if (!counts) {
    return <Skeleton />;
  }

  return (
    <>
      <FindingBanners />
      <TodayShiftCard />
      <HomeMetrics checkCounts={counts} />
      <TwoColumns
        start={
          <>
            <DraftsCard />
            {isAdmin && (
              <SetupCard
                hasAssets
                hasAssignedCheck={counts.total > counts.unassigned}
              />
            )}
            {isSupervisor && (
              <AttentionCard unassignedCount={counts.unassigned} />
            )}
            <DueAssignmentsCard filters={filters} />
          </>
        }
        end={
          <>
            <ApprovedRequestsCard />
            <LoansDueBackCard />
            <OpenIssuesCard onSeeAll={() => openRoute(ROUTES.ISSUES)} />
          </>
        }
      />
    </>
  );
};

export default HomeCards;
