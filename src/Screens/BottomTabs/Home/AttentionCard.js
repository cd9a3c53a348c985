import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import {ROUTES} from '@constants/routeNames';
import {useOpenRoute} from '@navigations/RouteTableContext';
import {useCurrentUser} from '@providers/AccountContext';
import {useAssignmentCounts} from '@screens/MainStack/Assignments/useAssignments';
import {INSPECTION_REVIEW_ROUTE} from '@screens/MainStack/Inspections/routeNames';
import {useReviewList} from '@screens/MainStack/Inspections/useReviewList';
import {LOAN_ROUTES} from '@screens/MainStack/Loans/routeNames';
import {useReturnReviewList} from '@screens/MainStack/Loans/useReturnReviewList';
import {
  buildAssigneeFilter,
  countOpenAssignments,
} from '@sync/queries/assignments';
import {countOpenLoanRequests, countOpenLoans} from '@sync/queries/loans';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

const REVIEW_PAGE_SIZE = 10;

/** The work that waits for a Supervisor. It renders nothing if there is none. `siteId` does not apply to their own assignments. */
const AttentionCard = ({siteId}) => {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const ownCounts = useAssignmentCounts({
    assignee: buildAssigneeFilter(useCurrentUser()),
  });
  const unassignedCount = useLocalQuery(countOpenAssignments, {
    siteId,
    isUnassigned: true,
  });
  const reviewList = useReviewList({siteId, pageSize: REVIEW_PAGE_SIZE});
  const returnList = useReturnReviewList({siteId, pageSize: REVIEW_PAGE_SIZE});
  const requestCount = useLocalQuery(countOpenLoanRequests, {
    siteId,
    isUndecided: true,
    nowMs: useCurrentMinute(),
  });
  const conflictCount = useLocalQuery(countOpenLoans, {
    siteId,
    hasConflict: true,
  });

  const rows = [
    {
      name: 'loanConflicts',
      icon: 'call-split',
      count: conflictCount,
      onPress: () =>
        openRoute(ROUTES.LOANS, {
          tab: 'out',
          filters: {siteId, hasConflict: true},
        }),
    },
    {
      name: 'loanRequests',
      icon: 'swap-horizontal',
      count: requestCount,
      onPress: () =>
        openRoute(ROUTES.LOANS, {
          tab: 'requests',
          filters: {siteId, isUndecided: true},
        }),
    },
    {
      name: returnList.hasMore ? 'returnsMany' : 'returns',
      icon: 'trending-down',
      count: returnList.items?.length,
      onPress: () => openRoute(LOAN_ROUTES.RETURN_REVIEW, {siteId}),
    },
    {
      name: reviewList.hasMore ? 'reviewMany' : 'review',
      icon: 'flag-outline',
      count: reviewList.items?.length,
      onPress: () => openRoute(INSPECTION_REVIEW_ROUTE, {siteId}),
    },
    {
      name: 'unassigned',
      icon: 'account-question-outline',
      count: unassignedCount,
      onPress: () =>
        openRoute(ROUTES.ASSIGNMENTS, {
          scope: 'unassigned',
          tab: 'all',
          filters: {siteId},
        }),
    },
    ...['overdue', 'today'].map(tab => ({
      name: `own.${tab}`,
      icon: 'clipboard-account-outline',
      subtitle: siteId && t('siteFilter.all'),
      count: ownCounts?.[tab],
      onPress: () =>
        openRoute(ROUTES.ASSIGNMENTS, {scope: 'mine', tab, filters: {}}),
    })),
  ].filter(({count}) => count > 0);

  return rows.length === 0 ? null : (
    <SectionCard title={t('home.attention.title')}>
      {rows.map(({name, icon, subtitle, count, onPress}) => (
        <ListRow
          key={name}
          leading={<IconCircle icon={icon} />}
          title={t(`home.attention.${name}`, {count})}
          subtitle={subtitle}
          onPress={onPress}
        />
      ))}
    </SectionCard>
  );
};

export default AttentionCard;
