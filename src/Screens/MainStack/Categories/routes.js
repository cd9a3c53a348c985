import {ROUTES} from '@constants/routeNames';
import {CATEGORY_ROUTES} from './routeNames';

export default [
  {
    name: CATEGORY_ROUTES.LIST,
    getComponent: () => require('./Categories').default,
    tile: {group: 'equipment', icon: 'shape-outline', fill: 'primary'},
  },
  {
    name: ROUTES.CATEGORY_DETAIL,
    getComponent: () => require('./CategoryDetailRoute').default,
  },
  {
    name: CATEGORY_ROUTES.FORM,
    getComponent: () => require('./CategoryForm').default,
  },
  {
    name: CATEGORY_ROUTES.MERGE,
    getComponent: () => require('./MergeCategory').default,
  },
  {
    name: CATEGORY_ROUTES.STARTERS,
    getComponent: () => require('./StarterCategories').default,
    minimumRole: 'admin',
  },
].map(route => ({minimumRole: 'supervisor', ...route}));
