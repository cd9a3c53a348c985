import initSqlJs from 'sql.js';
import {createSessionManager} from '@session/sessionManager';
import {createUserDatabase} from '@sync/userDatabase';
import {createSqlJsDatabase} from '../../../dev/standIns/sqlJsDatabase';
import {
  createFakeDevice,
  createFakePlatformServices,
} from '../../fakes/platformServices';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** The connection outlives each launch, because exporting the database after every commit is slow. */
const openConnection = () =>
  createSqlJsDatabase({
    sqlJsPromise: initSqlJs(),
    readBytes: () => null,
    assertWritable() {},
    isPersistent: () => false,
  }).openConnection();

/** One launch of the app. It is killed when `remainingOperationCount` disk writes and network events are used up. */
const createAppProcess = ({storage, connection, sendRequest}) => {
  const services = createFakePlatformServices(storage);
  const {credentialStore, files, network} = services;
  const appProcess = {network, session: {}, remainingOperationCount: Infinity};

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
    return guardOperation(() => response)();
  });
  services.database = {
    listDatabaseNames: async () => [],
    openConnection: async () => ({
      selectRows: connection.selectRows,
      executeBatch: guardOperation(connection.executeBatch),
    }),
  };

  appProcess.sessionManager = createSessionManager({
    apiUrl: 'http://server.test',
    platformServices: services,
    onChange(session) {
      appProcess.session = session;
    },
  });
  return appProcess;
};

/** A device whose storage outlives each launch of the real session and sync modules. */
export const createSimulatedDevice = async faultyNetwork => {
  const storage = createFakeDevice();
  const connection = await openConnection();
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

  const startProcess = () => {
    appProcess = createAppProcess({storage, connection, sendRequest});
  };

  const killApp = () => {
    appProcess.remainingOperationCount = -1;
    appProcess.sessionManager.stopAccounts();
  };

  return {
    killApp,
    selectRows: connection.selectRows,
    getSession: () => appProcess.session,
    /** Returns the user whose screens are shown, if any. */
    getUser: () =>
      appProcess.session.isLocked ? null : appProcess.session.user,
    isShared: () => Boolean(appProcess.session.roster),
    getSessionManager: () => appProcess.sessionManager,
    getSyncEngine: () =>
      appProcess.sessionManager.getActiveAccount().syncEngine,
    emitForeground: () => appProcess.network.emitForeground(),

    /** Returns the ids of the users who need no sign-in. */
    listSignedInUserIds() {
      const {roster, user} = appProcess.session;
      const users = roster?.users.filter(({sessionId}) => sessionId) ?? [user];
      return users.filter(Boolean).map(({id}) => id);
    },

    /** Returns the `{entity, id, record}` rows of `entities` that `user` would read on this device. */
    async listReadableRecords(user, entities) {
      const rows = await createUserDatabase(connection, {
        userId: user.id,
        getUser: () => user,
      }).selectRows(
        'SELECT entity, id, data FROM records WHERE entity IN (SELECT value FROM json_each(?))',
        [JSON.stringify(entities)],
      );
      return rows.map(({entity, id, data}) => ({
        entity,
        id,
        record: JSON.parse(data),
      }));
    },

    async getOutboxRow(id) {
      const [row] = await connection.selectRows(
        'SELECT state, is_applied, is_refusal_final FROM device_outbox WHERE id = ?',
        [id],
      );
      return row;
    },

    launchApp() {
      startProcess();
      return appProcess.sessionManager.restoreSession();
    },

    /** The system ends the app, and starts a process without screens for the background task. */
    runHeadlessTask() {
      const {remainingOperationCount} = appProcess;
      killApp();
      startProcess();
      appProcess.remainingOperationCount = remainingOperationCount;
      return appProcess.sessionManager.synchroniseDevice();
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
