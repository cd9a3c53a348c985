import {ROUTES} from '@constants/routeNames';

export default [
  {
    name: ROUTES.NOTIFICATION_LIST,
    getComponent: () => require('./NotificationList').default,
    linkPath: 'notifications',
  },
];
