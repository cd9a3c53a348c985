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
import {getRequestState} from '@domain/loanRules';
import {buildAssigneeFilter} from '@sync/queries/assignments';
import {countOpenLoans, listOpenLoanRequests} from '@sync/queries/loans';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

const REVIEW_PAGE_SIZE = 10;

/** The work that waits for a Supervisor. It renders nothing if there is none. */
const AttentionCard = ({unassignedCount}) => {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const ownCounts = useAssignmentCounts({
    assignee: buildAssigneeFilter(useCurrentUser()),
  });
  const reviewList = useReviewList(REVIEW_PAGE_SIZE);
  const returnList = useReturnReviewList(REVIEW_PAGE_SIZE);
  const loanRequests = useLocalQuery(listOpenLoanRequests, {}) ?? [];
  const conflictCount = useLocalQuery(countOpenLoans, {hasConflict: true});

  const rows = [
    {
      name: 'loanConflicts',
      icon: 'call-split',
      count: conflictCount,
      onPress: () => openRoute(ROUTES.LOANS, {tab: 'out'}),
    },
    {
      name: 'loanRequests',
      icon: 'swap-horizontal',
      count: loanRequests.filter(
        loanRequest => getRequestState(loanRequest) === 'requested',
      ).length,
      onPress: () => openRoute(ROUTES.LOANS, {tab: 'requests'}),
    },
    {
      name: returnList.hasMore ? 'returnsMany' : 'returns',
      icon: 'trending-down',
      count: returnList.items?.length,
      onPress: () => openRoute(LOAN_ROUTES.RETURN_REVIEW),
    },
    {
      name: reviewList.hasMore ? 'reviewMany' : 'review',
      icon: 'flag-outline',
      count: reviewList.items?.length,
      onPress: () => openRoute(INSPECTION_REVIEW_ROUTE),
    },
    {
      name: 'unassigned',
      icon: 'account-question-outline',
      count: unassignedCount,
      onPress: () => openRoute(ROUTES.ASSIGNMENTS, {scope: 'unassigned'}),
    },
    {
      name: 'own',
      icon: 'clipboard-account-outline',
      count: ownCounts && ownCounts.overdue + ownCounts.today,
      onPress: () => openRoute(ROUTES.ASSIGNMENTS, {scope: 'mine'}),
    },
  ].filter(({count}) => count > 0);

  return rows.length === 0 ? null : (
    <SectionCard title={t('home.attention.title')}>
      {rows.map(({name, icon, count, onPress}) => (
        <ListRow
          key={name}
          leading={<IconCircle icon={icon} />}
          title={t(`home.attention.${name}`, {count})}
          onPress={onPress}
        />
      ))}
    </SectionCard>
  );
};

export default AttentionCard;
