export const INSIGHT_ROUTES = {
  TEAM_PERFORMANCE: 'TeamPerformance',
  PERFORMANCE_DETAIL: 'PerformanceDetail',
  ANALYTICS: 'Analytics',
  FIGURE_RECORDS: 'FigureRecords',
};
