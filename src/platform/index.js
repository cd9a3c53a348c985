import {backgroundTask} from './backgroundTask';
import {biometrics} from './biometrics';
import {camera} from './camera';
import {createCredentialStore} from './credentialStore';
import {database} from './database';
import DateTimePicker from './DateTimePicker';
import {documentPicker} from './documentPicker';
import {documentViewer} from './documentViewer';
import {files} from './files';
import {geolocation} from './geolocation';
import {links} from './links';
import {createNetwork} from './network';
import {permissions} from './permissions';
import {createPushService} from './pushService';
import ScannerView from './ScannerView';
import {shareSheet} from './shareSheet';
import SignaturePad from './SignaturePad';
import {createSystemNotifications} from './systemNotifications';

export const createPlatformServices = ({apiUrl}) => ({
  backgroundTask,
  biometrics,
  camera,
  credentialStore: createCredentialStore(),
  database,
  documentPicker,
  documentViewer,
  files,
  geolocation,
  links,
  network: createNetwork({apiUrl}),
  permissions,
  pushService: createPushService(),
  shareSheet,
  systemNotifications: createSystemNotifications(),
  DateTimePicker,
  ScannerView,
  SignaturePad,
});
