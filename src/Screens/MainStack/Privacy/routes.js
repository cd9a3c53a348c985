import DataRequestDetail from './DataRequestDetail';
import DataRequestForm from './DataRequestForm';
import DataRequests from './DataRequests';
import DeletionRequestForm from './DeletionRequestForm';
import PrivacyNotice from './PrivacyNotice';
import Retention from './Retention';
import {PRIVACY_ROUTES} from './routeNames';

const DataRequestDetailRoute = ({route}) => (
  <DataRequestDetail id={route.params.id} />
);

export default [
  {
    name: PRIVACY_ROUTES.DATA_REQUESTS,
    component: DataRequests,
    minimumRole: 'admin',
    tile: {icon: 'shield-account-outline', fill: 'primary'},
    linkPath: 'data-requests',
  },
  {
    name: PRIVACY_ROUTES.DATA_REQUEST_DETAIL,
    component: DataRequestDetailRoute,
    entity: 'dataRequest',
    linkPath: 'data-requests/:id',
  },
  {
    name: PRIVACY_ROUTES.DATA_REQUEST_FORM,
    component: DataRequestForm,
    minimumRole: 'admin',
  },
  {name: PRIVACY_ROUTES.DELETION_REQUEST_FORM, component: DeletionRequestForm},
  {name: PRIVACY_ROUTES.PRIVACY_NOTICE, component: PrivacyNotice},
  {name: PRIVACY_ROUTES.RETENTION, component: Retention, minimumRole: 'admin'},
];
