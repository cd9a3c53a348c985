import {useSaveCertificateTypeMutation} from '@api/certificatesApi';
import RecordTypeForm from '@components/RecordTypes/RecordTypeForm';

const CertificateTypeForm = ({route}) => {
  const [saveType] = useSaveCertificateTypeMutation();
  return (
    <RecordTypeForm
      entity="certificateType"
      id={route.params?.id}
      saveType={saveType}
    />
  );
};

export default CertificateTypeForm;
