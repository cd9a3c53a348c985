import {ROUTES} from '@constants/routeNames';
import AssetDetail from './AssetDetail';
import AssetForm from './AssetForm';
import Assets from './Assets';
import AssetSchedules from './AssetSchedules';
import {ASSET_SCHEDULES_ROUTE} from './routeNames';

const AssetDetailRoute = ({route, navigation}) => (
  <AssetDetail id={route.params.id} onClose={navigation.goBack} />
);

export default [
  {name: ROUTES.ASSETS, component: Assets, tab: {icon: 'toolbox-outline'}},
  {
    name: ROUTES.ASSET_DETAIL,
    component: AssetDetailRoute,
    entity: 'asset',
    linkPath: 'assets/:id',
  },
  {name: ROUTES.ASSET_FORM, component: AssetForm, minimumRole: 'supervisor'},
  {
    name: ASSET_SCHEDULES_ROUTE,
    component: AssetSchedules,
    minimumRole: 'supervisor',
  },
];
