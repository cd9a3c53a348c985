import Analytics from './Analytics/Analytics';
import MetricRecords from './MetricRecords';
import PerformanceDetail from './Performance/PerformanceDetail';
import TeamPerformance from './Performance/TeamPerformance';
import {INSIGHT_ROUTES} from './routeNames';

const PerformanceDetailRoute = ({route}) => (
  <PerformanceDetail {...route.params} />
);

const MetricRecordsRoute = ({route}) => (
  <MetricRecords key={route.params.entity} {...route.params} />
);

export default [
  {
    name: INSIGHT_ROUTES.TEAM_PERFORMANCE,
    component: TeamPerformance,
    minimumRole: 'supervisor',
    tile: {icon: 'account-check-outline', fill: 'success'},
    linkPath: 'team-performance',
  },
  {
    name: INSIGHT_ROUTES.ANALYTICS,
    component: Analytics,
    minimumRole: 'supervisor',
    tile: {icon: 'chart-bar', fill: 'purple'},
    linkPath: 'analytics',
  },
  {
    name: INSIGHT_ROUTES.PERFORMANCE_DETAIL,
    component: PerformanceDetailRoute,
    minimumRole: 'supervisor',
  },
  {
    name: INSIGHT_ROUTES.METRIC_RECORDS,
    component: MetricRecordsRoute,
    minimumRole: 'supervisor',
  },
];
