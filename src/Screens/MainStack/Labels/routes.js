import {ROUTES} from '@constants/routeNames';
import PrintLabels from './PrintLabels';

export default [
  {
    name: ROUTES.PRINT_LABELS,
    component: PrintLabels,
    minimumRole: 'supervisor',
  },
];
