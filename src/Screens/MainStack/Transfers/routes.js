import {ROUTES} from '@constants/routeNames';
import TransferAssets from './TransferAssets';

const TransferAssetsRoute = ({route}) => (
  <TransferAssets key={route.params?.assetId} assetId={route.params?.assetId} />
);

export default [
  {
    name: ROUTES.TRANSFER_ASSETS,
    component: TransferAssetsRoute,
    minimumRole: 'supervisor',
    isSingleInstance: true,
    tile: {icon: 'truck-outline', fill: 'overdue'},
  },
];
