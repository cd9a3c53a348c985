import {ROUTES} from '@constants/routeNames';
import {SHIFT_ROUTES} from './routeNames';

export default [
  {
    name: ROUTES.SHIFTS,
    getComponent: () => require('./Shifts').default,
    tile: {group: 'dailyWork', icon: 'calendar-clock', fill: 'primary'},
    linkPath: 'shifts',
  },
  {
    name: SHIFT_ROUTES.USER_SHIFTS,
    getComponent: () => require('./UserShifts').default,
    linkPath: 'user-shifts/:id',
  },
  {
    name: SHIFT_ROUTES.SHIFT_FORM,
    getComponent: () => require('./ShiftForm').default,
    minimumRole: 'admin',
  },
  {
    name: SHIFT_ROUTES.HR_SYNC,
    getComponent: () => require('./HrSync').default,
    minimumRole: 'admin',
  },
  {
    name: SHIFT_ROUTES.HR_CONNECTION_FORM,
    getComponent: () => require('./HrConnectionForm').default,
    minimumRole: 'admin',
  },
];
