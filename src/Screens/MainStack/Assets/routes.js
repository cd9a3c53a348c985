import {ROUTES} from '@constants/routeNames';
import AssetDetail from './AssetDetail';
import AssetForm from './AssetForm';
import Assets from './Assets';
import AssetSchedules from './AssetSchedules';
import BulkEditForm from './Bulk/BulkEditForm';
import BulkResult from './Bulk/BulkResult';
import {
  ASSET_SCHEDULES_ROUTE,
  BULK_EDIT_ROUTE,
  BULK_RESULT_ROUTE,
} from './routeNames';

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
  {name: BULK_EDIT_ROUTE, component: BulkEditForm, minimumRole: 'supervisor'},
  {name: BULK_RESULT_ROUTE, component: BulkResult, minimumRole: 'supervisor'},
];
