import {useTranslation} from 'react-i18next';
import SplitView from '@components/Layout/SplitView';
import {ROUTES} from '@constants/routeNames';
import CategoryDetail from './CategoryDetail';
import CategoryList from './CategoryList';

const Categories = () => {
  const {t} = useTranslation();
  return (
    <SplitView
      ListPane={CategoryList}
      DetailPane={CategoryDetail}
      detailRoute={ROUTES.CATEGORY_DETAIL}
      placeholder={{
        icon: 'shape-outline',
        title: t('categories.select'),
        message: t('categories.selectHint'),
      }}
    />
  );
};

export default Categories;
