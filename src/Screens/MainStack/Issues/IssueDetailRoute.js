import IssueDetail from './IssueDetail';

const IssueDetailRoute = ({route}) => <IssueDetail id={route.params.id} />;

export default IssueDetailRoute;
