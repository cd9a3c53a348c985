import {BACKUPS_ROUTE} from './routeNames';

export default [
  {
    name: BACKUPS_ROUTE,
    getComponent: () => require('./Backups').default,
    minimumRole: 'admin',
    tile: {group: 'system', icon: 'cloud-lock-outline', fill: 'teal'},
    linkPath: 'backups',
  },
];
