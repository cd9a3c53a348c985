import {ROUTES} from '@constants/routeNames';
import Sync from './Sync';

export default [
  {
    name: ROUTES.SYNC,
    component: Sync,
    tile: {icon: 'cloud-sync-outline', fill: 'success'},
  },
];
