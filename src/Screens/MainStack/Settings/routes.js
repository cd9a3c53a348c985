import {ROUTES} from '@constants/routeNames';
import DeviceUsers from './DeviceUsers';
import PasswordForm from './PasswordForm';
import PinForm from './PinForm';
import ProfileForm from './ProfileForm';
import {SETTINGS_ROUTES} from './routeNames';
import Settings from './Settings';

export default [
  {
    name: ROUTES.SETTINGS,
    component: Settings,
    tile: {icon: 'cog-outline', fill: 'neutral'},
  },
  {name: SETTINGS_ROUTES.PROFILE_FORM, component: ProfileForm},
  {name: SETTINGS_ROUTES.PASSWORD_FORM, component: PasswordForm},
  {name: SETTINGS_ROUTES.PIN_FORM, component: PinForm},
  {
    name: SETTINGS_ROUTES.DEVICE_USERS,
    component: DeviceUsers,
    minimumRole: 'supervisor',
  },
];
