import AssignmentDetail from './AssignmentDetail';

const AssignmentDetailRoute = ({route}) => (
  <AssignmentDetail id={route.params.id} />
);

export default AssignmentDetailRoute;
