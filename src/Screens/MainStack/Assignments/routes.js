import {ROUTES} from '@constants/routeNames';
import AssignmentDetail from './AssignmentDetail';
import AssignmentForm from './AssignmentForm';
import Checks from './Checks';

const AssignmentDetailRoute = ({route}) => (
  <AssignmentDetail id={route.params.id} />
);

export default [
  {
    name: ROUTES.CHECKS,
    component: Checks,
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
