import {useTranslation} from 'react-i18next';
import ReadinessCountsCard from '@components/Assets/ReadinessCountsCard';
import FindingBanners from '@components/Drafts/FindingBanners';
import TwoColumns from '@components/Layout/TwoColumns';
import SiteFilterChip from '@components/Lists/SiteFilterChip';
import {ROUTES} from '@constants/routeNames';
import {useOpenRoute} from '@navigations/RouteTableContext';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import OpenIssuesCard from '@screens/MainStack/Issues/OpenIssuesCard';
import LoansDueBackCard from '@screens/MainStack/Loans/LoansDueBackCard';
import ApprovedRequestsCard from '@screens/MainStack/Loans/Requests/ApprovedRequestsCard';
import RoundCard from '@screens/MainStack/Rounds/RoundCard';
import TodayShiftCard from '@screens/MainStack/Shifts/TodayShiftCard';
import StocktakeDraftsCard from '@screens/MainStack/Stocktakes/StocktakeDraftsCard';
import {buildAssigneeFilter} from '@sync/queries/assignments';
import AttentionCard from './AttentionCard';
import BlockedElsewhereCard from './BlockedElsewhereCard';
import CertificateSuggestionsCard from './CertificateSuggestionsCard';
import DraftsCard from './DraftsCard';
import DueAssignmentsCard from './DueAssignmentsCard';
import HomeMetrics from './HomeMetrics';
import SetupCard from './SetupCard';

/**
 * Staff see their own assignments. A Supervisor sees those of every user.
 * @param props.homeSite the result of `useHomeSite`, once it has loaded
 */
const HomeCards = ({homeSite}) => {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const user = useCurrentUser();
  const isSupervisor = useHasRole('supervisor');
  const isAdmin = useHasRole('admin');
  const assignee = isSupervisor ? undefined : buildAssigneeFilter(user);
  const {canChoose, siteId, storeSiteId} = homeSite;

  return (
    <>
      <FindingBanners />
      <TodayShiftCard />
      {canChoose && <SiteFilterChip siteId={siteId} onChange={storeSiteId} />}
      {siteId && <BlockedElsewhereCard siteId={siteId} />}
      <HomeMetrics siteId={siteId} assignee={assignee} />
      <TwoColumns
        start={
          <>
            <RoundCard />
            <DraftsCard />
            <StocktakeDraftsCard />
            {isAdmin && <SetupCard hasAssets />}
            {isSupervisor && <AttentionCard siteId={siteId} />}
            <DueAssignmentsCard siteId={siteId} assignee={assignee} />
          </>
        }
        end={
          <>
            <ApprovedRequestsCard />
            {isSupervisor && (
              <ReadinessCountsCard
                title={t('assets.readinessNow')}
                siteId={siteId}
              />
            )}
            {isSupervisor && <CertificateSuggestionsCard />}
            <LoansDueBackCard siteId={siteId} />
            <OpenIssuesCard
              siteId={siteId}
              onSeeAll={() => openRoute(ROUTES.ISSUES, {filters: {siteId}})}
            />
          </>
        }
      />
    </>
  );
};

export default HomeCards;
