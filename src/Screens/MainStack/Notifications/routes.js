import {ROUTES} from '@constants/routeNames';
import NotificationList from './NotificationList';

export default [
  {
    name: ROUTES.NOTIFICATION_LIST,
    component: NotificationList,
    linkPath: 'notifications',
  },
];
