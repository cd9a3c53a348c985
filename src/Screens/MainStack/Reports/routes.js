import {ROUTES} from '@constants/routeNames';
import ApiKeyForm from './ApiKeyForm';
import ApiKeys from './ApiKeys';
import Reports from './Reports';
import {API_KEY_FORM_ROUTE, API_KEYS_ROUTE} from './routeNames';

export default [
  {
    name: ROUTES.REPORTS,
    component: Reports,
    minimumRole: 'supervisor',
    tile: {icon: 'file-chart-outline', fill: 'overdue'},
    linkPath: 'reports',
  },
  {
    name: API_KEYS_ROUTE,
    component: ApiKeys,
    minimumRole: 'admin',
    linkPath: 'api-keys',
  },
  {name: API_KEY_FORM_ROUTE, component: ApiKeyForm, minimumRole: 'admin'},
];
