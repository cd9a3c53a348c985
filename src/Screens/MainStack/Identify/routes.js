import {ROUTES} from '@constants/routeNames';
import IdentifyAsset from './IdentifyAsset';

export default [
  {name: ROUTES.IDENTIFY_ASSET, component: IdentifyAsset, linkPath: 'identify'},
];
