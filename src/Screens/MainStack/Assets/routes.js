import {ROUTES} from '@constants/routeNames';
import {
  ASSET_SCHEDULES_ROUTE,
  BULK_EDIT_ROUTE,
  BULK_RESULT_ROUTE,
} from './routeNames';

export default [
  {
    name: ROUTES.ASSETS,
    getComponent: () => require('./Assets').default,
    tab: {icon: 'toolbox-outline'},
  },
  {
    name: ROUTES.ASSET_DETAIL,
    getComponent: () => require('./AssetDetailRoute').default,
    entity: 'asset',
    linkPath: 'assets/:id',
  },
  {
    name: ROUTES.ASSET_FORM,
    getComponent: () => require('./AssetForm').default,
    minimumRole: 'supervisor',
  },
  {
    name: ASSET_SCHEDULES_ROUTE,
    getComponent: () => require('./AssetSchedules').default,
    minimumRole: 'supervisor',
  },
  {
    name: BULK_EDIT_ROUTE,
    getComponent: () => require('./Bulk/BulkEditForm').default,
    minimumRole: 'supervisor',
  },
  {
    name: BULK_RESULT_ROUTE,
    getComponent: () => require('./Bulk/BulkResult').default,
    minimumRole: 'supervisor',
  },
];
