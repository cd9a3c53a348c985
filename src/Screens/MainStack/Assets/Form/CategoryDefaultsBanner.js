import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {differsFromCategory, findCategoryByName} from '@domain/categories';
import {useLookup} from '@providers/LookupProvider';
import {applyDefaultSchedules} from './assetValues';

/** A stored `asset` takes its category's schedules only when the user asks. */
const CategoryDefaultsBanner = ({asset}) => {
  const {t} = useTranslation();
  const {values, initialValues, setValues} = useFormikContext();
  const category = findCategoryByName(
    useLookup('category').list,
    values.category,
  );
  if (!differsFromCategory(asset, category)) {
    return null;
  }

  const isApplied = values.defaultSchedules.length > 0;
  const state = isApplied ? 'applied' : 'differs';
  const toggleDefaults = () =>
    setValues(
      applyDefaultSchedules(
        values,
        isApplied ? [] : category.schedules,
        initialValues,
      ),
    );
  return (
    <Banner
      message={t(`assetCategory.${state}.message`, {name: category.name})}
      action={{
        label: t(`assetCategory.${state}.action`),
        onPress: toggleDefaults,
      }}
    />
  );
};

export default CategoryDefaultsBanner;
