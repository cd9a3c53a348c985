import {useFormikContext} from 'formik';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useCreateAssignmentsMutation} from '@api/assignmentsApi';
import DateTimeField from '@components/Forms/DateTimeField';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import SelectField from '@components/Forms/SelectField';
import {useCloseForm} from '@components/Forms/useCloseForm';
import PendingScreen from '@components/States/PendingScreen';
import {MAX_BULK_ASSET_COUNT} from '@constants/limits';
import {useLookup} from '@providers/LookupProvider';
import AssetPickerField from '@components/Assets/AssetPickerField';
import {useClientIds} from '@utils/Hooks/useClientIds';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {buildRecordOptions} from '@utils/text';
import AssigneeField, {useAssigneeBodyBuilder} from './AssigneeField';
import {ASSIGNMENT_SCHEMA, getDefaultDueAt} from './assignmentSchema';

const AssignmentFields = () => {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext();
  const templates = useLookup('template').list;
  const firstAsset = useLocalRecord('asset', values.assetIds[0]);
  const site = useLookup('site').byId[firstAsset?.siteId];

  useEffect(() => {
    if (firstAsset && !values.templateId) {
      setFieldValue('templateId', firstAsset.templateId);
    }
  }, [firstAsset, setFieldValue, values.templateId]);

  return (
    <>
      <FormSection title={t('assignmentForm.what')}>
        <FormField
          as={AssetPickerField}
          name="assetIds"
          maxCount={MAX_BULK_ASSET_COUNT}
          label={t('assignmentForm.assets')}
          isRequired
        />
        <FormField
          as={SelectField}
          name="templateId"
          label={t('assignment.checklist')}
          hint={
            values.assetIds.length > 1 && t('assignmentForm.sharedChecklist')
          }
          isRequired
          options={buildRecordOptions(
            templates.filter(template => !template.archivedAt),
          )}
        />
      </FormSection>
      <FormSection title={t('assignmentForm.whoAndWhen')}>
        <FormField
          as={DateTimeField}
          name="dueAt"
          label={t('assignment.due')}
          timeZone={site?.timeZone}
          isRequired
        />
        <FormField as={AssigneeField} name="assigneeId" dueAt={values.dueAt} />
      </FormSection>
    </>
  );
};

/** Takes an optional `assetIds` parameter. The first asset gives the default template and time zone. */
const AssignmentForm = ({route}) => {
  const {t} = useTranslation();
  const closeForm = useCloseForm();
  const addClientIds = useClientIds();
  const [createAssignments] = useCreateAssignmentsMutation();
  const buildAssigneeBody = useAssigneeBodyBuilder();
  const assetIds = route.params?.assetIds ?? [];
  const asset = useLocalRecord('asset', assetIds[0]);
  const site = useLookup('site').byId[asset?.siteId];
  if (asset === undefined) {
    return <PendingScreen title={t('routes.AssignmentForm')} />;
  }

  const submitAssignments = ({assigneeId, ...fields}) => {
    const body = {...fields, ...buildAssigneeBody(assigneeId)};
    return createAssignments(addClientIds(body)).unwrap();
  };

  return (
    <FormScreen
      title={t('routes.AssignmentForm')}
      subtitle={t('assignmentForm.subtitle')}
      submitLabel={t('assignmentForm.submit')}
      schema={ASSIGNMENT_SCHEMA}
      initialValues={{
        assetIds,
        templateId: asset?.templateId ?? '',
        assigneeId: '',
        dueAt: getDefaultDueAt(site?.timeZone),
      }}
      onSubmit={submitAssignments}
      onSaved={({assignmentCount}) =>
        closeForm(t('assignmentForm.saved', {count: assignmentCount}))
      }>
      <AssignmentFields />
    </FormScreen>
  );
};

export default AssignmentForm;
