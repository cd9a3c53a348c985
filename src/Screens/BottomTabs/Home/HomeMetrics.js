import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MetricTile from '@components/Cards/MetricTile';
import {ROUTES} from '@constants/routeNames';
import {GAP} from '@constants/sizing';
import {useOpenRoute} from '@navigations/RouteTableContext';
import {countAssignments, countDueAssignments} from '@sync/queries/assignments';
import {countOpenIssues} from '@sync/queries/issues';
import {countOpenLoans} from '@sync/queries/loans';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {formatCount} from '@utils/numbers';

const TILES = {
  overdue: {
    icon: 'clock-alert-outline',
    fill: 'overdue',
    routeName: ROUTES.ASSIGNMENTS,
    tab: 'overdue',
  },
  today: {
    icon: 'clipboard-check-outline',
    fill: 'primary',
    routeName: ROUTES.ASSIGNMENTS,
    tab: 'today',
  },
  upcoming: {
    icon: 'calendar-outline',
    fill: 'teal',
    routeName: ROUTES.ASSIGNMENTS,
    tab: 'upcoming',
  },
  overdueLoans: {
    icon: 'swap-horizontal',
    fill: 'overdue',
    routeName: ROUTES.LOANS,
    tab: 'overdue',
  },
  issues: {icon: 'alert-outline', fill: 'danger', routeName: ROUTES.ISSUES},
};

const HomeMetrics = ({siteId, assignee}) => {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const isTablet = useIsTablet();
  const nowMs = useCurrentMinute();
  const counts = {
    // Only a tablet shows `upcoming`, which needs a scan of every open assignment.
    ...useLocalQuery(isTablet ? countAssignments : countDueAssignments, {
      siteId,
      assignee,
      nowMs,
    }),
    overdueLoans: useLocalQuery(countOpenLoans, {siteId, dueBeforeMs: nowMs}),
    issues: useLocalQuery(countOpenIssues, {siteId}),
  };
  const hasOverdueLoans = counts.overdueLoans > 0;
  const names = [
    'overdue',
    'today',
    isTablet && 'upcoming',
    hasOverdueLoans && 'overdueLoans',
    'issues',
  ].filter(Boolean);

  const renderTile = name => {
    const {icon, fill, routeName, tab} = TILES[name];
    const count = counts[name];
    return (
      <MetricTile
        key={name}
        icon={icon}
        fill={fill}
        value={count === undefined ? undefined : formatCount(count)}
        label={t(`home.metrics.${name}`, {count: count ?? 0})}
        style={hasOverdueLoans && !isTablet && styles.halfWidthTile}
        onPress={() => openRoute(routeName, {tab, filters: {siteId}})}
      />
    );
  };

  return (
    <View style={[styles.row, isTablet && styles.tabletRow]}>
      {names.map(renderTile)}
    </View>
  );
};

export default HomeMetrics;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tabletRow: {gap: GAP},
  halfWidthTile: {minWidth: '40%'},
});
