import {ROUTES} from '@constants/routeNames';
import {CERTIFICATE_TYPE_FORM_ROUTE} from './routeNames';

export default [
  {
    name: ROUTES.CERTIFICATE_DETAIL,
    getComponent: () => require('./CertificateDetail').default,
    entity: 'certificate',
  },
  {
    name: ROUTES.CERTIFICATE_HISTORY,
    getComponent: () => require('./CertificateHistory').default,
  },
  {
    name: ROUTES.CERTIFICATE_FORM,
    getComponent: () => require('./CertificateForm').default,
    minimumRole: 'supervisor',
  },
  {
    name: ROUTES.EXAMINER_VISIT,
    getComponent: () => require('./Visit/ExaminerVisit').default,
    minimumRole: 'supervisor',
  },
  {
    name: ROUTES.CERTIFICATE_REQUIREMENT_FORM,
    getComponent: () => require('./RequirementForm').default,
    minimumRole: 'supervisor',
  },
  {
    name: ROUTES.CERTIFICATE_TYPES,
    getComponent: () => require('./CertificateTypes').default,
    minimumRole: 'supervisor',
  },
  {
    name: CERTIFICATE_TYPE_FORM_ROUTE,
    getComponent: () => require('./CertificateTypeForm').default,
    minimumRole: 'supervisor',
  },
];
