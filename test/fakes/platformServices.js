import initSqlJs from 'sql.js';
import {AppError} from '@utils/AppError';
import {createListenerSet} from '@utils/createListenerSet';
import {createSqlJsDatabase} from '../../dev/standIns/sqlJsDatabase';
import {createFakePushService} from './pushService';
import {createFakeSystemNotifications} from './systemNotifications';

const sqlJsPromise = initSqlJs();

/** What survives a restart of the app. */
export const createFakeDevice = () => ({
  keychain: new Map(),
  disk: new Map(),
  isStorageFull: false,
  isKeychainReadOnly: false,
});

const createFakeFiles = (disk, assertWritable) => {
  const writeFile = async (path, content) => {
    assertWritable();
    disk.set(path, content);
  };
  return {
    getUri: async path => (disk.has(path) ? `file:///${path}` : null),
    copyFile: (sourceUri, path) => writeFile(path, sourceUri),
    writeBase64: writeFile,
    writeText: writeFile,
    deleteFile: async path => {
      disk.delete(path);
    },
    createUploadPart: async ({uri}) => uri,
    downloadFile: async ({url}) => {
      throw new AppError('network_error', `No response from ${url}.`);
    },
  };
};

const createFakeCredentialStore = device => {
  const assertWritable = () => {
    if (device.isKeychainReadOnly) {
      throw new AppError('storage_failed', 'The keychain is read-only.');
    }
  };
  return {
    getItem: async key => JSON.parse(device.keychain.get(key) ?? 'null'),
    async setItem(key, value) {
      assertWritable();
      device.keychain.set(key, JSON.stringify(value));
    },
    async removeItem(key) {
      assertWritable();
      device.keychain.delete(key);
    },
  };
};

/** Offline by default: a test replaces `httpAdapter` to answer requests. */
const createFakeNetwork = () => {
  const connectivityListeners = createListenerSet();
  const foregroundListeners = createListenerSet();
  return {
    httpAdapter: () => Promise.reject(new Error('Network Error')),
    createWebSocket: jest.fn(() => ({send: jest.fn(), close: jest.fn()})),
    subscribeToConnectivity: connectivityListeners.addListener,
    subscribeToForeground: foregroundListeners.addListener,
    emitConnectivity: connectivityListeners.notifyListeners,
    emitForeground: foregroundListeners.notifyListeners,
  };
};

export const createFakePlatformServices = (device = createFakeDevice()) => {
  const {disk} = device;
  const urlListeners = createListenerSet();
  const assertWritable = () => {
    if (device.isStorageFull) {
      throw new Error('database or disk is full');
    }
  };
  return {
    backgroundTask: {
      registerTask: jest.fn(async () => {}),
      requestEarlyRun: jest.fn(async () => {}),
      getAvailability: jest.fn(async () => 'periodic'),
    },
    biometrics: {
      getSensor: jest.fn(async () => ({status: 'unavailable'})),
      promptUser: jest.fn(async () => 'failed'),
    },
    camera: {
      takePhoto: jest.fn(async () => 'file:///camera.jpg'),
      choosePhoto: jest.fn(async () => null),
      recoverPhoto: jest.fn(async () => null),
    },
    credentialStore: createFakeCredentialStore(device),
    database: createSqlJsDatabase({
      sqlJsPromise,
      assertWritable,
      readBytes: name => disk.get(name),
      writeBytes: (name, bytes) => disk.set(name, bytes),
      deleteBytes: name => disk.delete(name),
      // The path of any other file includes a directory.
      listNames: () => [...disk.keys()].filter(name => !name.includes('/')),
    }),
    documentPicker: {
      pickSpreadsheet: jest.fn(async () => null),
      pickDocument: jest.fn(async () => null),
    },
    documentViewer: {viewDocument: jest.fn()},
    files: createFakeFiles(disk, assertWritable),
    geolocation: {
      getPosition: jest.fn(async () => ({
        lat: 53.8,
        lng: -1.55,
        accuracyM: 10,
        isMocked: false,
      })),
    },
    links: {
      subscribeToUrls: urlListeners.addListener,
      emitUrl: urlListeners.notifyListeners,
    },
    network: createFakeNetwork(),
    permissions: {
      requestPermission: jest.fn(async () => true),
      hasPermission: jest.fn(async () => true),
      openSettings: jest.fn(),
    },
    pushService: createFakePushService(),
    systemNotifications: createFakeSystemNotifications(),
    shareSheet: {
      shareFile: jest.fn(),
      shareFiles: jest.fn(),
      shareText: jest.fn(),
    },
    DateTimePicker: 'DateTimePicker',
    // A test scans with `fireEvent(view, 'code', text)`.
    ScannerView: 'ScannerView',
    SignaturePad: 'SignaturePad',
  };
};
