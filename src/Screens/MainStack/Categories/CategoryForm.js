import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useSaveCategoryMutation} from '@api/categoriesApi';
import Card from '@components/Cards/Card';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {mergeScheduleLists} from '@components/Schedules/scheduleChanges';
import ScheduleListField from '@components/Schedules/ScheduleListField';
import {useLookup} from '@providers/LookupProvider';
import {useListMerge} from '@utils/Hooks/useListMerge';
import {useRecordCreation} from '@utils/Hooks/useRecordSave';
import {defineRequiredText} from '@utils/validation';
import IconField from './IconField';
import SchedulePreviewSheet from './SchedulePreviewSheet';
import {useSchedulePreview} from './useSchedulePreview';

const SCHEMA = object({name: defineRequiredText()});

const buildInitialValues = ({name = '', icon = '', schedules = []} = {}) => ({
  name,
  icon,
  schedules,
});

const CategoryForm = ({route}) => {
  const {t} = useTranslation();
  const id = route.params?.id;
  const category = useLookup('category').byId[id];
  const [initialValues] = useState(() => buildInitialValues(category));
  const [saveCategory] = useSaveCategoryMutation();
  const {confirmSchedules, sheetProps} = useSchedulePreview(id);
  const {createRecord} = useRecordCreation(saveCategory);
  const mergeLists = useListMerge({
    entity: 'category',
    id,
    listMergers: {schedules: mergeScheduleLists},
  });
  const closeForm = useCloseForm();

  const updateCategory = async (_values, ownChanges) => {
    const changes = await mergeLists(initialValues, ownChanges);
    const choice = changes.schedules
      ? await confirmSchedules(changes.schedules)
      : {};
    return choice ? saveCategory({id, ...changes, ...choice}).unwrap() : false;
  };

  return (
    <>
      <FormScreen
        title={t(id ? 'categoryForm.editTitle' : 'categories.add')}
        submitLabel={t('categoryForm.save')}
        initialValues={initialValues}
        schema={SCHEMA}
        onSubmit={id ? updateCategory : createRecord}
        onSaved={({name}) => closeForm(t('categoryForm.saved', {name}))}>
        <Card>
          <FormField name="name" isRequired label={t('categoryForm.name')} />
          <FormField
            name="icon"
            as={IconField}
            label={t('categoryForm.icon')}
            hint={t('categoryForm.iconHint')}
          />
        </Card>
        <FormSection
          title={t('categoryForm.schedules')}
          hint={t('categoryForm.schedulesHint')}>
          <FormField name="schedules" as={ScheduleListField} canBeEmpty />
        </FormSection>
      </FormScreen>
      {sheetProps && <SchedulePreviewSheet {...sheetProps} />}
    </>
  );
};

export default CategoryForm;
