import {ROUTES} from '@constants/routeNames';

export default [
  {
    name: ROUTES.IDENTIFY_ASSET,
    getComponent: () => require('./IdentifyAsset').default,
    linkPath: 'identify',
  },
  {
    name: ROUTES.SCAN_ASSETS,
    getComponent: () => require('./ScanAssets').default,
  },
];
