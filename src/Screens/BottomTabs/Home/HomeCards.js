import {useTranslation} from 'react-i18next';
import ReadinessCountsCard from '@components/Assets/ReadinessCountsCard';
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
import RoundCard from '@screens/MainStack/Rounds/RoundCard';
import TodayShiftCard from '@screens/MainStack/Shifts/TodayShiftCard';
import StocktakeDraftsCard from '@screens/MainStack/Stocktakes/StocktakeDraftsCard';
import {buildAssigneeFilter} from '@sync/queries/assignments';
import AttentionCard from './AttentionCard';
import CertificateSuggestionsCard from './CertificateSuggestionsCard';
import DraftsCard from './DraftsCard';
import DueAssignmentsCard from './DueAssignmentsCard';
import HomeMetrics from './HomeMetrics';
import SetupCard from './SetupCard';

/** Staff see their own assignments. A Supervisor sees those of every user. */
const HomeCards = () => {
  const {t} = useTranslation();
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
      <HomeMetrics assignmentCounts={counts} />
      <TwoColumns
        start={
          <>
            <RoundCard />
            <DraftsCard />
            <StocktakeDraftsCard />
            {isAdmin && (
              <SetupCard
                hasAssets
                hasAnyAssignee={counts.total > counts.unassigned}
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
            {isSupervisor && (
              <ReadinessCountsCard title={t('assets.readinessNow')} />
            )}
            {isSupervisor && <CertificateSuggestionsCard />}
            <LoansDueBackCard />
            <OpenIssuesCard onSeeAll={() => openRoute(ROUTES.ISSUES)} />
          </>
        }
      />
    </>
  );
};

export default HomeCards;
