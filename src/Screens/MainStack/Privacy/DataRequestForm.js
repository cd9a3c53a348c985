import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {useCreateDataRequestMutation} from '@api/privacyApi';
import Card from '@components/Cards/Card';
import DateTimeField from '@components/Forms/DateTimeField';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import RadioListField from '@components/Forms/RadioListField';
import SelectField from '@components/Forms/SelectField';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import i18n from '@translations/i18n';
import {getCurrentTimestamp} from '@utils/clock';
import {getDayOffset} from '@utils/dates';
import {useClientIds} from '@utils/Hooks/useClientIds';
import {defineOptionalText, defineRequiredChoice} from '@utils/validation';

const KINDS = ['access', 'erasure'];
const SCHEMA = object({
  userId: defineRequiredChoice(),
  kind: defineRequiredChoice(),
  requestedAt: string().test({
    message: i18n.t('dataRequestForm.futureDate'),
    test: instant => getDayOffset(instant) <= 0,
  }),
  note: defineOptionalText(MAX_TEXT_LENGTH),
});

const buildInitialValues = () => ({
  userId: '',
  kind: '',
  requestedAt: getCurrentTimestamp(),
  note: '',
});

const DataRequestForm = () => {
  const {t} = useTranslation();
  const currentUser = useCurrentUser();
  const users = useLookup('user').list;
  const [initialValues] = useState(buildInitialValues);
  const [createRequest] = useCreateDataRequestMutation();
  const addClientIds = useClientIds();
  const closeForm = useCloseForm();
  const userOptions = users
    .filter(user => user.status !== 'erased' && user.id !== currentUser.id)
    .map(({id, name, email}) => ({value: id, label: name, hint: email}));

  return (
    <FormScreen
      title={t('dataRequestForm.title')}
      subtitle={t('dataRequestForm.subtitle')}
      submitLabel={t('dataRequestForm.submit')}
      initialValues={initialValues}
      schema={SCHEMA}
      onSubmit={values => createRequest(addClientIds(values)).unwrap()}
      onSaved={() => closeForm(t('dataRequestForm.saved'))}>
      <Card>
        <FormField
          name="userId"
          as={SelectField}
          isRequired
          label={t('dataRequestForm.person')}
          options={userOptions}
        />
        <FormField
          name="requestedAt"
          as={DateTimeField}
          mode="date"
          isRequired
          label={t('dataRequest.requestedAt')}
          hint={t('dataRequestForm.dateHint')}
        />
      </Card>
      <FormSection title={t('dataRequestForm.kind')}>
        <FormField
          name="kind"
          as={RadioListField}
          groupLabel={t('dataRequestForm.kind')}
          options={KINDS.map(value => ({
            value,
            label: t(`dataRequests.kinds.${value}.label`),
            hint: t(`dataRequests.kinds.${value}.hint`),
          }))}
        />
        <FormField
          name="note"
          multiline
          label={t('dataRequest.note')}
          hint={t('dataRequestForm.noteHint')}
        />
      </FormSection>
    </FormScreen>
  );
};

export default DataRequestForm;
