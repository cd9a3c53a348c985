import {ROUTES} from '@constants/routeNames';

export default [
  {
    name: ROUTES.ISSUES,
    getComponent: () => require('./Issues').default,
    tile: {group: 'dailyWork', icon: 'alert-outline', fill: 'danger'},
  },
  {
    name: ROUTES.ISSUE_DETAIL,
    getComponent: () => require('./IssueDetailRoute').default,
    entity: 'issue',
    linkPath: 'issues/:id',
  },
  {
    name: ROUTES.REPORT_ISSUE,
    getComponent: () => require('./ReportIssue').default,
    isSingleInstance: true,
  },
];
