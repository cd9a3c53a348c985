import {ROUTES} from '@constants/routeNames';
import {INSPECTION_REVIEW_ROUTE} from './routeNames';

export default [
  {
    name: ROUTES.RUN_INSPECTION,
    getComponent: () => require('./RunInspection').default,
  },
  {
    name: ROUTES.INSPECTION_RESULT,
    getComponent: () => require('./InspectionResult').default,
  },
  {
    name: INSPECTION_REVIEW_ROUTE,
    getComponent: () => require('./InspectionReview').default,
    minimumRole: 'supervisor',
  },
  {
    name: ROUTES.INSPECTION_DETAIL,
    getComponent: () => require('./InspectionDetailRoute').default,
    entity: 'inspection',
    linkPath: 'inspections/:id',
  },
];
