import {useTranslation} from 'react-i18next';
import {useRecordCertificateMutation} from '@api/certificatesApi';
import AssetPickerField from '@components/Assets/AssetPickerField';
import Card from '@components/Cards/Card';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import {useCloseForm} from '@components/Forms/useCloseForm';
import PendingScreen from '@components/States/PendingScreen';
import {buildCertificateBody} from '@domain/certificates';
import {useLookup} from '@providers/LookupProvider';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useSiteDate} from '@utils/Hooks/useSiteDate';
import {defineRequiredChoice} from '@utils/validation';
import DefectFields from './DefectFields';
import ExaminationFields from './ExaminationFields';
import {
  buildInitialExamination,
  DEFECTS_SCHEMA,
  EXAMINATION_SCHEMA,
} from './examinationSchema';
import {useDocumentSubmission} from '@utils/Hooks/useDocumentSubmission';

const SCHEMA = EXAMINATION_SCHEMA.shape({
  assetId: defineRequiredChoice(),
  defects: DEFECTS_SCHEMA,
});

const CertificateForm = ({route}) => {
  const {t} = useTranslation();
  const {assetId = '', certificateTypeId} = route.params ?? {};
  const asset = useLocalRecord('asset', assetId);
  const today = useSiteDate(asset?.siteId);
  const certificateType = useLookup('certificateType').byId[certificateTypeId];
  const [recordCertificate] = useRecordCertificateMutation();
  const submitBody = useDocumentSubmission(recordCertificate);
  const closeForm = useCloseForm();
  if (asset === undefined) {
    return <PendingScreen title={t('certificates.add')} />;
  }

  return (
    <FormScreen
      title={t('certificates.add')}
      submitLabel={t('certificates.form.save')}
      initialValues={{
        assetId,
        ...buildInitialExamination({certificateType, today}),
        defects: [],
      }}
      schema={SCHEMA}
      onSubmit={values => submitBody(buildCertificateBody(values))}
      onSaved={({isCurrent}) =>
        closeForm(
          t(
            isCurrent
              ? 'certificates.form.saved'
              : 'certificates.form.savedAsHistory',
          ),
        )
      }>
      <Card>
        <FormField
          name="assetId"
          as={AssetPickerField}
          isRequired
          label={t('certificates.asset')}
        />
      </Card>
      <ExaminationFields />
      <FormSection title={t('defects.title')} hint={t('defects.hint')}>
        <DefectFields />
      </FormSection>
    </FormScreen>
  );
};

export default CertificateForm;
