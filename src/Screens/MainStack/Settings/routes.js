import {ROUTES} from '@constants/routeNames';
import Settings from './Settings';

export default [
  {
    name: ROUTES.SETTINGS,
    component: Settings,
    tile: {icon: 'cog-outline', fill: 'neutral'},
  },
];
