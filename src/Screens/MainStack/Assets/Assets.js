import SplitView from '@components/Layout/SplitView';
import {ROUTES} from '@constants/routeNames';
import AssetDetail from './AssetDetail';
import AssetList from './AssetList';

const Assets = () => (
  <SplitView
    isClosable
    ListPane={AssetList}
    DetailPane={AssetDetail}
    detailRoute={ROUTES.ASSET_DETAIL}
  />
);

export default Assets;
