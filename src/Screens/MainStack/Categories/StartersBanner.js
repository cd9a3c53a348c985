import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useListStarterCategoriesQuery} from '@api/categoriesApi';
import Banner from '@components/Banners/Banner';
import {useHasRole} from '@providers/AccountContext';
import {CATEGORY_ROUTES} from './routeNames';

const StartersBanner = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const {data: starters = []} = useListStarterCategoriesQuery(undefined, {
    skip: !isAdmin,
  });
  return starters.length > 0 ? (
    <Banner
      message={t('starterCategories.available', {count: starters.length})}
      action={{
        label: t('starterCategories.open'),
        onPress: () => navigation.navigate(CATEGORY_ROUTES.STARTERS),
      }}
    />
  ) : null;
};

export default StartersBanner;
