export const INSIGHT_ROUTES = {
  TEAM_PERFORMANCE: 'TeamPerformance',
  PERFORMANCE_DETAIL: 'PerformanceDetail',
  ANALYTICS: 'Analytics',
  METRIC_RECORDS: 'MetricRecords',
};
