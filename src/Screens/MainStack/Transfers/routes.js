import {ROUTES} from '@constants/routeNames';

export default [
  {
    name: ROUTES.TRANSFER_ASSETS,
    getComponent: () => require('./TransferAssetsRoute').default,
    minimumRole: 'supervisor',
    isSingleInstance: true,
    tile: {group: 'equipment', icon: 'truck-outline', fill: 'overdue'},
  },
];
