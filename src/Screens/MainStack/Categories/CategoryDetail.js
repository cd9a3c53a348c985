import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import CategoryIcon from '@components/Assets/CategoryIcon';
import ScheduleSettingsRow from '@components/Schedules/ScheduleSettingsRow';
import Banner from '@components/Banners/Banner';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import {ROUTES} from '@constants/routeNames';
import {useOpenRoute} from '@navigations/RouteTableContext';
import {useLookup} from '@providers/LookupProvider';
import CategoryMenu from './CategoryMenu';
import CategoryQualificationsCard from './CategoryQualificationsCard';
import CertificateRequirementsCard from './CertificateRequirementsCard';
import DifferingAssetsCard from './DifferingAssetsCard';
import {CATEGORY_ROUTES} from './routeNames';
import {useCategoryAssetCounts} from './useCategoryAssetCounts';

/** Calls `onClose` once the category has been deleted or merged into another. */
const CategoryDetail = ({id, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const openRoute = useOpenRoute();
  const category = useLookup('category').byId[id];
  const getAssetCount = useCategoryAssetCounts();

  useEffect(() => {
    if (!category && isFocused) {
      onClose();
    }
  }, [category, isFocused, onClose]);
  if (!category) {
    return null;
  }

  const {name, icon, formerNames, schedules, isStarter} = category;
  const assetCount = getAssetCount(category);
  const openForm = () => navigation.navigate(CATEGORY_ROUTES.FORM, {id});
  const openAssets = () =>
    openRoute(ROUTES.ASSETS, {filters: {category: name}});

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={name}
          subtitle={t('assetFields.category')}
          actions={
            <CategoryMenu
              category={category}
              assetCount={assetCount}
              onEdit={openForm}
            />
          }
        />
      }>
      <ScrollContent>
        {isStarter && <Banner message={t('categoryDetail.starter')} />}
        <SectionCard>
          <ListRow
            leading={<CategoryIcon icon={icon} size={52} />}
            title={t('categories.assetCount', {count: assetCount})}
            subtitle={
              formerNames.length > 0 &&
              t('categoryDetail.formerNames', {names: formerNames.join(', ')})
            }
            onPress={assetCount > 0 ? openAssets : undefined}
          />
        </SectionCard>
        <SectionCard
          title={t('categoryForm.schedules')}
          action={{label: t('categoryDetail.change'), onPress: openForm}}>
          {schedules.length === 0 && (
            <TextRow text={t('categoryDetail.noSchedules')} />
          )}
          {schedules.map((schedule, index) => (
            <ScheduleSettingsRow
              key={index}
              schedule={schedule}
              schedules={schedules}
            />
          ))}
        </SectionCard>
        <CertificateRequirementsCard category={category} />
        <CategoryQualificationsCard category={category} />
        <DifferingAssetsCard category={category} />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default CategoryDetail;
