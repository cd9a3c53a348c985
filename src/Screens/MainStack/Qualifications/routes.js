import {ROUTES} from '@constants/routeNames';
import {QUALIFICATION_TYPE_FORM_ROUTE} from './routeNames';

export default [
  {
    name: ROUTES.QUALIFICATION_DETAIL,
    getComponent: () => require('./QualificationDetail').default,
    entity: 'qualification',
    linkPath: 'qualifications/:id',
  },
  {
    name: ROUTES.QUALIFICATION_FORM,
    getComponent: () => require('./QualificationForm').default,
    minimumRole: 'supervisor',
  },
  {
    name: ROUTES.QUALIFICATION_TYPES,
    getComponent: () => require('./QualificationTypes').default,
    minimumRole: 'supervisor',
  },
  {
    name: QUALIFICATION_TYPE_FORM_ROUTE,
    getComponent: () => require('./QualificationTypeForm').default,
    minimumRole: 'supervisor',
  },
];
