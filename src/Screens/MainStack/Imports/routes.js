import {ROUTES} from '@constants/routeNames';
import ImportFile from './ImportFile';

export default [
  {name: ROUTES.IMPORT_FILE, component: ImportFile, minimumRole: 'supervisor'},
];
