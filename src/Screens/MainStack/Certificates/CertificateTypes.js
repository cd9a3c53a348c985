import RecordTypeList from '@components/RecordTypes/RecordTypeList';
import {CERTIFICATE_TYPE_FORM_ROUTE} from './routeNames';

const CertificateTypes = () => (
  <RecordTypeList
    entity="certificateType"
    icon="certificate-outline"
    formRouteName={CERTIFICATE_TYPE_FORM_ROUTE}
  />
);

export default CertificateTypes;
