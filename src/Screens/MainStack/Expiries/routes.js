import {ROUTES} from '@constants/routeNames';
import CertificateGroup from './CertificateGroup';
import Expiries from './Expiries';
import {EXPIRY_ROUTES} from './routeNames';

export default [
  {
    name: ROUTES.EXPIRIES,
    component: Expiries,
    tile: {icon: 'file-certificate-outline', fill: 'teal'},
    linkPath: 'certificates',
  },
  {name: EXPIRY_ROUTES.CERTIFICATE_GROUP, component: CertificateGroup},
].map(route => ({...route, minimumRole: 'supervisor'}));
