import {ROUTES} from '@constants/routeNames';
import IssueDetail from './IssueDetail';

const IssueDetailRoute = ({route}) => <IssueDetail id={route.params.id} />;

export default [
  {
    name: ROUTES.ISSUE_DETAIL,
    component: IssueDetailRoute,
    entity: 'issue',
    linkPath: 'issues/:id',
  },
];
