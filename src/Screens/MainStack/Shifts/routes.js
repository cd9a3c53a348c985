import {ROUTES} from '@constants/routeNames';
import HrConnectionForm from './HrConnectionForm';
import HrSync from './HrSync';
import {SHIFT_ROUTES} from './routeNames';
import ShiftForm from './ShiftForm';
import Shifts from './Shifts';
import UserShifts from './UserShifts';

export default [
  {
    name: ROUTES.SHIFTS,
    component: Shifts,
    tile: {icon: 'calendar-clock', fill: 'primary'},
    linkPath: 'shifts',
  },
  {
    name: SHIFT_ROUTES.USER_SHIFTS,
    component: UserShifts,
    linkPath: 'user-shifts/:id',
  },
  {name: SHIFT_ROUTES.SHIFT_FORM, component: ShiftForm, minimumRole: 'admin'},
  {name: SHIFT_ROUTES.HR_SYNC, component: HrSync, minimumRole: 'admin'},
  {
    name: SHIFT_ROUTES.HR_CONNECTION_FORM,
    component: HrConnectionForm,
    minimumRole: 'admin',
  },
];
