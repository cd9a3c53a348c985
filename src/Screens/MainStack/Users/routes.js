import {ROUTES} from '@constants/routeNames';
import {USER_ROUTES} from './routeNames';

const SUPERVISOR_ROUTES = [
  {
    name: ROUTES.USER_DIRECTORY,
    getComponent: () => require('./UserDirectory').default,
    tile: {
      group: 'management',
      icon: 'account-multiple-outline',
      fill: 'primary',
    },
  },
  {
    name: ROUTES.USER_DETAIL,
    getComponent: () => require('./UserDetailRoute').default,
  },
  {
    name: USER_ROUTES.BORROWER_FORM,
    getComponent: () => require('./BorrowerForm').default,
  },
];

const ADMIN_ROUTES = [
  {
    name: USER_ROUTES.USER_FORM,
    getComponent: () => require('./UserForm').default,
  },
  {
    name: USER_ROUTES.TEMPORARY_PASSWORD_FORM,
    getComponent: () => require('./TemporaryPasswordForm').default,
  },
  {
    name: USER_ROUTES.DEACTIVATE_USER,
    getComponent: () => require('./DeactivateUser').default,
  },
];

export default [
  ...SUPERVISOR_ROUTES.map(route => ({...route, minimumRole: 'supervisor'})),
  ...ADMIN_ROUTES.map(route => ({...route, minimumRole: 'admin'})),
];
