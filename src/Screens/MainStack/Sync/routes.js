import {ROUTES} from '@constants/routeNames';

export default [
  {
    name: ROUTES.SYNC,
    getComponent: () => require('./Sync').default,
    tile: {group: 'system', icon: 'cloud-sync-outline', fill: 'success'},
  },
];
