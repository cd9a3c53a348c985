import CategoryDetail from './CategoryDetail';

const CategoryDetailRoute = ({route, navigation}) => (
  <CategoryDetail id={route.params.id} onClose={navigation.goBack} />
);

export default CategoryDetailRoute;
