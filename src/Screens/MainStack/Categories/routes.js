import {ROUTES} from '@constants/routeNames';
import Categories from './Categories';
import CategoryDetail from './CategoryDetail';
import CategoryForm from './CategoryForm';
import MergeCategory from './MergeCategory';
import {CATEGORY_ROUTES} from './routeNames';
import StarterCategories from './StarterCategories';

const CategoryDetailRoute = ({route, navigation}) => (
  <CategoryDetail id={route.params.id} onClose={navigation.goBack} />
);

export default [
  {
    name: CATEGORY_ROUTES.LIST,
    component: Categories,
    tile: {icon: 'shape-outline', fill: 'primary'},
  },
  {name: ROUTES.CATEGORY_DETAIL, component: CategoryDetailRoute},
  {name: CATEGORY_ROUTES.FORM, component: CategoryForm},
  {name: CATEGORY_ROUTES.MERGE, component: MergeCategory},
  {
    name: CATEGORY_ROUTES.STARTERS,
    component: StarterCategories,
    minimumRole: 'admin',
  },
].map(route => ({minimumRole: 'supervisor', ...route}));
