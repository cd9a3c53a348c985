import {ROUTES} from '@constants/routeNames';
import InspectionDetail from './InspectionDetail';
import InspectionResult from './InspectionResult';
import InspectionReview from './InspectionReview';
import {INSPECTION_REVIEW_ROUTE} from './routeNames';
import RunInspection from './RunInspection';

const InspectionDetailRoute = ({route}) => (
  <InspectionDetail id={route.params.id} />
);

export default [
  {name: ROUTES.RUN_INSPECTION, component: RunInspection},
  {name: ROUTES.INSPECTION_RESULT, component: InspectionResult},
  {
    name: INSPECTION_REVIEW_ROUTE,
    component: InspectionReview,
    minimumRole: 'supervisor',
  },
  {
    name: ROUTES.INSPECTION_DETAIL,
    component: InspectionDetailRoute,
    entity: 'inspection',
    linkPath: 'inspections/:id',
  },
];
