import {StyleSheet, View} from 'react-native';
import Skeleton from '@components/States/Skeleton';
import {ROUTES} from '@constants/routeNames';
import {GAP} from '@constants/sizing';
import {useOpenRoute} from '@navigations/RouteTableContext';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import {useAssignmentCounts} from '@screens/MainStack/Assignments/useAssignments';
import OpenIssuesCard from '@screens/MainStack/Issues/OpenIssuesCard';
import LoansDueBackCard from '@screens/MainStack/Loans/LoansDueBackCard';
import TodayShiftCard from '@screens/MainStack/Shifts/TodayShiftCard';
import {buildAssigneeFilter} from '@sync/queries/assignments';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import AttentionCard from './AttentionCard';
import DraftsCard from './DraftsCard';
import DueChecksCard from './DueChecksCard';
import HomeMetrics from './HomeMetrics';
import SetupCard from './SetupCard';

/** Staff see their own checks and a Supervisor everyone's. A tablet has two columns. */
const HomeCards = () => {
  const openRoute = useOpenRoute();
  const user = useCurrentUser();
  const isSupervisor = useHasRole('supervisor');
  const isAdmin = useHasRole('admin');
  const isTablet = useIsTablet();
  const filters = isSupervisor ? {} : {assignee: buildAssigneeFilter(user)};
  const counts = useAssignmentCounts(filters);
  if (!counts) {
    return <Skeleton />;
  }

  const columnStyle = [styles.stack, isTablet && styles.column];
  return (
    <>
      <TodayShiftCard />
      <HomeMetrics checkCounts={counts} />
      <View style={[styles.stack, isTablet && styles.columns]}>
        <View style={columnStyle}>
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
          <DueChecksCard filters={filters} />
        </View>
        <View style={columnStyle}>
          <LoansDueBackCard />
          <OpenIssuesCard onSeeAll={() => openRoute(ROUTES.ISSUES)} />
        </View>
      </View>
    </>
  );
};

export default HomeCards;

const styles = StyleSheet.create({
  stack: {gap: GAP},
  columns: {flexDirection: 'row'},
  column: {flex: 1},
});
