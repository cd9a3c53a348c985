import {useTranslation} from 'react-i18next';
import {array, object} from 'yup';
import {
  useAddStarterCategoriesMutation,
  useListStarterCategoriesQuery,
} from '@api/categoriesApi';
import Banner from '@components/Banners/Banner';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import {useCloseForm} from '@components/Forms/useCloseForm';
import PendingScreen from '@components/States/PendingScreen';
import i18n from '@translations/i18n';
import StarterListField from './StarterListField';

const SCHEMA = object({
  names: array().min(1, i18n.t('starterCategories.required')),
});

const StarterCategories = () => {
  const {t} = useTranslation();
  const {data: starters, error, refetch} = useListStarterCategoriesQuery();
  const [addStarterCategories] = useAddStarterCategoriesMutation();
  const closeForm = useCloseForm();
  const title = t('starterCategories.title');
  if (!starters) {
    return <PendingScreen title={title} error={error} onRetry={refetch} />;
  }

  return (
    <FormScreen
      title={title}
      submitLabel={t('starterCategories.add')}
      initialValues={{names: []}}
      schema={SCHEMA}
      onSubmit={({names}) => addStarterCategories(names).unwrap()}
      onSaved={categories =>
        closeForm(t('starterCategories.added', {count: categories.length}))
      }>
      <Banner message={t('starterCategories.hint')} />
      <FormField name="names" as={StarterListField} starters={starters} />
    </FormScreen>
  );
};

export default StarterCategories;
