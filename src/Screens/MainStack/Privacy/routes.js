import {PRIVACY_ROUTES} from './routeNames';

export default [
  {
    name: PRIVACY_ROUTES.DATA_REQUESTS,
    getComponent: () => require('./DataRequests').default,
    minimumRole: 'admin',
    tile: {group: 'system', icon: 'shield-account-outline', fill: 'primary'},
    linkPath: 'data-requests',
  },
  {
    name: PRIVACY_ROUTES.DATA_REQUEST_DETAIL,
    getComponent: () => require('./DataRequestDetailRoute').default,
    entity: 'dataRequest',
    linkPath: 'data-requests/:id',
  },
  {
    name: PRIVACY_ROUTES.DATA_REQUEST_FORM,
    getComponent: () => require('./DataRequestForm').default,
    minimumRole: 'admin',
  },
  {
    name: PRIVACY_ROUTES.DELETION_REQUEST_FORM,
    getComponent: () => require('./DeletionRequestForm').default,
  },
  {
    name: PRIVACY_ROUTES.PRIVACY_NOTICE,
    getComponent: () => require('./PrivacyNotice').default,
  },
  {
    name: PRIVACY_ROUTES.RETENTION,
    getComponent: () => require('./Retention').default,
    minimumRole: 'admin',
  },
];
