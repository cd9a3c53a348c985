import {ROUTES} from '@constants/routeNames';
import AssignmentDetail from './AssignmentDetail';
import AssignmentForm from './AssignmentForm';
import Assignments from './Assignments';

const AssignmentDetailRoute = ({route}) => (
  <AssignmentDetail id={route.params.id} />
);

export default [
  {
    name: ROUTES.ASSIGNMENTS,
    component: Assignments,
    tab: {icon: 'clipboard-check-outline'},
    linkPath: 'checks',
  },
  {
    name: ROUTES.ASSIGNMENT_DETAIL,
    component: AssignmentDetailRoute,
    entity: 'assignment',
    linkPath: 'assignments/:id',
  },
  {
    name: ROUTES.ASSIGNMENT_FORM,
    component: AssignmentForm,
    minimumRole: 'supervisor',
  },
];
