import {ROUTES} from '@constants/routeNames';
import IssueDetail from './IssueDetail';
import Issues from './Issues';
import ReportIssue from './ReportIssue';

const IssueDetailRoute = ({route}) => <IssueDetail id={route.params.id} />;

export default [
  {
    name: ROUTES.ISSUES,
    component: Issues,
    tile: {icon: 'alert-outline', fill: 'danger'},
  },
  {
    name: ROUTES.ISSUE_DETAIL,
    component: IssueDetailRoute,
    entity: 'issue',
    linkPath: 'issues/:id',
  },
  {name: ROUTES.REPORT_ISSUE, component: ReportIssue, isSingleInstance: true},
];
