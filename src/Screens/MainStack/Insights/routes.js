import {INSIGHT_ROUTES} from './routeNames';

export default [
  {
    name: INSIGHT_ROUTES.TEAM_PERFORMANCE,
    getComponent: () => require('./Performance/TeamPerformance').default,
    minimumRole: 'supervisor',
    tile: {group: 'management', icon: 'account-check-outline', fill: 'success'},
    linkPath: 'team-performance',
  },
  {
    name: INSIGHT_ROUTES.ANALYTICS,
    getComponent: () => require('./Analytics/Analytics').default,
    minimumRole: 'supervisor',
    tile: {group: 'management', icon: 'chart-bar', fill: 'purple'},
    linkPath: 'analytics',
  },
  {
    name: INSIGHT_ROUTES.PERFORMANCE_DETAIL,
    getComponent: () => require('./PerformanceDetailRoute').default,
    minimumRole: 'supervisor',
  },
  {
    name: INSIGHT_ROUTES.METRIC_RECORDS,
    getComponent: () => require('./Records/MetricRecordsRoute').default,
    minimumRole: 'supervisor',
  },
];
