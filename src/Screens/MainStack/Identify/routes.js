import {ROUTES} from '@constants/routeNames';
import IdentifyAsset from './IdentifyAsset';
import ScanAssets from './ScanAssets';

export default [
  {name: ROUTES.IDENTIFY_ASSET, component: IdentifyAsset, linkPath: 'identify'},
  {name: ROUTES.SCAN_ASSETS, component: ScanAssets},
];
