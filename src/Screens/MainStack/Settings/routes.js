import {ROUTES} from '@constants/routeNames';
import {SETTINGS_ROUTES} from './routeNames';

export default [
  {
    name: ROUTES.SETTINGS,
    getComponent: () => require('./Settings').default,
    tile: {group: 'system', icon: 'cog-outline', fill: 'neutral'},
  },
  {
    name: SETTINGS_ROUTES.PROFILE_FORM,
    getComponent: () => require('./ProfileForm').default,
  },
  {
    name: SETTINGS_ROUTES.PASSWORD_FORM,
    getComponent: () => require('./PasswordForm').default,
  },
  {
    name: SETTINGS_ROUTES.PIN_FORM,
    getComponent: () => require('./PinForm').default,
  },
  {
    name: SETTINGS_ROUTES.DEVICE_USERS,
    getComponent: () => require('./DeviceUsers').default,
    minimumRole: 'supervisor',
  },
];
