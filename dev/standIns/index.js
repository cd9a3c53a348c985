import {createPushService} from '../../src/platform/pushService';
import {backgroundTask} from './backgroundTask';
import {biometrics} from './biometrics';
import {database} from './browserDatabase';
import {camera} from './camera';
import {credentialStore} from './credentialStore';
import DateTimePicker from './DateTimePicker';
import {documentPicker} from './documentPicker';
import {documentViewer} from './documentViewer';
import {files} from './files';
import {geolocation} from './geolocation';
import {links} from './links';
import {network} from './network';
import {permissions} from './permissions';
import ScannerView from './ScannerView';
import {shareSheet} from './shareSheet';
import SignaturePad from './SignaturePad';
import {createSystemNotifications} from './systemNotifications';

/** Browser implementations of the services in src/platform. */
export const createStandIns = () => ({
  backgroundTask,
  biometrics,
  camera,
  credentialStore,
  database,
  documentPicker,
  documentViewer,
  files,
  geolocation,
  links,
  network,
  permissions,
  // It has no native part, so the preview uses the real one.
  pushService: createPushService(),
  shareSheet,
  systemNotifications: createSystemNotifications(),
  DateTimePicker,
  ScannerView,
  SignaturePad,
});
