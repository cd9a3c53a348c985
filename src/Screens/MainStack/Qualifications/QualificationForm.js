import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {array, boolean, object, string} from 'yup';
import {useRecordQualificationMutation} from '@api/qualificationsApi';
import Card from '@components/Cards/Card';
import DateField from '@components/Forms/DateField';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import SelectField from '@components/Forms/SelectField';
import SwitchRow from '@components/Forms/SwitchRow';
import {useCloseForm} from '@components/Forms/useCloseForm';
import DocumentField from '@components/Media/DocumentField';
import RecordTypeField from '@components/RecordTypes/RecordTypeField';
import {useLookup} from '@providers/LookupProvider';
import i18n from '@translations/i18n';
import {useDocumentSubmission} from '@utils/Hooks/useDocumentSubmission';
import {buildRecordOptions} from '@utils/text';
import {defineOptionalText, defineRequiredChoice} from '@utils/validation';

const SCHEMA = object({
  userId: defineRequiredChoice(),
  qualificationTypeId: defineRequiredChoice(),
  reference: defineOptionalText(),
  // An omitted date must not make a card valid for ever, so that needs its own choice.
  isUnlimited: boolean(),
  expiresOn: string().when('isUnlimited', {
    is: false,
    then: schema => schema.required(i18n.t('qualificationForm.expiryRequired')),
  }),
  documentKeys: array(),
});

const QualificationFields = () => {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  const activeUsers = useLookup('user').list.filter(user => user.active);
  const types = useLookup('qualificationType');
  const intervalMonths = types.byId[values.qualificationTypeId]?.intervalMonths;
  return (
    <>
      <Card>
        <FormField
          name="userId"
          as={SelectField}
          label={t('qualifications.holder')}
          isRequired
          options={buildRecordOptions(activeUsers)}
        />
        <FormField
          name="qualificationTypeId"
          as={RecordTypeField}
          entity="qualificationType"
          label={t('qualifications.type')}
          isRequired
        />
        <FormField
          name="reference"
          label={t('qualifications.reference')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <Card>
        {!values.isUnlimited && (
          <FormField
            name="expiresOn"
            as={DateField}
            label={t('qualifications.expiresOn')}
            hint={
              intervalMonths
                ? t('qualificationForm.usualInterval', {count: intervalMonths})
                : undefined
            }
            isRequired
          />
        )}
        <FormField
          name="isUnlimited"
          as={SwitchRow}
          label={t('qualifications.validity.unlimited')}
        />
      </Card>
      <Card>
        <FormField
          name="documentKeys"
          as={DocumentField}
          label={t('qualifications.documents')}
          hint={t('qualificationForm.privacy')}
        />
      </Card>
    </>
  );
};

const QualificationForm = ({route}) => {
  const {t} = useTranslation();
  const closeForm = useCloseForm();
  const [recordQualification] = useRecordQualificationMutation();
  const submitBody = useDocumentSubmission(recordQualification);
  const {userId = '', qualificationTypeId = ''} = route.params ?? {};

  const saveQualification = ({isUnlimited, expiresOn, ...values}) =>
    submitBody({...values, expiresOn: isUnlimited ? null : expiresOn});

  return (
    <FormScreen
      title={t('qualifications.add')}
      submitLabel={t('qualificationForm.submit')}
      initialValues={{
        userId,
        qualificationTypeId,
        reference: '',
        isUnlimited: false,
        expiresOn: '',
        documentKeys: [],
      }}
      schema={SCHEMA}
      onSubmit={saveQualification}
      onSaved={() => closeForm(t('qualificationForm.saved'))}>
      <QualificationFields />
    </FormScreen>
  );
};

export default QualificationForm;
