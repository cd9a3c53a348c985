import Backups from './Backups';

export const BACKUPS_ROUTE = 'Backups';

export default [
  {
    name: BACKUPS_ROUTE,
    component: Backups,
    minimumRole: 'admin',
    tile: {icon: 'cloud-lock-outline', fill: 'teal'},
    linkPath: 'backups',
  },
];
