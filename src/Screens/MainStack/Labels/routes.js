import {ROUTES} from '@constants/routeNames';

export default [
  {
    name: ROUTES.PRINT_LABELS,
    getComponent: () => require('./PrintLabels').default,
    minimumRole: 'supervisor',
  },
];
