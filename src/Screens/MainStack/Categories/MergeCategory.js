import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useMergeCategoryMutation} from '@api/categoriesApi';
import CategoryIcon from '@components/Assets/CategoryIcon';
import Card from '@components/Cards/Card';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import SelectField from '@components/Forms/SelectField';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {useLookup} from '@providers/LookupProvider';
import {defineRequiredChoice} from '@utils/validation';
import MergePreview from './MergePreview';

const SCHEMA = object({targetCategoryId: defineRequiredChoice()});

/** The route has the source's `name` as well as its `id`, because the source is deleted before this closes. */
const MergeCategory = ({route}) => {
  const {t} = useTranslation();
  const {id, name} = route.params;
  const [mergeCategory] = useMergeCategoryMutation();
  const closeForm = useCloseForm();
  const options = useLookup('category')
    .list.filter(category => category.id !== id)
    .map(category => ({
      value: category.id,
      label: category.name,
      leading: <CategoryIcon icon={category.icon} size={36} />,
    }));

  return (
    <FormScreen
      title={t('mergeCategory.title')}
      subtitle={name}
      submitLabel={t('mergeCategory.confirm')}
      initialValues={{targetCategoryId: ''}}
      schema={SCHEMA}
      onSubmit={values => mergeCategory({id, ...values}).unwrap()}
      onSaved={target =>
        closeForm(t('mergeCategory.done', {source: name, target: target.name}))
      }>
      <Card>
        <FormField
          name="targetCategoryId"
          as={SelectField}
          isRequired
          label={t('mergeCategory.target')}
          hint={t('mergeCategory.targetHint')}
          options={options}
        />
      </Card>
      <MergePreview sourceId={id} sourceName={name} />
    </FormScreen>
  );
};

export default MergeCategory;
