import {createListenerSet} from '@utils/createListenerSet';
import {createPagePuller} from './deltaPull';
import {SCOPES_ENTITY} from './liveQuery';
import {createMediaStore} from './mediaStore';
import {createMediaUploader} from './mediaUploader';
import {createOutbox} from './outbox';
import {createRecordDelivery} from './recordDelivery';
import {createReplicator} from './replicator';
import {getLastSyncedAt} from './scopeStates';
import {createUserDatabase} from './userDatabase';

/**
 * One user's part of the device's data, and their requests to the server.
 * Replication runs only while the user is the active one.
 *
 * @param credentials the stored value that holds `{access, refresh, user}`
 * @param device what all users share: see deviceSync.js
 */
export const openSyncEngine = async (
  {userId, credentials, httpClient},
  {localDatabase, sender, pullMutex, canSend, platformServices},
) => {
  const {files, network} = platformServices;
  const statusListeners = createListenerSet();
  const userListeners = createListenerSet();

  // The screens of an ended session outlive its credentials until they unmount.
  let lastUser = null;
  const getUser = () => {
    lastUser = credentials.getValue()?.user ?? lastUser;
    return lastUser;
  };
  const hasTokens = () => Boolean(credentials.getValue());
  const database = createUserDatabase(localDatabase, {userId, getUser});

  let status = {
    hasConnection: true,
    pullErrorCode: null,
    /** The error of the outbox's last attempt, while that attempt must be repeated */
    sendErrorCode: null,
    isPullSlow: false,
    lastSyncedAt: await getLastSyncedAt(database),
    /** `{receivedCount, totalCount}` during a full pull */
    fullPull: null,
    /** `{key, fraction}` during an upload */
    upload: null,
  };

  const updateStatus = changes => {
    status = {...status, ...changes};
    statusListeners.notifyListeners(status);
  };

  database.subscribeToChanges(async changedEntities => {
    if (changedEntities.has(SCOPES_ENTITY)) {
      updateStatus({lastSyncedAt: await getLastSyncedAt(database)});
    }
  });

  const saveUser = async changes => {
    const user = {...getUser(), ...changes};
    if (hasTokens() && JSON.stringify(user) !== JSON.stringify(getUser())) {
      const pendingWrite = credentials.updateValue({user});
      database.announceScopes();
      userListeners.notifyListeners(user);
      await pendingWrite;
    }
  };

  const replicator = createReplicator({
    pullPage: createPagePuller({
      database,
      httpClient,
      pullMutex,
      saveUser,
      canSend,
    }),
    httpClient,
    network,
    updateStatus,
  });
  const delivery = createRecordDelivery(httpClient);
  const uploader = createMediaUploader({
    database,
    httpClient,
    files,
    onProgress: upload => updateStatus({upload}),
  });

  return {
    ...replicator,
    database,
    delivery,
    uploader,
    outbox: createOutbox({database, delivery, uploader, sender}),
    media: createMediaStore({database, httpClient, files}),
    hasTokens,
    saveUser,
    getStatus: () => status,
    updateStatus,
    subscribeToStatus: statusListeners.addListener,
    /** Calls `listener(user)` when a pull has changed the user's name, email address, role or teams. */
    subscribeToUser: userListeners.addListener,

    startReplication() {
      // A sign-in may have stored another role or other teams.
      database.announceScopes();
      replicator.startReplication();
    },

    /** Sends and pulls at once, without waiting for a backoff. Resolves to the pull's error, or null. */
    synchroniseNow() {
      sender.sendPendingItems();
      replicator.openSocket();
      return replicator.pullChanges();
    },
  };
};

export const isOffline = status =>
  !status.hasConnection || status.pullErrorCode === 'network_error';
