import {ROUTES} from '@constants/routeNames';

export default [
  {
    name: ROUTES.IMPORT_FILE,
    getComponent: () => require('./ImportFile').default,
    minimumRole: 'supervisor',
  },
];
