/**
 * Installs a fake of each library's native module, so that the libraries' own JavaScript runs.
 * Import it first. The results follow the libraries' native sources.
 */
import './launchUrl';
import {randomBytes} from 'node:crypto';
import {NativeModules} from 'react-native';
import {createBackgroundFetchModule} from './nativeBackgroundFetch';
import {createKeychainModule} from './nativeKeychain';
import {createNotificationModule} from './nativeNotifications';
import {createFileSystemModule, createSqliteModule} from './nativeStorage';

// Metro reads this entry point from the package's `react-native` field, which Jest ignores.
jest.mock('react-native-camera-kit-no-google', () =>
  jest.requireActual('react-native-camera-kit-no-google/src'),
);

const EVENT_EMITTER = {addListener() {}, removeListeners() {}};

Object.assign(NativeModules, {
  ImagePicker: {launchCamera: jest.fn(), launchImageLibrary: jest.fn()},
  NotifeeApiModule: {...EVENT_EMITTER, ...createNotificationModule()},
  OPSQLite: createSqliteModule(),
  ReactNativeBiometrics: {
    isSensorAvailable: jest.fn(async () => ({available: false})),
    simplePrompt: jest.fn(),
  },
  ReactNativeBlobUtil: {
    ...EVENT_EMITTER,
    getConstants: () => ({}),
    fetchBlob: jest.fn((...parameters) => parameters.at(-1)('No connection.')),
    fetchBlobForm() {},
    enableProgressReport() {},
    cancelRequest() {},
    actionViewIntent: jest.fn(),
    presentPreview: jest.fn(),
  },
  ReactNativeFs: {
    ...createFileSystemModule(),
    readDir: jest.fn(async () => []),
  },
  RNBackgroundFetch: {...EVENT_EMITTER, ...createBackgroundFetchModule()},
  RNCameraKitModule: {},
  RNCNetInfo: {
    ...EVENT_EMITTER,
    configure() {},
    getCurrentState: async () => ({
      type: 'wifi',
      isConnected: true,
      isInternetReachable: true,
    }),
  },
  RNCWebViewModule: {},
  RNDatePicker: {...EVENT_EMITTER, openPicker: jest.fn()},
  RNDocumentPicker: {pick: jest.fn(), keepLocalCopy: jest.fn()},
  RNFusedLocation: {...EVENT_EMITTER, getCurrentPosition: jest.fn()},
  RNGetRandomValues: {
    getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
  },
  RNKeychainManager: createKeychainModule(),
  RNPermissions: {
    check: jest.fn(async () => 'granted'),
    checkLocationAccuracy: jest.fn(async () => 'full'),
    checkMultiple: jest.fn(async ([name]) => ({[name]: 'granted'})),
    request: jest.fn(async () => 'granted'),
    requestLocationAccuracy: jest.fn(async () => 'full'),
    requestMultiple: jest.fn(async names =>
      Object.fromEntries(names.map(name => [name, 'granted'])),
    ),
    requestNotifications: jest.fn(async () => ({status: 'granted'})),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  },
});
