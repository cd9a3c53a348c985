import {useFormikContext} from 'formik';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useCreateAssignmentsMutation} from '@api/assignmentsApi';
import DateTimeField from '@components/Forms/DateTimeField';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import SelectField from '@components/Forms/SelectField';
import PendingScreen from '@components/States/PendingScreen';
import {useLookup} from '@providers/LookupProvider';
import {useToast} from '@providers/ToastProvider';
import AssetPickerField from '@screens/MainStack/Assets/AssetPickerField';
import {getLocalMoment} from '@utils/dates';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {buildRecordOptions} from '@utils/text';
import AssigneeField, {useAssigneeBodyBuilder} from './AssigneeField';
import {ASSIGNMENT_SCHEMA} from './assignmentSchema';

const DEFAULT_DUE_HOUR = 12;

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
          label={t('assignmentForm.assets')}
          isRequired
        />
        <FormField
          as={SelectField}
          name="templateId"
          label={t('assignment.checklist')}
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

/** Takes an optional `assetId` parameter. */
const AssignmentForm = ({route, navigation}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const [createAssignments] = useCreateAssignmentsMutation();
  const buildAssigneeBody = useAssigneeBodyBuilder();
  const asset = useLocalRecord('asset', route.params?.assetId);
  const site = useLookup('site').byId[asset?.siteId];
  if (asset === undefined) {
    return <PendingScreen title={t('routes.AssignmentForm')} />;
  }

  return (
    <FormScreen
      title={t('routes.AssignmentForm')}
      submitLabel={t('assignmentForm.submit')}
      schema={ASSIGNMENT_SCHEMA}
      initialValues={{
        assetIds: asset ? [asset.id] : [],
        templateId: asset?.templateId ?? '',
        assigneeId: '',
        dueAt: getLocalMoment(Date.now(), site?.timeZone)
          .add(1, 'day')
          .hour(DEFAULT_DUE_HOUR)
          .startOf('hour')
          .toISOString(),
      }}
      onSubmit={({assigneeId, ...fields}) =>
        createAssignments({
          ...fields,
          ...buildAssigneeBody(assigneeId),
        }).unwrap()
      }
      onSaved={({assignmentCount}) => {
        showSuccess(t('assignmentForm.saved', {count: assignmentCount}));
        navigation.goBack();
      }}>
      <AssignmentFields />
    </FormScreen>
  );
};

export default AssignmentForm;
