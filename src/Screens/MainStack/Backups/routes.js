import Backups from './Backups';
import {BACKUPS_ROUTE} from './routeNames';

export default [
  {
    name: BACKUPS_ROUTE,
    component: Backups,
    minimumRole: 'admin',
    tile: {icon: 'cloud-lock-outline', fill: 'teal'},
    linkPath: 'backups',
  },
];
