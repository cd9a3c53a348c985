import {BACKUPS_ROUTE} from './routeNames';

export default [
  {
    name: BACKUPS_ROUTE,
    getComponent: () => require('./Backups').default,
    minimumRole: 'admin',
    tile: {group: 'setup', icon: 'cloud-lock-outline', fill: 'teal'},
    linkPath: 'backups',
  },
];
