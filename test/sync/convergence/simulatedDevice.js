import {createSessionManager} from '@session/sessionManager';
import {DEFAULT_USER, openUserDatabase} from '../../fakes/database';
import {
  createFakeDevice,
  createFakePlatformServices,
} from '../../fakes/platformServices';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** One launch of the app. It is killed when `remainingOperationCount` disk writes and network events are used up. */
const createAppProcess = (storage, {sendRequest, onResponse}) => {
  const services = createFakePlatformServices(storage);
  const {credentialStore, database, files, network} = services;
  const appProcess = {network, user: null, remainingOperationCount: Infinity};

  /** In a killed process, the returned function never calls `operation` and never resolves. */
  const guardOperation =
    operation =>
    async (...parameters) => {
      appProcess.remainingOperationCount -= 1;
      return appProcess.remainingOperationCount < 0
        ? new Promise(() => {})
        : operation(...parameters);
    };

  credentialStore.setItem = guardOperation(credentialStore.setItem);
  credentialStore.removeItem = guardOperation(credentialStore.removeItem);
  files.copyFile = guardOperation(files.copyFile);
  files.writeBase64 = guardOperation(files.writeBase64);
  files.deleteFile = guardOperation(files.deleteFile);
  files.createUploadPart = async () => new Blob([ONE_PIXEL_PNG]);
  network.httpAdapter = guardOperation(async config => {
    const response = await sendRequest(config);
    await guardOperation(onResponse)(response);
    return response;
  });
  services.database = {
    ...database,
    async openConnection(name) {
      const {selectRows, executeBatch} = await database.openConnection(name);
      return {selectRows, executeBatch: guardOperation(executeBatch)};
    },
  };

  appProcess.sessionManager = createSessionManager({
    apiUrl: 'http://server.test',
    platformServices: services,
    onChange({user}) {
      appProcess.user = user;
    },
  });
  return appProcess;
};

/** A device whose storage outlives each launch of the real session and sync modules. */
export const createSimulatedDevice = faultyNetwork => {
  const storage = createFakeDevice();
  const acknowledgedIds = new Set();
  let outage = null;
  let faultNames = [];
  let appProcess = null;

  const takeFaultName = ({method, url}) => {
    if (outage === 'network') {
      return 'droppedRequest';
    }
    // Pulls and sign-ins then succeed while records stay unsent.
    if (outage === 'writes' && method === 'post' && !url.startsWith('/auth/')) {
      return 'serverError';
    }
    return faultNames.shift() ?? 'none';
  };

  const sendRequest = config =>
    faultyNetwork.sendRequest(config, takeFaultName(config));

  const onResponse = ({config, data}) => {
    if (typeof config.data === 'string' && String(data).startsWith('{')) {
      acknowledgedIds.add(JSON.parse(config.data).clientId);
    }
  };

  const killApp = () => {
    appProcess.remainingOperationCount = -1;
    appProcess.sessionManager.stopAccounts();
  };

  return {
    killApp,
    getUser: () => appProcess.user,
    getSessionManager: () => appProcess.sessionManager,
    getSyncEngine: () =>
      appProcess.sessionManager.getActiveAccount().syncEngine,
    hasAcknowledgement: id => acknowledgedIds.has(id),
    emitForeground: () => appProcess.network.emitForeground(),
    openDatabaseCopy: userId =>
      openUserDatabase({...DEFAULT_USER, id: userId}, storage),

    launchApp() {
      appProcess = createAppProcess(storage, {sendRequest, onResponse});
      return appProcess.sessionManager.restoreSession();
    },

    /** `faults` apply to the next requests in order. Without arguments, the device is healthy. */
    setConditions(conditions = {}) {
      outage = conditions.outage ?? null;
      faultNames = [...(conditions.faults ?? [])];
      appProcess.remainingOperationCount =
        conditions.operationsBeforeKill ?? Infinity;
    },
  };
};
