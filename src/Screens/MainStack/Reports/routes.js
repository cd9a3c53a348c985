import {ROUTES} from '@constants/routeNames';
import {API_KEY_FORM_ROUTE, API_KEYS_ROUTE} from './routeNames';

export default [
  {
    name: ROUTES.REPORTS,
    getComponent: () => require('./Reports').default,
    minimumRole: 'supervisor',
    tile: {group: 'management', icon: 'file-chart-outline', fill: 'overdue'},
    linkPath: 'reports',
  },
  {
    name: API_KEYS_ROUTE,
    getComponent: () => require('./ApiKeys').default,
    minimumRole: 'admin',
    linkPath: 'api-keys',
  },
  {
    name: API_KEY_FORM_ROUTE,
    getComponent: () => require('./ApiKeyForm').default,
    minimumRole: 'admin',
  },
];
