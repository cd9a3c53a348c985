import {ROUTES} from '@constants/routeNames';
import PasswordForm from './PasswordForm';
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
];
