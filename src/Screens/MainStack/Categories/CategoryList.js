import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import CategoryIcon from '@components/Assets/CategoryIcon';
import RecordCard from '@components/Cards/RecordCard';
import LookupListScreen from '@components/Lists/LookupListScreen';
import EmptyState from '@components/States/EmptyState';
import {useLookup} from '@providers/LookupProvider';
import {searchRecords} from '@utils/searchRecords';
import {joinDetails} from '@utils/text';
import {CATEGORY_ROUTES} from './routeNames';
import StartersBanner from './StartersBanner';
import {useCategoryAssetCounts} from './useCategoryAssetCounts';

const CategoryList = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const categories = useLookup('category').list;
  const getAssetCount = useCategoryAssetCounts();
  const sortedCategories = [
    ...categories.filter(category => getAssetCount(category) > 0),
    ...categories.filter(category => getAssetCount(category) === 0),
  ];
  const addAction = {
    label: t('categories.add'),
    onPress: () => navigation.navigate(CATEGORY_ROUTES.FORM),
  };

  return (
    <LookupListScreen
      title={t('routes.Categories')}
      addAction={addAction}
      notice={<StartersBanner />}
      searchLabel={t('categories.search')}
      selectRecords={({search}) =>
        searchRecords(sortedCategories, search, ['name', 'formerNames'])
      }
      formatCount={count => t('categories.count', {count})}
      renderItem={category => (
        <RecordCard
          leading={<CategoryIcon icon={category.icon} size={52} />}
          title={category.name}
          subtitle={joinDetails(
            t('categories.assetCount', {count: getAssetCount(category)}),
            t('categories.scheduleCount', {count: category.schedules.length}),
          )}
          isSelected={category.id === selectedId}
          onPress={() => onSelect(category.id)}
        />
      )}
      emptyState={
        <EmptyState
          icon="shape-outline"
          title={t('categories.empty')}
          message={t('categories.emptyHint')}
          action={{...addAction, icon: 'plus', label: t('categories.addFirst')}}
        />
      }
    />
  );
};

export default CategoryList;
