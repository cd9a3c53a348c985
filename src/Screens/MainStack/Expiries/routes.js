import {ROUTES} from '@constants/routeNames';
import {EXPIRY_ROUTES} from './routeNames';

export default [
  {
    name: ROUTES.EXPIRIES,
    getComponent: () => require('./Expiries').default,
    tile: {group: 'equipment', icon: 'file-certificate-outline', fill: 'teal'},
    linkPath: 'certificates',
  },
  {
    name: EXPIRY_ROUTES.CERTIFICATE_GROUP,
    getComponent: () => require('./CertificateGroup').default,
  },
].map(route => ({...route, minimumRole: 'supervisor'}));
