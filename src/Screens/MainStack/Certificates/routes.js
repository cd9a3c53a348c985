import {useSaveCertificateTypeMutation} from '@api/certificatesApi';
import RecordTypeForm from '@components/RecordTypes/RecordTypeForm';
import RecordTypeList from '@components/RecordTypes/RecordTypeList';
import {ROUTES} from '@constants/routeNames';
import CertificateDetail from './CertificateDetail';
import CertificateForm from './CertificateForm';
import CertificateHistory from './CertificateHistory';
import RequirementForm from './RequirementForm';
import ExaminerVisit from './Visit/ExaminerVisit';

const TYPE_FORM_ROUTE_NAME = 'CertificateTypeForm';

const CertificateTypes = () => (
  <RecordTypeList
    entity="certificateType"
    icon="certificate-outline"
    formRouteName={TYPE_FORM_ROUTE_NAME}
  />
);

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

export default [
  {
    name: ROUTES.CERTIFICATE_DETAIL,
    component: CertificateDetail,
    entity: 'certificate',
  },
  {name: ROUTES.CERTIFICATE_HISTORY, component: CertificateHistory},
  {
    name: ROUTES.CERTIFICATE_FORM,
    component: CertificateForm,
    minimumRole: 'supervisor',
  },
  {
    name: ROUTES.EXAMINER_VISIT,
    component: ExaminerVisit,
    minimumRole: 'supervisor',
  },
  {
    name: ROUTES.CERTIFICATE_REQUIREMENT_FORM,
    component: RequirementForm,
    minimumRole: 'supervisor',
  },
  {
    name: ROUTES.CERTIFICATE_TYPES,
    component: CertificateTypes,
    minimumRole: 'supervisor',
  },
  {
    name: TYPE_FORM_ROUTE_NAME,
    component: CertificateTypeForm,
    minimumRole: 'supervisor',
  },
];
