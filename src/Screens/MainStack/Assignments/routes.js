import {ROUTES} from '@constants/routeNames';

export default [
  {
    name: ROUTES.ASSIGNMENTS,
    getComponent: () => require('./Assignments').default,
    tab: {icon: 'clipboard-check-outline'},
    linkPath: 'checks',
  },
  {
    name: ROUTES.ASSIGNMENT_DETAIL,
    getComponent: () => require('./AssignmentDetailRoute').default,
    entity: 'assignment',
    linkPath: 'assignments/:id',
  },
  {
    name: ROUTES.ASSIGNMENT_FORM,
    getComponent: () => require('./AssignmentForm').default,
    minimumRole: 'supervisor',
  },
];
