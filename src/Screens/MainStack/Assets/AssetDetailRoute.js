import AssetDetail from './AssetDetail';

const AssetDetailRoute = ({route, navigation}) => (
  <AssetDetail id={route.params.id} onClose={navigation.goBack} />
);

export default AssetDetailRoute;
