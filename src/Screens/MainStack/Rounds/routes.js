import {ROUTES} from '@constants/routeNames';

export default [
  {
    name: ROUTES.ROUND,
    getComponent: () => require('./Round').default,
    tile: {group: 'equipment', icon: 'qrcode-scan', fill: 'primary'},
  },
];
